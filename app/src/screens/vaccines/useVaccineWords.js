import { doseTitle, dosesSummary, vaccineWords } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { dayAndTime } from '../../utils/dayAndTime.js';

export function useVaccineWords() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const day = (date) => format.dateSeenFrom(date, today);

  return {
    day,
    dose: (dose) => doseTitle(dose, i18n.language),
    doses: (doses) => dosesSummary(doses, i18n.language),
    when: ({ date, time }) => dayAndTime(day(date), time, format),
    from: (date) =>
      date > today ? t('vaccines.from', { date: day(date) }) : t('vaccines.fromNow'),
    products: (codes) =>
      codes.map((value) => ({ value, title: vaccineWords(value, 'product', i18n.language) })),
  };
}
