import { isPhotoFor, isShareOpen } from '@hibinoki/domain';
import { selectRecords } from '../records/tables.js';
import { hashOf } from '../secrets.js';

const LINK = 'SELECT share_id AS id, locale FROM share_links WHERE token_hash = $1';

/** All that a token opens, as it is now. Null when it is unknown, revoked, expired or deleted. */
export async function readSharedEntry(db, token, now) {
  const one = async (type, id) => (await selectRecords(db, type, 'id = $1', [id]))[0];
  const link = await db.one(LINK, [hashOf(token)]);
  const share = link && (await one('share', link.id));
  if (!share || !isShareOpen(share, now)) return null;

  const { familyId, childId, entryId } = share;
  const family = await one('family', familyId);
  const child = await one('child', childId);
  // Read after its ancestors: if it is still here, so were they.
  const entry = await one('entry', entryId);
  if (!entry) return null;

  const arrived = await selectRecords(db, 'media', 'id = ANY ($1)', [entry.photoKeys]);
  const photos = entry.photoKeys
    .map((key) => arrived.find(({ id }) => id === key))
    .filter((photo) => isPhotoFor(photo, { familyId, purpose: 'diary' }));
  const comments = await selectRecords(db, 'comment', 'entry_id = $1 ORDER BY created_at, id', [
    entryId,
  ]);
  const members = await selectRecords(db, 'member', 'family_id = $1', [familyId]);
  return { token, locale: link.locale, share, family, child, entry, photos, comments, members };
}
