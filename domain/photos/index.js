export * from './encodings.js';
export { UPLOAD_LIMITS, isPhotoFor, photoSizeInput, uploadInput } from './media.js';
