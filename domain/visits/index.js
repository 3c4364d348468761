export { BLANK_CLINIC, CLINIC_LIMITS, clinicInput, clinicNamed } from './clinic.js';
export * from './doctorPage.js';
export * from './fever.js';
export * from './formValues.js';
export {
  BLANK_CARDS,
  BLANK_HEALTH_NOTES,
  HEALTH_NOTE_LIMITS,
  childCardsInput,
  healthNotesInput,
  healthProfilePost,
} from './healthProfile.js';
export { HELP_LINES, dialLinkOf } from './phone.js';
export { daysAroundVisit, lastDays, withLeadUp } from './ranges.js';
export { SYMPTOMS, VISIT_LIMITS } from './visit.js';
export * from './visitForm.js';
export * from './visitList.js';
