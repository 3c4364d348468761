export {
  AMOUNT_LIMITS,
  CARE_TYPES,
  DIAPER_KINDS,
  FEED_KINDS,
  MEDICINE_NAME_LIMITS,
  NOTE_LIMITS,
  TEMPERATURE_LIMITS,
  typedAmount,
  typedTemperature,
} from './careEvent.js';
export * from './careForm.js';
export * from './corrections.js';
export * from './nursing.js';
export * from './periods.js';
export * from './rhythm.js';
export { isOpenSleep } from './sleep.js';
export * from './summary.js';
export { totalsByDay, totalsByPartOfDay } from './totals.js';
