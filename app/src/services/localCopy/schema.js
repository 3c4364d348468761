// `confirmed` holds what the server has said, with a null body for a deletion. A row `is_listed`
// once it has come in a changes list, and not only in a reply.
// Append to this list and never edit it: each phone runs the steps that it has not run yet.
const MIGRATIONS = [
  `CREATE TABLE confirmed (
     type TEXT NOT NULL, id TEXT NOT NULL, version INTEGER NOT NULL, is_listed INTEGER NOT NULL,
     family_id TEXT, child_id TEXT, parent_id TEXT, kind TEXT, starts TEXT, ends TEXT, body TEXT,
     PRIMARY KEY (id, type)
   );
   CREATE INDEX by_span ON confirmed (parent_id, type, ends, starts);
   CREATE INDEX by_kind ON confirmed (parent_id, type, kind, starts);
   CREATE INDEX by_family ON confirmed (type, family_id, starts);
   CREATE INDEX unlisted ON confirmed (family_id) WHERE is_listed = 0;
   CREATE TABLE cursors (child_id TEXT PRIMARY KEY, cursor TEXT NOT NULL);`,
  // A phone's first sync brings years of diary, of which only the last few days count as news.
  `CREATE TABLE unseen (id TEXT PRIMARY KEY);
   CREATE TABLE news_since AS SELECT strftime('%Y-%m-%dT%H:%M', 'now', '-3 days') AS instant;`,
];

// `pending` is what the outbox would make of it, rebuilt at will. Screens read `records`: the
// one laid over the other.
const OVERLAY = `
  PRAGMA temp_store = MEMORY;
  CREATE TEMP TABLE IF NOT EXISTS pending AS SELECT * FROM confirmed LIMIT 0;
  CREATE UNIQUE INDEX IF NOT EXISTS temp.pending_ids ON pending (id, type);
  CREATE TEMP VIEW IF NOT EXISTS records AS
    SELECT * FROM pending WHERE body IS NOT NULL
    UNION ALL
    SELECT * FROM confirmed c WHERE body IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM pending p WHERE p.id = c.id AND p.type = c.type);`;

export async function inTransaction(sql, work) {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

export async function prepareSchema(sql) {
  const [{ user_version: done }] = await sql.getAllAsync('PRAGMA user_version', []);
  if (done < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(done), `PRAGMA user_version = ${MIGRATIONS.length};`];
    await inTransaction(sql, () => sql.execAsync(steps.join('\n')));
  }
  await sql.execAsync(OVERLAY);
}
