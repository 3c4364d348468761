import { deletedChange, forbidden, gone, notFound, savedChange } from '@hibinoki/domain';
import { SIGN_IN, acceptSignIn } from '../accounts/signIns.js';
import { cursorAt, versionAt } from './cursors.js';
import { selectRecords } from './tables.js';

const PAGE_SIZE = 2000;

// Sign-in, membership and "is there anything new?" in one query: nearly every poll ends here.
const STANDING = `
  SELECT s.*, c.family_id AS "familyId", c.deleted, m.id AS "memberId",
    f.last_version AS "lastVersion", f.eras
  FROM (${SIGN_IN}) s
  LEFT JOIN changes c ON c.type = 'child' AND c.id = $3
  LEFT JOIN members m ON m.family_id = c.family_id AND m.user_id = s."userId"
  LEFT JOIN family_counters f ON f.family_id = c.family_id`;

const PAGE = `
  SELECT type, id, version FROM changes
  WHERE family_id = $1 AND version > $2 AND version <= $3 AND (child_id = $4 OR child_id IS NULL)
  ORDER BY version LIMIT ${PAGE_SIZE}`;

/** Each record comes as it is by now, which may be newer than when it was listed. */
async function withRecords(db, listed) {
  const found = {};
  for (const type of new Set(listed.map((change) => change.type))) {
    const ids = listed.filter((change) => change.type === type).map(({ id }) => id);
    const records = await selectRecords(db, type, 'id = ANY ($1)', [ids]);
    found[type] = new Map(records.map((record) => [record.id, savedChange(type, record)]));
  }
  return listed.map(
    ({ type, id, version }) => found[type].get(id) ?? deletedChange(type, id, version),
  );
}

export async function listChanges(db, caller, { childId, since }) {
  const standing = await db.one(STANDING, [caller.tokenHash, caller.now, childId]);
  await acceptSignIn(db, standing, caller);
  const { familyId, memberId, deleted, lastVersion, eras } = standing;
  if (!familyId) throw notFound();
  if (!memberId) throw forbidden();
  if (deleted) throw gone();

  const seen = versionAt(since, eras);
  const listed =
    seen === lastVersion ? [] : await db.all(PAGE, [familyId, seen, lastVersion, childId]);
  const hasMore = listed.length === PAGE_SIZE;
  const cursor = cursorAt(hasMore ? listed.at(-1).version : lastVersion, eras);
  return { changes: await withRecords(db, listed), cursor, hasMore };
}
