export { HANDBOOK_EDITION, handbookItemOf, handbookLabels, handbookWords } from './catalogue.js';
export * from './handbookForm.js';
export { CHECK_RESULTS, HANDBOOK_LIMITS, STOOL_COLOURS } from './handbookInput.js';
export { handbookOf, sectionsOf } from './pages.js';
