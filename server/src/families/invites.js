import { randomInt } from 'node:crypto';
import { newInvite, unknownInvite } from '@hibinoki/domain';

export const currentInvite = (db, familyId) =>
  db.one('SELECT code, expires_at AS "expiresAt" FROM invites WHERE family_id = $1', [familyId]);

export async function replaceInvite(db, familyId, now) {
  const invite = newInvite(now, randomInt);
  await db.all(
    `INSERT INTO invites (family_id, code, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (family_id) DO UPDATE SET code = $2, expires_at = $3`,
    [familyId, invite.code, invite.expiresAt],
  );
  return invite;
}

/** The ledger that the rules of membership work on. A code ends by giving way to a new one. */
export const withInvite = (tx, ledger, now) => ({
  ...ledger,
  endInvite: () => replaceInvite(tx, ledger.family.id, now),
});

export async function invitedFamilyId(db, code, now) {
  const invite = await db.one(
    'SELECT family_id AS "familyId" FROM invites WHERE code = $1 AND expires_at > $2',
    [code, now],
  );
  if (!invite) throw unknownInvite();
  return invite.familyId;
}
