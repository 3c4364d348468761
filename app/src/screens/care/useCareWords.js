import { SIDES, isOpenSleep, minutesBetween, minutesOn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';

const HOUR = 60;

export function useCareWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const word = (name, code) => code && t(`records.careEvent.values.${name}.${code}`);
  const ml = (amount) =>
    amount !== null && t('care.ml', { value: Math.round(amount).toLocaleString('en') });
  const celsius = (tempC) => tempC !== null && t('care.celsius', { value: tempC.toFixed(1) });

  const sideTime = (side, feed) =>
    minutesOn(side, feed) !== null &&
    t('care.sideTime', { side: word('side', side), time: format.duration(minutesOn(side, feed)) });

  /** Coarser as it grows, to fit under a care button. */
  function elapsed(instant, now) {
    const minutes = minutesBetween(instant, now);
    if (minutes >= 48 * HOUR) return t('time.days', { count: Math.floor(minutes / (24 * HOUR)) });
    return format.duration(minutes < 10 * HOUR ? minutes : minutes - (minutes % HOUR));
  }

  return {
    word,
    ml,
    celsius,
    elapsed,
    ago: (instant, now) =>
      minutesBetween(instant, now) === 0
        ? t('care.justNow')
        : t('care.ago', { time: elapsed(instant, now) }),
    stopwatch: (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,

    /** Its start and any end, each with its date unless that is `date`. */
    times: ({ startAt, endAt }, date) =>
      [startAt, endAt]
        .filter(Boolean)
        .map((at) => format.moment(at, date))
        .join(t('time.until')),

    /** What happened, in one line: "Formula · 120 ml". */
    headline: (event) =>
      format.facts(
        word('feedKind', event.feedKind) ?? word('type', event.type),
        ...SIDES.map((side) => sideTime(side, event)),
        ml(event.amountMl),
        word('diaperKind', event.diaperKind),
        celsius(event.tempC),
        event.medicineName,
        event.endAt && format.duration(minutesBetween(event.startAt, event.endAt)),
        isOpenSleep(event) && t('care.asleep'),
      ),
  };
}
