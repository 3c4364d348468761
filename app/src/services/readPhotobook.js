// The photobook's questions to the local copy. Each takes the `records` of `useLocalQuery`.
import { pageFault } from '@hibinoki/domain';

// Written so that SQLite walks the family's index backwards, and stops after `limit` entries.
const ENTRIES_WITH_PHOTOS = `
  SELECT id, starts, body ->> 'createdAt' AS created, body ->> 'photoKeys' AS keys FROM records
  WHERE type = 'entry' AND family_id = ? AND json_array_length(body, '$.photoKeys') > 0
  ORDER BY starts DESC, created DESC LIMIT ?`;
const WITH_IDS = 'SELECT body FROM records WHERE id IN (SELECT value FROM json_each(?))';

async function readByIds(records, ids) {
  const found = await records.selectRecords(WITH_IDS, [JSON.stringify(ids)]);
  return new Map(found.map((record) => [record.id, record]));
}

/** The `photos` that the server has of the newest entries, as `{ key, entryId, date, fault }`. */
export async function readDiaryPhotos(records, { familyId, limit }) {
  const entries = await records.select(ENTRIES_WITH_PHOTOS, [familyId, limit]);
  const named = new Map(
    entries.flatMap(({ id: entryId, starts: date, keys }) =>
      JSON.parse(keys).map((key) => [key, { key, entryId, date }]),
    ),
  );
  const arrived = await readByIds(records, [...named.keys()]);
  const photos = [...named.values()]
    .map((photo) => ({ ...photo, fault: pageFault(arrived.get(photo.key), familyId) }))
    .filter(({ fault }) => fault !== 'wrongPhoto');
  return { photos, hasMore: entries.length === limit };
}

/** The keys of those pages whose entry has been deleted, or has dropped the photo. */
export async function readLostKeys(records, pages) {
  const entryIds = pages.map(({ entryId }) => entryId);
  const entries = await readByIds(records, entryIds);
  return pages
    .filter(({ key, entryId }) => !entries.get(entryId)?.photoKeys.includes(key))
    .map(({ key }) => key);
}
