import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, CardList, ScreenList, ZoneNote } from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { ChildCards, ClinicLink, HelpLinesCard } from '../clinics/index.js';
import { MedicinesCard } from '../health/fever/MedicinesCard.js';
import { TemperatureCard } from '../health/fever/TemperatureCard.js';
import { NotRecorded } from '../health/NotRecorded.js';
import { VisitRow } from '../visits/index.js';
import { DailyLifeCard } from './DailyLifeCard.js';
import { PatientCard } from './PatientCard.js';
import { VaccinationsCard } from './VaccinationsCard.js';

/** In the order that a doctor asks, and drawn as they near the screen. */
export const DoctorCards = ({ page, header }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useFamily();
  const { profile, weighing, course, life, visits, vaccinations } = page;
  const clinicId = visits.find((visit) => visit.clinicId)?.clinicId;

  const adding = (title, ...route) => (
    <AppButton
      kind="text"
      icon="plus"
      title={title}
      onPress={() => navigation.navigate(...route)}
    />
  );

  const cards = [
    <PatientCard key="patient" {...{ child, profile, weighing }} />,
    <TemperatureCard key="temperature" title={t('records.careEvent.fields.tempC')} course={course}>
      {adding(t('doctor.addTemperature'), 'CareEditor', { type: 'temp' })}
    </TemperatureCard>,
    <MedicinesCard key="medicines" title={t('doctor.medicines')} medicines={course.medicines}>
      {adding(t('doctor.addMedicine'), 'CareEditor', { type: 'medicine' })}
    </MedicinesCard>,
    <DailyLifeCard key="life" life={life} />,
    <CardList key="visits" title={t('doctor.visits')}>
      {visits.length === 0 && <NotRecorded />}
      {visits.map((visit) => (
        <VisitRow key={visit.id} visit={visit} />
      ))}
      {adding(t('visits.add'), 'VisitEditor')}
    </CardList>,
    <VaccinationsCard key="vaccinations" days={vaccinations} />,
    <ChildCards key="cards" child={child} />,
    clinicId && <ClinicLink key="clinic" id={clinicId} />,
    <HelpLinesCard key="help" />,
  ];

  return (
    <ScreenList
      spaced
      testID="doctor-cards"
      data={cards.filter(Boolean)}
      renderItem={({ item }) => item}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      ListHeaderComponent={
        <>
          {header}
          <ZoneNote />
        </>
      }
      ListFooterComponent={
        <AppText variant="detail" tone="muted" centered>
          {t('doctor.noAdvice')}
        </AppText>
      }
    />
  );
};
