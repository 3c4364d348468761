import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useClock.js';
import { useCareWords } from '../useCareWords.js';

/** The two lines under each care button: how long ago, and what it was. */
export function useCaptions(latest) {
  const { t } = useTranslation();
  const { word, ml, celsius, ago, elapsed } = useCareWords();
  const now = useNow();
  if (!latest) return {};

  const since = ([event], detailOf) =>
    event ? [ago(event.startAt, now), detailOf?.(event)] : [t('care.noneYet')];

  function sideOrAmount(feed) {
    const side = word('side', latest.feed.find((earlier) => earlier.side)?.side);
    if (!side) return ml(feed.amountMl);
    return t(feed.timingSince ? 'care.nursingOn' : 'care.lastSide', { side });
  }

  function asleepOrAwake([sleep]) {
    if (!sleep) return [t('care.noneYet')];
    return sleep.endAt
      ? [ago(sleep.endAt, now), t('care.woke')]
      : [elapsed(sleep.startAt, now), t('care.asleep')];
  }

  return {
    feed: since(latest.feed, sideOrAmount),
    diaper: since(latest.diaper, ({ diaperKind }) => word('diaperKind', diaperKind)),
    sleep: asleepOrAwake(latest.sleep),
    bath: since(latest.bath),
    temp: since(latest.temp, ({ tempC }) => celsius(tempC)),
  };
}
