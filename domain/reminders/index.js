export * from './planReminders.js';
export * from './reminderMail.js';
export * from './sources.js';
