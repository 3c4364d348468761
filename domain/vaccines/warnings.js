import { courseCodeOf, vaccineOf } from './catalogue.js';
import { schoolYearOf } from './counting.js';
import { courseOf } from './course.js';
import { clearOfLiveOn } from './liveSpacing.js';
import { recordedDoses } from './recordedDoses.js';

function warningFor(child, { key, vaccineCode, season }, others, date) {
  const vaccine = vaccineOf(courseCodeOf(vaccineCode));
  if (!vaccine?.rules) return null;
  const { steps } = courseOf({ child, vaccine, season }, others, date);
  const dose = steps.find((step) => step.dose.key === key)?.dose;
  if (!dose) return { code: 'notInCourse' };

  if (date > dose.advisedTo) return { code: 'advisedAgainst', date: dose.advisedTo, isGrave: true };
  if (date < dose.earliestOn) {
    const code = date < dose.ofAgeOn ? 'tooYoung' : 'tooClose';
    return { code, date: clearOfLiveOn(dose, dose.earliestOn, others) };
  }
  const clearOn = clearOfLiveOn(dose, date, others);
  if (clearOn !== date) return { code: 'nearLive', date: clearOn };
  if (date > dose.lastOn) return { code: 'afterFree', date: dose.lastOn };
  return season && season !== schoolYearOf(date) ? { code: 'otherSeason' } : null;
}

/**
 * What speaks against giving `doses` together on `date`, by each one's key: null, or a `code` with
 * the earliest or last good `date`. A warning never stops anything from being saved.
 */
export function doseWarnings(child, records, { doses, date }) {
  const moved = doses.map((dose) => ({ ...dose, date }));
  const staying = recordedDoses(records).filter(({ key }) => !doses.some((one) => one.key === key));
  return Object.fromEntries(
    moved.map((dose) => {
      const others = [...staying, ...moved.filter((other) => other !== dose)];
      return [dose.key, child.birthDate && warningFor(child, dose, others, date)];
    }),
  );
}
