import { plusDays } from '../time/index.js';
import { appointmentsOf } from '../vaccines/index.js';

const DAYS_BEFORE = { appointmentSoon: 3, appointmentEve: 1 };

/** Two reminders for each vaccination appointment, however many doses it holds. */
export const appointmentReminders = {
  name: 'appointments',
  type: 'dose',
  remindersFor: (_child, doses) =>
    appointmentsOf(doses).flatMap(({ date, time }) =>
      Object.entries(DAYS_BEFORE).map(([kind, days]) => ({
        kind,
        key: date,
        on: plusDays(date, -days),
        about: { date, time },
        opens: { screen: 'Appointment', params: { date } },
      })),
    ),
};
