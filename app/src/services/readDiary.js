// The diary's questions to the local copy. Each takes the `records` of `useLocalQuery`.
import { indexDiary } from '@hibinoki/domain';

// Written so that SQLite walks the family's index backwards, and stops after `limit` entries.
const OF_FAMILY = "type = 'entry' AND family_id = ?1 AND (?2 IS NULL OR child_id = ?2)";
const ENTRIES = `
  SELECT body, starts, body ->> 'createdAt' AS created FROM records
  WHERE ${OF_FAMILY} AND starts <= ?3 AND (?4 IS NULL OR id IN (SELECT value FROM json_each(?4)))
  ORDER BY starts DESC, created DESC LIMIT ?5`;
const MONTHS = `
  SELECT DISTINCT substr(starts, 1, 7) AS month FROM records
  WHERE ${OF_FAMILY} ORDER BY month DESC`;
const UNDER_ENTRIES = `
  SELECT type, parent_id AS entryId, body FROM records
  WHERE parent_id IN (SELECT value FROM json_each(?))`;
// CROSS JOIN makes SQLite start from the few that are unseen.
const UNSEEN = `
  SELECT body FROM unseen u CROSS JOIN confirmed c ON c.id = u.id
  WHERE family_id = ? AND body IS NOT NULL ORDER BY version DESC`;

function readEntries(records, { familyId, childId = null, month, ids, limit = -1 }) {
  const lastDate = month ? `${month}-31` : '9999';
  const only = ids ? JSON.stringify(ids) : null;
  return records.selectRecords(ENTRIES, [familyId, childId, lastDate, only, limit]);
}

/** `[{ entry, commentCount, shares }]`, newest first, from the end of a YYYY-MM `month` if given. */
export async function readFeed(records, filter) {
  const entries = await readEntries(records, filter);
  const under = await records.select(UNDER_ENTRIES, [JSON.stringify(entries.map(({ id }) => id))]);
  const items = new Map(entries.map((entry) => [entry.id, { entry, commentCount: 0, shares: [] }]));
  for (const { type, entryId, body } of under) {
    if (type === 'comment') items.get(entryId).commentCount += 1;
    if (type === 'share') items.get(entryId).shares.push(JSON.parse(body));
  }
  return [...items.values()];
}

export const readMonths = async (records, { familyId, childId = null }) =>
  (await records.select(MONTHS, [familyId, childId])).map(({ month }) => month);

export const readSearchIndex = async (records, familyId) =>
  indexDiary(
    await readEntries(records, { familyId }),
    await records.list({ type: 'comment', familyId }),
  );

/** Entries and comments not yet opened here, the last to arrive first. Each has an `entryId`. */
export const readUnseen = async (records, familyId) =>
  (await records.selectRecords(UNSEEN, [familyId])).map((one) => ({ entryId: one.id, ...one }));
