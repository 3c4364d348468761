import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { VACCINE_LOOK } from '../../constants/health.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useVaccineWords } from '../vaccines/useVaccineWords.js';

export const AppointmentRow = ({ appointment: { date, time, doses } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Row
      {...VACCINE_LOOK}
      title={format.facts(t('calendar.appointment'), time && format.clock(time))}
      detail={useVaccineWords().doses(doses)}
      onPress={() => navigation.navigate('Appointment', { date })}
    />
  );
};

export const GivenDoseRow = ({ dose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      {...VACCINE_LOOK}
      title={useVaccineWords().dose(dose)}
      detail={t('calendar.doseGiven')}
      onPress={() => navigation.navigate('DoseEditor', { id: dose.id })}
    />
  );
};
