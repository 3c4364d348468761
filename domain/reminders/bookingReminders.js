import { isRoutine } from '../vaccines/catalogue.js';
import { countOn } from '../vaccines/counting.js';
import { dosesSummary, vaccineSchedule } from '../vaccines/index.js';
import { BOOKING_DAYS } from '../vaccines/overview.js';
import { groupedBy } from '../vaccines/recordedDoses.js';

const LAST_CALL_DAYS = 30;

// Later ones would only be moved before their time. The plan is topped up whenever the app runs.
const nextFew = (dateName, doses) => groupedBy(dateName, doses).slice(0, 3);

const notice = (kind, key, days, { date, doses }) => ({
  kind,
  key,
  on: countOn(date, { days: -days }),
  until: countOn(date, { days: -1 }),
  about: { date, subjectIn: (language) => dosesSummary(doses, language) },
  opens: { screen: 'Vaccinations' },
});

/** For routine doses that nobody has planned: once before the visit, once before the last day. */
export const bookingReminders = {
  name: 'booking',
  type: 'dose',
  remindersFor(child, doses, today) {
    const due = vaccineSchedule(child, doses, today).filter(
      (dose) => dose.isNext && dose.suggestedOn && isRoutine(dose),
    );
    // A dose that could join an appointment needs no visit booked for it.
    const isBooked = (date) => due.some(({ plannedOn }) => plannedOn === date);
    const unplanned = due.filter((dose) => !dose.plannedOn && !isBooked(dose.suggestedOn));
    const unplannedOrMissed = due.filter(({ plannedOn }) => !(plannedOn >= today));
    return [
      // Known by its first dose, so that a suggestion that moves is not announced again.
      ...nextFew('suggestedOn', unplanned).map((visit) =>
        notice('timeToBook', visit.doses[0].key, BOOKING_DAYS, visit),
      ),
      ...nextFew('goodUntil', unplannedOrMissed).map((closing) =>
        notice('lastCall', closing.date, LAST_CALL_DAYS, closing),
      ),
    ];
  },
};
