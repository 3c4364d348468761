import { isRecentFever } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DOCTOR_LOOK } from '../../constants/health.js';
import { useLatestCare } from '../../hooks/useCareEvents.js';
import { useNow } from '../../hooks/useClock.js';
import { useCareWords } from '../care/index.js';

/** For Home: offers the doctor's page for a day after a fever, beside the latest reading. */
export function useDoctorNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ago, celsius } = useCareWords();
  const readings = useLatestCare()?.temp ?? [];
  const now = useNow();
  if (!readings.some((reading) => isRecentFever(reading, now))) return [];

  const [{ tempC, startAt }] = readings;
  return [
    {
      key: 'doctor',
      ...DOCTOR_LOOK,
      title: t('doctor.title'),
      detail: t('doctor.latestReading', { reading: celsius(tempC), ago: ago(startAt, now) }),
      onPress: () => navigation.navigate('Doctor'),
    },
  ];
}
