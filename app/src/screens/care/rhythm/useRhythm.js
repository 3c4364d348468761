import { rhythmByDay } from '@hibinoki/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useClock.js';
import { useFormat } from '../../../hooks/useFormat.js';

/** Each day's marks for the chart, with the same day `spoken` for a screen reader. */
export function useRhythm({ events, range, days }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  return useMemo(
    () =>
      rhythmByDay(events, range, now).map((day, at) => {
        const { feeds, diapers, sleepMinutes } = days[at];
        const figures = { feeds, diapers, sleep: format.duration(sleepMinutes) };
        return {
          ...day,
          spoken: t('care.rhythm.spoken', { date: format.date(day.date), ...figures }),
        };
      }),
    [events, range, days, now, t, format],
  );
}
