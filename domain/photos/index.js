export { TYPES_WITH_KEPT_PHOTOS, photosIn } from '../records/photoFields.js';
export * from './encodings.js';
export { UPLOAD_LIMITS, isPhotoFor, photoSizeInput, uploadInput } from './media.js';
