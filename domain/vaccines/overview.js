import { takesPrompts } from '../family/child.js';
import { ageOn, daysBetween, plusDays, plusMonths } from '../time/index.js';
import { courseKeyOf, isRoutine, vaccineOf } from './catalogue.js';
import { countOn } from './counting.js';
import { appointmentsOf, groupedBy, recordedDoses } from './recordedDoses.js';
import { vaccineSchedule } from './vaccineSchedule.js';

/** How long before a suggested visit it is time to book it. */
export const BOOKING_DAYS = 14;
const TIGHT_WINDOW = { months: 4 };

function whyClosed({ isOvertaken, isAdvisedAgainst, advisedTo, lastOn }, today) {
  if (isOvertaken) return 'overtaken';
  if (lastOn < today) return 'ended';
  return isAdvisedAgainst || advisedTo < today ? 'advisedAgainst' : 'outOfReach';
}

const withDeadline = (dose) =>
  dose.suggestedOn && dose.goodUntil <= countOn(dose.suggestedOn, TIGHT_WINDOW)
    ? { ...dose, deadline: dose.goodUntil }
    : dose;

/** The nearest day on which the child is a whole number of months old. */
export const nearestMonthOfAge = ({ birthDate }, date) =>
  plusMonths(birthDate, ageOn(birthDate, plusDays(date, 15)).months);

/** A child's vaccinations as the screens list them. Only a date that someone chose is overdue. */
export function vaccinationsOf(child, records, today) {
  const recorded = recordedDoses(records);
  const schedule = takesPrompts(child) ? vaccineSchedule(child, records, today) : [];
  const open = schedule.filter(({ record }) => !record).map(withDeadline);
  // A missed plan is overdue only until its window closes.
  const lapsed = schedule
    .filter(
      ({ doneOn, plannedOn, goodUntil }) => !doneOn && plannedOn <= goodUntil && goodUntil < today,
    )
    .filter(isRoutine);
  const standing = records.filter((record) => !lapsed.some((dose) => dose.record === record));
  const given = groupedBy('doneOn', recorded).reverse();
  const bookingReachesTo = plusDays(today, BOOKING_DAYS);

  return {
    appointments: appointmentsOf(standing).map((appointment) => ({
      ...appointment,
      daysAway: daysBetween(today, appointment.date),
      isOverdue: appointment.date < today,
    })),
    suggestions: groupedBy('suggestedOn', open).map((visit) => ({
      ...visit,
      isTimeToBook: visit.date <= bookingReachesTo,
    })),
    closed: [...lapsed, ...open.filter((dose) => !dose.suggestedOn && isRoutine(dose))].map(
      (dose) => ({ ...dose, closedAs: whyClosed(dose, today) }),
    ),
    skipped: recorded.filter(({ isSkipped }) => isSkipped),
    given,
    // Then the shots are most likely in the paper book, and not missed.
    looksUncopied: given.length === 0 && open.some(({ standardTo }) => standardTo < today),
  };
}

export const dosesIn = (groups) => groups.flatMap(({ doses }) => doses);

/** Skipping a dose skips the rest of its course with it, and taking that back restores them all. */
export function dosesSkippedWith(dose, { appointments, suggestions, closed, skipped }) {
  const ofCourse = (doses) => doses.filter((other) => courseKeyOf(other) === courseKeyOf(dose));
  if (dose.isSkipped) return ofCourse(skipped);
  const alike = dose.closedAs ? closed : dosesIn([...appointments, ...suggestions]);
  return ofCourse(alike).filter(({ doseNo }) => doseNo >= dose.doseNo);
}

/** The mother's own vaccine before the birth: `{ vaccineCode, from, to }`. */
export function pregnancyVaccine(dueDate) {
  const { code, daysBeforeDueDate } = vaccineOf('rsv');
  const { from, to } = daysBeforeDueDate;
  return { vaccineCode: code, from: plusDays(dueDate, -from), to: plusDays(dueDate, -to) };
}
