import { plusDays } from '../time/index.js';
import { isRoutine } from '../vaccines/catalogue.js';
import { dosesSummary, vaccineSchedule } from '../vaccines/index.js';
import { BOOKING_DAYS } from '../vaccines/overview.js';
import { groupedBy } from '../vaccines/recordedDoses.js';

const LAST_CALL_DAYS = 30;

const notice = (kind, key, days, { date, doses }) => ({
  kind,
  key,
  on: plusDays(date, -days),
  until: plusDays(date, -1),
  about: { date, subjectIn: (language) => dosesSummary(doses, language) },
  opens: { screen: 'Vaccinations' },
});

/** For routine doses that nobody has planned: once before the visit, once before the last day. */
export const bookingReminders = {
  name: 'booking',
  type: 'dose',
  remindersFor(child, doses, today) {
    const unplanned = vaccineSchedule(child, doses, today).filter(
      (dose) => dose.isNext && dose.suggestedOn && !dose.plannedOn && isRoutine(dose),
    );
    return [
      // Known by its first dose, so that a suggestion that moves is not announced again.
      ...groupedBy('suggestedOn', unplanned).map((visit) =>
        notice('timeToBook', visit.doses[0].key, BOOKING_DAYS, visit),
      ),
      ...groupedBy('goodUntil', unplanned).map((closing) =>
        notice('lastCall', closing.date, LAST_CALL_DAYS, closing),
      ),
    ];
  },
};
