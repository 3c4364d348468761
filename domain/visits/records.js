export { clinic } from './clinic.js';
export { healthProfile } from './healthProfile.js';
export { visit } from './visit.js';
