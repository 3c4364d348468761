import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/index.js';
import { useFeverAround } from '../../hooks/useDoctorPage.js';
import { ClinicLink } from '../clinics/index.js';
import { MedicinesCard } from '../health/fever/MedicinesCard.js';
import { TemperatureCard } from '../health/fever/TemperatureCard.js';
import { RecordScreen } from '../health/RecordScreen.js';
import { VisitCard } from './VisitCard.js';

const DaysAround = ({ visit }) => {
  const { t } = useTranslation();
  const course = useFeverAround(visit);
  return (
    <>
      {course?.readings.length > 0 && (
        <TemperatureCard hidesLatest title={t('visits.temperaturesAround')} course={course} />
      )}
      {course?.medicines.length > 0 && (
        <MedicinesCard title={t('visits.medicinesAround')} medicines={course.medicines} />
      )}
    </>
  );
};

/** Opens by `{ id }` from any screen. */
export const VisitScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  return (
    <RecordScreen type="visit" id={params.id} editor="VisitEditor" editLabel={t('visits.edit')}>
      {(visit) => (
        <>
          <VisitCard visit={visit} />
          <ClinicLink id={visit.clinicId} />
          <AppButton
            icon="plus"
            title={t('visits.addFollowUp')}
            onPress={() => navigation.navigate('VisitEditor', { follows: visit })}
          />
          <DaysAround visit={visit} />
        </>
      )}
    </RecordScreen>
  );
};
