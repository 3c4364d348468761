import { useTranslation } from 'react-i18next';
import { CARE_LOOK } from '../../constants/care.js';
import { useFormat } from '../../hooks/useFormat.js';
import { toTenths } from '../../utils/toTenths.js';
import { useCareWords } from '../care/index.js';

/** The table's columns. `wordsFor(day)` gives a cell's `parts` and `detail`, if they were logged. */
export function useLifeFigures() {
  const { t } = useTranslation();
  const format = useFormat();
  const { ml } = useCareWords();
  const times = (count) => count && [toTenths(count) + t('care.timesUnit')];

  const WORDS = {
    feed: ({ feeds, amountMl }) => ({ parts: times(feeds), detail: ml(amountMl) }),
    // A diaper that is tapped with no kind is not counted as wet, so all changes show beside those.
    diaper: ({ wet, diapers }) => ({
      parts: times(wet),
      detail: diapers > wet && t('doctor.changes', { count: toTenths(diapers) }),
    }),
    sleep: ({ sleepMinutes }) => ({
      parts:
        sleepMinutes &&
        format.durationParts(Math.round(sleepMinutes)).map(({ value, unit }) => value + unit),
    }),
  };
  return Object.entries(WORDS).map(([type, wordsFor]) => ({
    type,
    wordsFor,
    title: t(`doctor.figures.${type}`),
    tone: CARE_LOOK[type].tone,
  }));
}
