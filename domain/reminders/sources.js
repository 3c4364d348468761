import { visitReminderSources } from '../visits/reminders.js';
import { appointmentReminders } from './appointmentReminders.js';
import { bookingReminders } from './bookingReminders.js';
import { handbookReminders } from './handbookReminders.js';

/** Everything that reminds, each with a switch of its own. See docs/reminders.md. */
export const REMINDER_SOURCES = [
  appointmentReminders,
  bookingReminders,
  handbookReminders,
  ...visitReminderSources,
];
