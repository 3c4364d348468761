// Changes to a family and to who is in it. Each works on a `ledger`, which is one locked family:
// `{ family, read, apply(write), save(type, record), remove(type, id), endInvite() }`.
import { NO_SUCCESSOR } from '../accounts/index.js';
import { field } from '../input/index.js';
import { isOwner } from '../records/permissions.js';
import { Refusal, forbidden } from '../refusal.js';
import { memberIdOf } from './family.js';

export const newOwnerInput = field.object({ userId: field.id });

const ownsFamily = () => new Refusal(409, 'ownsFamily');

const findMember = ({ family, read }, userId) => read.find('member', memberIdOf(family.id, userId));
const memberIn = async (ledger, userId) => (await findMember(ledger, userId))?.record;

export function requireOwner(family, userId) {
  if (!isOwner({ family, userId })) throw forbidden();
}

export async function renameMember(ledger, { id, displayName }) {
  const member = await memberIn(ledger, id);
  if (member) await ledger.save('member', { ...member, displayName });
}

/** Gives its changes. The owner steps down first, because a family never has two. */
export async function transferOwnership(ledger, userId) {
  const { family } = ledger;
  const successor = await memberIn(ledger, userId);
  if (!successor || isOwner({ family, userId })) throw new Refusal(409, 'notAnotherMember');
  return [
    await ledger.save('member', { ...(await memberIn(ledger, family.ownerId)), role: 'member' }),
    await ledger.save('member', { ...successor, role: 'owner' }),
    await ledger.save('family', { ...family, ownerId: userId }),
  ];
}

/** Their records stay. Their ways back in, the invite code and the links that they sent, do not. */
async function endMembership(ledger, userId) {
  const member = await memberIn(ledger, userId);
  if (!member) return;
  for (const { id, authorId } of await ledger.read.having('share', 'familyId', member.familyId)) {
    if (authorId === userId) await ledger.remove('share', id);
  }
  await ledger.endInvite();
  await ledger.remove('member', member.id);
}

/** The owner removes someone, or a member leaves. Gives the member's change, also on a repeat. */
export async function removeMember(ledger, { userId, by }) {
  if (userId !== by) requireOwner(ledger.family, by);
  if (isOwner({ family: ledger.family, userId })) throw ownsFamily();
  await endMembership(ledger, userId);
  return [await findMember(ledger, userId)].filter(Boolean);
}

function successorIn(family, { userId, ownedFamilies }) {
  if (!isOwner({ family, userId })) return null;
  const choice = ownedFamilies.find(({ id }) => id === family.id);
  if (!choice) throw ownsFamily();
  return choice.successor;
}

/** `deletion` is an `accountDeletionInput` with the account's `userId`. */
export const endsWithAccount = (family, deletion) => successorIn(family, deletion) === NO_SUCCESSOR;

async function eraseDiaryOf(ledger, userId) {
  for (const type of ['comment', 'entry']) {
    for (const { id, authorId } of await ledger.read.having(type, 'familyId', ledger.family.id)) {
      if (authorId === userId) await ledger.apply({ type, op: 'delete', id });
    }
  }
}

/** Takes an account that is being deleted out of a family that goes on without it. */
export async function withdrawAccount(ledger, deletion) {
  const successor = successorIn(ledger.family, deletion);
  if (successor) await transferOwnership(ledger, successor);
  if (deletion.erasesDiary) await eraseDiaryOf(ledger, deletion.userId);
  await endMembership(ledger, deletion.userId);
}
