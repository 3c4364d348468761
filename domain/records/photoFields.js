// All that follows from a definition's `photos`: `{ field: purpose }`, where the field holds one
// key, a list of keys, or null.
import { isPhotoFor } from '../photos/media.js';
import { definitions } from './definitions.js';

/** `{ name, purpose, key }` for each photo that these values name now. */
export const photosIn = (type, values) =>
  Object.entries(definitions[type].photos ?? {}).flatMap(([name, purpose]) =>
    [values?.[name] ?? []].flat().map((key) => ({ name, purpose, key })),
  );

export const TYPES_WITH_PHOTOS = Object.keys(definitions).filter(
  (type) => definitions[type].photos,
);

/** Their photos, such as an insurance card, stay on every phone for use with no signal. */
export const TYPES_WITH_KEPT_PHOTOS = TYPES_WITH_PHOTOS.filter(
  (type) => definitions[type].keepsPhotos,
);

/** The keys in a record, a write or a draft, with those that its history could bring back. */
export const photoKeysIn = (type, values) =>
  [values, ...(values?.history ?? []).map(({ replaced }) => replaced)]
    .flatMap((fields) => photosIn(type, fields))
    .map(({ key }) => key);

/** The fields to set to take one photo out of a record. */
export const withoutPhoto = (type, record, unwanted) =>
  Object.fromEntries(
    photosIn(type, record)
      .filter(({ key }) => key === unwanted)
      .map(({ name }) => [
        name,
        Array.isArray(record[name]) ? record[name].filter((key) => key !== unwanted) : null,
      ]),
  );

/** A fault for each field that newly names a photo of another family or another purpose. */
export async function photoFaults(type, { before, after }, read) {
  const kept = photosIn(type, before).map(({ key }) => key);
  const faults = {};
  for (const { name, purpose, key } of photosIn(type, after)) {
    const photo = !kept.includes(key) && (await read.find('media', key))?.record;
    if (photo && !isPhotoFor(photo, { ...after, purpose })) faults[name] = 'wrongPhoto';
  }
  return faults;
}
