import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { dayAndTime } from '../../utils/dayAndTime.js';

/** When a visit was, its child with their age that day, and the names of its symptoms. */
export function useVisitWords({ childId, date, time, symptomCodes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const child = useFamily().family.children.find(({ id }) => id === childId);
  return {
    when: dayAndTime(format.dateSeenFrom(date, today), time, format),
    name: child?.name,
    age: child && format.age(child, date),
    symptoms: symptomCodes.map((code) =>
      t([`records.visit.values.symptomCodes.${code}`, 'common.other']),
    ),
  };
}
