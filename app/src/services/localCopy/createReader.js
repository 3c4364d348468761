import { deletedChange, savedChange } from '@hibinoki/domain';

const CONDITIONS = {
  type: 'type = ?',
  familyId: 'family_id = ?',
  parentId: 'parent_id = ?',
  kind: 'kind = ?',
  from: 'ends >= ?',
  to: 'starts <= ?',
  after: 'starts > ?',
};

const HAVING = 'SELECT body FROM records WHERE type = ? AND body ->> ? = ?';
const CURSOR = 'SELECT cursor FROM cursors WHERE child_id = ?';
const ROSTER =
  "SELECT type, id, version, body IS NULL AS isDeleted FROM confirmed WHERE type IN ('member', 'child')";
const UNLISTED = `
  SELECT id || '@' || version AS state FROM confirmed
  WHERE is_listed = 0 AND family_id = ? AND (child_id = ? OR child_id IS NULL)`;

/** Reads the local copy with the outbox laid over it, for screens and for `applyWrite`. */
export function createReader(sql) {
  /** Any query on the `records` view. */
  const select = (query, values = []) => sql.getAllAsync(query, values);
  /** The records in its `body` column. */
  const selectRecords = async (query, values) =>
    (await select(query, values)).map(({ body }) => JSON.parse(body));

  /** Records in the order of their `placeOf`. `from` and `to` keep those that touch that span. */
  function list({ newestFirst = false, limit = -1, ...filter }) {
    const given = Object.entries(filter).filter(([, value]) => value !== undefined);
    const conditions = given.map(([name]) => CONDITIONS[name]).join(' AND ');
    return selectRecords(
      `SELECT body, starts, id FROM records WHERE ${conditions}
       ORDER BY ${newestFirst ? 'starts DESC, id DESC' : 'starts, id'} LIMIT ?`,
      [...given.map(([, value]) => value), limit],
    );
  }

  async function find(type, id) {
    const [row] = await select(
      `SELECT version, body, 0 AS layer FROM pending WHERE type = ?1 AND id = ?2 UNION ALL
       SELECT version, body, 1 FROM confirmed WHERE type = ?1 AND id = ?2 ORDER BY layer`,
      [type, id],
    );
    if (!row) return undefined;
    return row.body
      ? savedChange(type, JSON.parse(row.body))
      : deletedChange(type, id, row.version);
  }

  async function sleepsAround(parentId, from, to) {
    const events = { type: 'careEvent', parentId };
    // Naming the kind here would tempt SQLite to walk all earlier sleeps.
    const touching = (await list({ ...events, from, to })).filter(({ type }) => type === 'sleep');
    return [...touching, ...(await list({ ...events, kind: 'sleep', after: to, limit: 1 }))];
  }

  return {
    select,
    selectRecords,
    list,
    find,
    sleepsAround,
    get: async (type, id) => (await find(type, id))?.record ?? null,
    having: (type, key, value) => selectRecords(HAVING, [type, key, value]),
    roster: () => select(ROSTER),
    unlisted: async ({ familyId, id }) =>
      (await select(UNLISTED, [familyId, id])).map(({ state }) => state),
    cursorOf: async (childId) => (await select(CURSOR, [childId]))[0]?.cursor,
  };
}
