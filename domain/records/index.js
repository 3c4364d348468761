export * from './addressWrite.js';
export * from './applyWrite.js';
export * from './change.js';
export * from './definitions.js';
export { changedFields } from './history.js';
export { TYPES_WITH_PHOTOS, photoKeysIn, withoutPhoto } from './photoFields.js';
export * from './writeRoutes.js';
