import { definitions } from '@hibinoki/domain';

const OWNERS = ['family_id', 'child_id', 'parent_id'];
const CONTENT = ['kind', 'starts', 'ends', 'body'];
const COLUMNS = ['type', 'id', 'version', 'is_listed', ...OWNERS, ...CONTENT];
const FROM_JSON = `SELECT ${COLUMNS.map((_, at) => `value ->> ${at}`)} FROM json_each(?)`;

// Only a higher version is stored, or a late reply would overwrite a newer poll. A deletion
// keeps its owners, so that it leaves with its family.
const CONFIRM = `
  INSERT INTO confirmed (${COLUMNS}) ${FROM_JSON} WHERE true
  ON CONFLICT (id, type) DO UPDATE SET
    ${['version', 'is_listed', ...CONTENT].map((column) => `${column} = excluded.${column}`)},
    ${OWNERS.map((column) => `${column} = coalesce(excluded.${column}, ${column})`)}
  WHERE (excluded.version, excluded.is_listed) > (version, is_listed)`;

function toRow({ type, id, version, record }, isListed) {
  const identity = [type, id, version, Number(isListed)];
  if (!record) return identity;
  const { parentField, placeOf } = definitions[type];
  const { kind, from, to } = placeOf(record);
  const owners = [record.familyId ?? id, record.childId, record[parentField]];
  return [...identity, ...owners, kind, from, to ?? from, record];
}

// A newer server may list types that this release does not know.
const toRows = (changes, isListed = false) =>
  JSON.stringify(
    changes.filter(({ type }) => definitions[type]).map((change) => toRow(change, isListed)),
  );

export async function storeConfirmed(sql, changes, { isListed } = {}) {
  await sql.runAsync(CONFIRM, [toRows(changes, isListed)]);
  for (const { id } of changes.filter(({ type, deleted }) => type === 'child' && deleted)) {
    await sql.runAsync('DELETE FROM confirmed WHERE child_id = ?', [id]);
  }
}

export const storePending = (sql, changes) =>
  sql.runAsync(`INSERT OR REPLACE INTO pending (${COLUMNS}) ${FROM_JSON}`, [toRows(changes)]);

/** Empties the overlay, and gives the `{ type }` of what was in it. */
export async function clearPending(sql) {
  const cleared = await sql.getAllAsync('SELECT DISTINCT type FROM pending', []);
  await sql.execAsync('DELETE FROM pending');
  return cleared;
}

export const storeCursor = (sql, childId, cursor) =>
  sql.runAsync('INSERT OR REPLACE INTO cursors VALUES (?, ?)', [childId, cursor]);

export async function dropFamily(sql, familyId) {
  // The deletion of a record that this phone never held names no family, and may be this one's.
  await sql.runAsync('DELETE FROM confirmed WHERE family_id = ? OR family_id IS NULL', [familyId]);
  await sql.execAsync(
    "DELETE FROM cursors WHERE child_id NOT IN (SELECT id FROM confirmed WHERE type = 'child')",
  );
}
