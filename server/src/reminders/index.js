import { mailReminders } from './mailReminders.js';

export { reminderRoutes } from './routes.js';

// Every zone's 09:00 falls on a quarter of an hour.
export const reminderJobs = [
  { name: 'mailReminders', schedule: '*/15 * * * *', run: mailReminders },
];
