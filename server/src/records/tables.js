// A record's table is named after its collection, and its columns after the definition's keys.
// Only those columns are ever selected, so any other column stays on the server.
import { definitions, deletedChange, savedChange } from '@hibinoki/domain';

export const columnOf = (key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const NOTE_CHANGE = `
  counted AS (
    UPDATE family_counters
    SET last_version = $4, eras = eras || jsonb_build_object(current_era(), $4::bigint)
    WHERE family_id = $3
  )
  INSERT INTO changes (type, id, family_id, version, deleted, child_id)
  VALUES ($1, $2, $3, $4, $5, $6)
  ON CONFLICT (id, type) DO UPDATE SET version = $4, deleted = $5 WHERE changes.family_id = $3
  RETURNING id`;

function describeTable({ collection, keys }) {
  const table = collection.replaceAll('-', '_');
  const columns = keys.map(columnOf);
  const listed = (prefix) => columns.map((column) => `${prefix}"${column}"`).join(', ');
  const selection = keys.map((key, at) => `r."${columns[at]}" AS "${key}"`).join(', ');
  return {
    toRow: (record) => Object.fromEntries(keys.map((key, at) => [columns[at], record[key]])),
    select: `SELECT ${selection} FROM ${table} r`,
    find: `
      SELECT c.version AS "lastChange", ${selection}
      FROM changes c LEFT JOIN ${table} r USING (id) WHERE c.type = $1 AND c.id = $2`,
    save: `
      WITH saved AS (
        INSERT INTO ${table} (${listed('')})
        SELECT ${listed('')} FROM json_populate_record(NULL::${table}, $7)
        ON CONFLICT (id) DO UPDATE SET (${listed('')}) = (${listed('excluded.')})
      ), ${NOTE_CHANGE}`,
    remove: `WITH removed AS (DELETE FROM ${table} WHERE id = $2), ${NOTE_CHANGE}`,
  };
}

const tables = Object.fromEntries(
  Object.values(definitions).map((definition) => [definition.type, describeTable(definition)]),
);

/** `condition` is constant SQL; its values go in `values`. */
export const selectRecords = (db, type, condition, values) =>
  db.all(`${tables[type].select} WHERE ${condition}`, values);

export async function findChange(db, type, id) {
  const row = await db.one(tables[type].find, [type, id]);
  if (!row) return undefined;
  const { lastChange, ...record } = row;
  return record.id ? savedChange(type, record) : deletedChange(type, id, lastChange);
}

/** Stores a change and lists it. False when another family took the id at the same moment. */
export async function storeChange(tx, familyId, { type, id, version, deleted, record }) {
  const { save, remove, toRow } = tables[type];
  const values = [type, id, familyId, version, deleted, record?.childId ?? null];
  return Boolean(
    await (deleted ? tx.one(remove, values) : tx.one(save, [...values, toRow(record)])),
  );
}
