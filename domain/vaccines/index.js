export {
  VACCINE_ADVICE,
  VACCINE_DATA,
  productsOf,
  vaccineOf,
  vaccineSheetOf,
} from './catalogue.js';
export * from './choices.js';
export * from './doseForms.js';
export { DOSE_NO_LIMITS, LOT_LIMITS } from './doseInput.js';
export {
  dosesIn,
  dosesSkippedWith,
  nearestMonthOfAge,
  pregnancyVaccine,
  vaccinationsOf,
} from './overview.js';
export { appointmentsOf, clinicIdOf, doseOf } from './recordedDoses.js';
export { vaccineSchedule } from './vaccineSchedule.js';
export * from './warnings.js';
export * from './wording.js';
