import { definitions } from '@hibinoki/domain';

const COLUMNS = 'type, id, version, family_id, child_id, parent_id, kind, starts, ends, body';
const FROM_JSON = `SELECT ${COLUMNS.split(',').map((_, at) => `value ->> ${at}`)} FROM json_each(?)`;

function toRow({ type, id, version, record }) {
  if (!record) return [type, id, version];
  const { parentField, placeOf } = definitions[type];
  const { kind, from, to } = placeOf(record);
  const owners = [record.familyId ?? id, record.childId, record[parentField]];
  return [type, id, version, ...owners, kind, from, to ?? from, record];
}

// A newer server may list types that this release does not know.
const toRows = (changes) =>
  JSON.stringify(changes.filter(({ type }) => definitions[type]).map(toRow));

/** Only a higher version is stored, or a late reply would overwrite a newer poll. */
export async function storeConfirmed(sql, changes) {
  await sql.runAsync(
    `INSERT INTO confirmed (${COLUMNS}) ${FROM_JSON} WHERE true
     ON CONFLICT (id, type) DO UPDATE SET (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'excluded.$&')})
     WHERE excluded.version > confirmed.version`,
    [toRows(changes)],
  );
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
  await sql.runAsync('DELETE FROM confirmed WHERE family_id = ?', [familyId]);
  await sql.execAsync(
    "DELETE FROM cursors WHERE child_id NOT IN (SELECT id FROM confirmed WHERE type = 'child')",
  );
}
