export * from './addressWrite.js';
export * from './applyWrite.js';
export * from './change.js';
export * from './definitions.js';
export { changedFields } from './history.js';
export * from './writeRoutes.js';
