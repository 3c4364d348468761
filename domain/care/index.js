export {
  AMOUNT_LIMITS,
  CARE_TYPES,
  DIAPER_KINDS,
  NOTE_LIMITS,
  TEMPERATURE_LIMITS,
  careEventInput,
  typedAmount,
  typedTemperature,
} from './careEvent.js';
export * from './careForm.js';
export { isOpenSleep } from './sleep.js';
export * from './totals.js';
