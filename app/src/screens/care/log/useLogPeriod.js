import { periodOf, plusDays } from '@hibinoki/domain';
import { useState } from 'react';
import { useToday } from '../../../hooks/useClock.js';

/** Which day, week or month the log shows. Until someone steps away, it follows today. */
export function useLogPeriod() {
  const today = useToday();
  const [span, setSpan] = useState('day');
  const [chosenDate, setChosenDate] = useState(null);
  const { from, to } = periodOf(span, chosenDate ?? today);

  return {
    range: { span, from, to },
    isCurrent: to >= today,
    setSpan,
    stepBack: () => setChosenDate(plusDays(from, -1)),
    showToday: () => setChosenDate(null),

    stepOn() {
      const next = periodOf(span, plusDays(to, 1));
      setChosenDate(next.to >= today ? null : next.from);
    },

    openDay(date) {
      setSpan('day');
      setChosenDate(date === today ? null : date);
    },
  };
}
