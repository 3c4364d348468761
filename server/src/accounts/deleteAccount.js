import { endsWithAccount, withdrawAccount } from '@hibinoki/domain';
import { deleteFamilyRows } from '../families/families.js';
import { withInvite } from '../families/invites.js';
import { removeDiaryPhotosBy } from '../photos/photos.js';
import { lockFamily } from '../records/ledger.js';
import { lockUser } from './users.js';

// With the families that they have left, where their diary still is. In one order, for the locks.
const TOUCHED_FAMILIES = `
  SELECT family_id AS id FROM members WHERE user_id = $1
  UNION SELECT family_id FROM entries WHERE author_id = $1
  UNION SELECT family_id FROM comments WHERE author_id = $1
  UNION SELECT family_id FROM media WHERE uploader_id = $1
  ORDER BY id`;

export async function deleteAccount(tx, photoFiles, caller, choices) {
  const { userId, now } = caller;
  const deletion = { ...choices, userId };
  const folders = [];
  await lockUser(tx, userId);

  for (const { id } of await tx.all(TOUCHED_FAMILIES, [userId])) {
    const ledger = withInvite(tx, await lockFamily(tx, caller, id), now);
    if (endsWithAccount(ledger.family, deletion)) {
      await deleteFamilyRows(tx, id);
      folders.push([id]);
    } else {
      await withdrawAccount(ledger, deletion);
      const keys = deletion.erasesDiary ? await removeDiaryPhotosBy(tx, ledger, userId) : [];
      folders.push(...keys.map((key) => [id, key]));
    }
  }

  await tx.all('DELETE FROM receipts WHERE user_id = $1', [userId]);
  await tx.all('DELETE FROM users WHERE id = $1', [userId]);
  // After all that can refuse, but before the commit: a failure leaves an account to try again with.
  for (const folder of folders) await photoFiles.remove(...folder);
}
