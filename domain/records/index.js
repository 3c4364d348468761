export * from './addressWrite.js';
export * from './applyWrite.js';
export * from './change.js';
export * from './definitions.js';
export { changedFields } from './history.js';
export { isOwner } from './permissions.js';
export {
  TYPES_WITH_KEPT_PHOTOS,
  TYPES_WITH_PHOTOS,
  photoKeysIn,
  photosIn,
  withoutPhoto,
} from './photoFields.js';
export * from './writeRoutes.js';
