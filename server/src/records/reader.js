import { columnOf, findChange, selectRecords } from './tables.js';

// Each subquery stays on its own index, so the cost does not grow with the child's history.
const SLEEPS_AROUND = `id = ANY (ARRAY(
  WITH ending_later AS MATERIALIZED (
    SELECT id, start_at FROM care_events
    WHERE child_id = $1 AND type = 'sleep' AND coalesce(end_at, 'infinity') >= $2
  )
  SELECT id FROM ending_later WHERE start_at <= $3
  UNION ALL
  (SELECT id FROM care_events
   WHERE child_id = $1 AND type = 'sleep' AND start_at > $3 ORDER BY start_at LIMIT 1)
))`;

/** What `applyWrite` may read, from PostgreSQL. */
export const readerOn = (db) => ({
  find: (type, id) => findChange(db, type, id),
  having: (type, key, value) => selectRecords(db, type, `${columnOf(key)} = $1`, [value]),
  sleepsAround: (childId, from, to) =>
    selectRecords(db, 'careEvent', SLEEPS_AROUND, [childId, from, to]),
});
