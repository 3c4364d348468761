import { useTranslation } from 'react-i18next';
import { Figure, FigureRow } from '../../components/index.js';
import { useNow } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { toTenths } from '../../utils/toTenths.js';
import { useCareWords } from './useCareWords.js';

const MANY_HOURS = 100 * 60;

const lines = (...parts) => parts.filter(Boolean).join('\n');

/** An open sleep shows beside the total, and joins it once it is stopped. */
export const TotalsRow = ({ totals, openSleep, testPrefix = 'total' }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useCareWords();
  const now = useNow();
  const { feeds, amountMl, nursingMinutes, diapers, wet, dirty, sleepMinutes } = totals;

  const times = (value) => [{ value: toTenths(value), unit: t('care.timesUnit') }];
  const step = sleepMinutes < MANY_HOURS ? 1 : 60;

  return (
    <FigureRow>
      <Figure
        testID={`${testPrefix}-feeds`}
        tone="amber"
        parts={times(feeds)}
        caption={t('care.totals.feeds')}
        detail={lines(
          words.ml(amountMl),
          nursingMinutes !== null &&
            t('care.totals.nursing', { time: format.duration(Math.round(nursingMinutes)) }),
        )}
      />
      <Figure
        testID={`${testPrefix}-diapers`}
        tone="green"
        parts={times(diapers)}
        caption={t('care.totals.diapers')}
        detail={
          wet + dirty > 0 &&
          lines(
            t('care.totals.wet', { value: toTenths(wet) }),
            t('care.totals.dirty', { value: toTenths(dirty) }),
          )
        }
      />
      <Figure
        testID={`${testPrefix}-sleep`}
        tone="violet"
        parts={format.durationParts(Math.round(sleepMinutes / step) * step)}
        caption={t('care.totals.sleep')}
        detail={
          openSleep && t('care.totals.openSleep', { time: words.elapsed(openSleep.startAt, now) })
        }
      />
    </FigureRow>
  );
};
