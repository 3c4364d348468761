import { COURSES, courseCodeOf } from './catalogue.js';
import { datesOfLimits, earliest, latest, schoolYearOf } from './counting.js';
import { courseOf } from './course.js';
import { recordedDoses } from './recordedDoses.js';
import { suggestDates } from './suggestDates.js';

/** Whether a vaccine joins this child's schedule only once the family records a dose of it. */
export const isOnRequest = ({ onRequest, onRequestFor }, child) =>
  Boolean(onRequest || (onRequestFor && onRequestFor === child.sex));

/** One entry for each course of a vaccine that the child is on. Last season's brings this one's. */
function seasonsTaken(vaccine, child, recorded, today) {
  const own = recorded.filter(({ vaccineCode }) => courseCodeOf(vaccineCode) === vaccine.code);
  if (!vaccine.yearly) return own.length > 0 || !isOnRequest(vaccine, child) ? [null] : [];
  const current = schoolYearOf(today);
  const isHabit = own.some(({ season, doneOn }) => doneOn && season === current - 1);
  return [...new Set([...own.map(({ season }) => season), isHabit && current])].filter(Boolean);
}

function withSuggestions(course, suggested) {
  const earlier = [];
  let isNext = true;
  return course.steps.map(({ rule, dose }) => {
    const dates = (limits) => datesOfLimits(limits, course, earlier);
    const suggestedOn = suggested.get(dose.key) ?? null;
    const scheduled = Object.assign(dose, {
      standardFrom:
        latest(dates(rule.standardFrom)) ?? latest([dose.earliestOn, ...dates(rule.intervals)]),
      standardTo: earliest(dates(rule.standardTo)) ?? dose.lastOn,
      suggestedOn,
      isNext,
    });
    earlier.push({ doseNo: dose.doseNo, date: dose.date ?? suggestedOn ?? dose.earliestOn });
    if (suggestedOn && !dose.date) isNext = false;
    return scheduled;
  });
}

/**
 * Each dose of the child's courses, given or not, with its `vaccineCode` and `doseNo` and
 * - `earliestOn`, `lastOn`: what the age limits and the same vaccine's earlier doses allow. An
 *   earlier dose counts from its done date, else its planned date, else its own `earliestOn`;
 * - `standardFrom`, `standardTo`: when it is usually given;
 * - `suggestedOn`, which also weighs today and other live vaccines. It is null once the dose is
 *   given, skipped, closed or advised against;
 * - `isNext`: no earlier dose of its course still needs a date.
 */
export function vaccineSchedule(child, doses, today) {
  if (!child.birthDate) return [];
  const recorded = recordedDoses(doses);
  const courses = COURSES.flatMap((vaccine) =>
    seasonsTaken(vaccine, child, recorded, today).map((season) =>
      courseOf({ child, vaccine, season }, recorded, today),
    ),
  );
  const suggested = suggestDates(courses, recorded, today);
  return courses.flatMap((course) => withSuggestions(course, suggested));
}
