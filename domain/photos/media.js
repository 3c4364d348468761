import { field } from '../input/index.js';
import { defineServerRecord } from '../records/defineRecord.js';

export const UPLOAD_LIMITS = { bytes: 10 * 1024 * 1024, pixels: 120_000_000 };

export const uploadInput = field.object({
  familyId: field.id,
  key: field.id,
  purpose: field.oneOf(['diary', 'health']),
});

export const photoSizeInput = field.object({
  size: field.oneOf(['thumb', 'screen', 'full']).default('full'),
});

/** A record's field for several photos, in the order that they show. */
export const photoList = (max) =>
  field
    .listOf(field.id, max)
    .nullish()
    .transform((keys) => [...new Set(keys)]);

/** A record can name a key before its upload, so this is asked again wherever a photo shows. */
export const isPhotoFor = (photo, { familyId, purpose }) =>
  photo?.familyId === familyId && photo.purpose === purpose;

/** A photo that has arrived. Its id is its key. */
export const media = defineServerRecord({
  type: 'media',
  collection: 'media',
  parent: 'family',
  keys: ['purpose', 'width', 'height', 'createdAt'],
});
