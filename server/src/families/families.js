import { randomUUID } from 'node:crypto';
import {
  addressWrite,
  childFaults,
  dateIn,
  memberIdOf,
  newMember,
  refuseFaults,
  renameMember,
  roleOf,
} from '@hibinoki/domain';
import { lockUser } from '../accounts/users.js';
import { enterFamily, lockFamily, startFamily } from '../records/ledger.js';
import { claimReceipt } from '../records/receipts.js';
import { selectRecords } from '../records/tables.js';
import { invitedFamilyId, replaceInvite } from './invites.js';

export async function familiesOf(db, userId) {
  const mine = 'IN (SELECT family_id FROM members WHERE user_id = $1)';
  const families = await selectRecords(db, 'family', `id ${mine} ORDER BY created_at`, [userId]);
  const members = await selectRecords(db, 'member', `family_id ${mine} ORDER BY joined_at`, [
    userId,
  ]);
  const children = await selectRecords(db, 'child', `family_id ${mine} ORDER BY created_at`, [
    userId,
  ]);
  return families.map((family) => ({
    ...family,
    role: roleOf({ family, userId }),
    members: members.filter(({ familyId }) => familyId === family.id),
    children: children.filter(({ familyId }) => familyId === family.id),
  }));
}

export async function createFamily(tx, { userId, key, now }, { relation, child, ...details }) {
  refuseFaults(childFaults(child, dateIn(now, details.timeZone)), 'child.');
  const family = { id: randomUUID(), ...details, ownerId: userId, createdAt: now };
  const firstChild = { type: 'child', id: randomUUID() };

  const earlier = await claimReceipt(tx, { userId, key, familyId: family.id, ...firstChild });
  if (earlier) {
    const { read, family: made } = await enterFamily(tx, { userId, now }, earlier);
    return { family: made, child: (await read.find('child', earlier.id)).record };
  }

  const user = await lockUser(tx, userId);
  const ledger = await startFamily(tx, { userId, now }, family);
  await ledger.save('member', newMember({ family, user, relation, now }));
  await replaceInvite(tx, family.id, now);
  const fields = { ...child, familyId: family.id };
  const [{ record }] = await ledger.apply(addressWrite({ ...firstChild, op: 'create', fields }));
  return { family: ledger.family, child: record };
}

/** Joining twice changes nothing, so a lost reply can be asked for again. */
export async function joinFamily(tx, { userId, now }, { code, relation }) {
  const user = await lockUser(tx, userId);
  const ledger = await lockFamily(tx, { userId, now }, await invitedFamilyId(tx, code, now));
  // The code may have been ended while we waited for the lock.
  await invitedFamilyId(tx, code, now);
  const { family } = ledger;
  const joined = await ledger.read.find('member', memberIdOf(family.id, userId));
  if (!joined?.record) await ledger.save('member', newMember({ family, user, relation, now }));
  return { family: (await familiesOf(tx, userId)).find(({ id }) => id === family.id) };
}

export async function renameInFamilies(tx, user, now) {
  const theirs = 'user_id = $1 ORDER BY family_id';
  for (const { familyId } of await selectRecords(tx, 'member', theirs, [user.id])) {
    await renameMember(await lockFamily(tx, { now }, familyId), user);
  }
}

/** Every table that holds anything of a family cascades from this row. */
export const deleteFamilyRows = (tx, id) => tx.all('DELETE FROM families WHERE id = $1', [id]);
