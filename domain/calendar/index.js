export * from './calendarDays.js';
