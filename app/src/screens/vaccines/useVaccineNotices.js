import { takesPrompts } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { VACCINE_LOOK } from '../../constants/health.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useVaccinations } from '../../hooks/useVaccinations.js';
import { CountdownPill } from '../health/CountdownPill.js';
import { useVaccineWords } from './useVaccineWords.js';

/** For Home: the next appointment, or else the next thing to do. */
export function useVaccineNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useFamily();
  const { vaccinations } = useVaccinations();
  const words = useVaccineWords();
  if (!vaccinations || !takesPrompts(child)) return [];

  const row = (key, details) => ({
    key: `vaccines/${key}`,
    ...VACCINE_LOOK,
    onPress: () => navigation.navigate('Vaccinations'),
    ...details,
  });
  const booked = (appointment) =>
    row(appointment.date, {
      title: t('vaccines.notice.booked', { date: words.day(appointment.date) }),
      detail: words.doses(appointment.doses),
      aside: <CountdownPill daysAway={appointment.daysAway} />,
      onPress: () => navigation.navigate('Appointment', { date: appointment.date }),
    });
  const toBook = ({ date, doses, isTimeToBook }) =>
    row('toBook', {
      title: isTimeToBook ? t('vaccines.notice.timeToBook') : t('vaccines.notice.next'),
      detail: `${words.doses(doses)}\n${words.from(date)}`,
    });
  const toCopy = row('toCopy', {
    title: t('vaccines.notice.toCopy'),
    detail: t('vaccines.copy.title'),
  });

  const { appointments, suggestions, looksUncopied } = vaccinations;
  // One that was missed must not hide the one that is coming.
  const overdue = appointments.filter(({ isOverdue }) => isOverdue).slice(-1);
  const coming = appointments.find(({ isOverdue }) => !isOverdue);
  const unbooked = looksUncopied ? toCopy : suggestions.slice(0, 1).map(toBook);
  return [overdue.map(booked), coming ? booked(coming) : unbooked].flat();
}
