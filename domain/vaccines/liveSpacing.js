import { VACCINE_DATA, vaccineOf } from './catalogue.js';
import { countOn } from './counting.js';

const isLiveInjection = ({ vaccineCode }) => vaccineOf(vaccineCode)?.kind === 'liveInjected';

const spacedFrom = (date) => countOn(date, { days: VACCINE_DATA.daysBetweenLiveInjections });

/**
 * The first day from `wanted` on which a dose is clear of `others`, `[{ vaccineCode, date }]`:
 * two different live injections go on one day, or four weeks apart.
 */
export function clearOfLiveOn(dose, wanted, others) {
  if (!isLiveInjection(dose)) return wanted;
  const dates = others
    .filter((other) => other.date && other.vaccineCode !== dose.vaccineCode)
    .filter(isLiveInjection)
    .map(({ date }) => date);

  function firstClearFrom(day) {
    const clash = dates.find((date) =>
      date < day ? day < spacedFrom(date) : date > day && date < spacedFrom(day),
    );
    if (!clash) return day;
    return firstClearFrom(clash > day ? clash : spacedFrom(clash));
  }
  return firstClearFrom(wanted);
}
