import { DAY_MS, TYPES_WITH_PHOTOS, photoKeysIn, toInstant } from '@hibinoki/domain';
import { lockFamily } from '../records/ledger.js';
import { selectRecords } from '../records/tables.js';

// A phone that has been offline for months may still send an edit that names the photo.
const GRACE_DAYS = 90;

// Starts the wait of a photo that has fallen out of use, and ends that of one that is back.
const NOTE_USE = `
  UPDATE media SET unused_since = CASE WHEN unused_since IS NULL THEN $3::timestamptz END
  WHERE family_id = $1 AND (id IN (SELECT unnest($2::uuid[]))) = (unused_since IS NOT NULL)`;

async function keysInUse(tx, familyId) {
  const keys = [];
  for (const type of TYPES_WITH_PHOTOS) {
    const records = await selectRecords(tx, type, 'family_id = $1', [familyId]);
    keys.push(records.flatMap((record) => photoKeysIn(type, record)));
  }
  return keys.flat();
}

/** Under the family's lock, so that no record can come to name a photo as it goes. */
async function tidyFamily(tx, photoFiles, familyId, now) {
  const ledger = await lockFamily(tx, { now }, familyId);
  await tx.all(NOTE_USE, [familyId, await keysInUse(tx, familyId), now]);
  const unused = await selectRecords(tx, 'media', 'family_id = $1 AND unused_since <= $2', [
    familyId,
    toInstant(Date.parse(now) - GRACE_DAYS * DAY_MS),
  ]);
  for (const { id } of unused) {
    await ledger.remove('media', id);
    await photoFiles.remove(familyId, id);
  }
}

export const removeUnusedPhotos = {
  name: 'removeUnusedPhotos',
  schedule: '40 18 * * *',
  async run({ db, photoFiles, now }) {
    for (const { id } of await db.all('SELECT DISTINCT family_id AS id FROM media')) {
      await db.transaction((tx) => tidyFamily(tx, photoFiles, id, now()));
    }
    await photoFiles.removeStagedBefore(Date.parse(now()) - DAY_MS);
  },
};
