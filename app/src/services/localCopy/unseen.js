import { definitions } from '@hibinoki/domain';

/** Notes what others wrote that is arriving for the first time. It runs before they are stored. */
export function noteUnseen(sql, changes, userId) {
  const news = changes
    .filter(({ type, record }) => definitions[type]?.isNews && record && record.authorId !== userId)
    .map(({ id, record }) => [id, record.createdAt]);
  return sql.runAsync(
    `INSERT OR IGNORE INTO unseen SELECT value ->> 0 FROM json_each(?)
     WHERE value ->> 1 >= (SELECT instant FROM news_since)
       AND NOT EXISTS (SELECT 1 FROM confirmed c WHERE c.id = value ->> 0)`,
    [JSON.stringify(news)],
  );
}

export const dropUnseen = (sql, ids) =>
  sql.runAsync('DELETE FROM unseen WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
