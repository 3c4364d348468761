import {
  accountDeletionInput,
  endsWithAccount,
  familyInput,
  newOwnerInput,
  parseInput,
  passwordInput,
  profileInput,
  removeMember,
  renameMember,
  transferOwnership,
  withdrawAccount,
} from '@hibinoki/domain';
import { checkPassword, signOutEverywhere, userOf } from './accountCalls.js';
import { joinedFamily, ownedFamily, replaceInvite } from './familyCalls.js';

/** The calls that change a family or its members. */
export function membershipCalls(state) {
  const { records, accounts, invites, now } = state;

  const ledgerOf = (family, userId) => ({
    ...records.ledgerOf(family, { userId, now: now() }),
    endInvite: () => replaceInvite(state, family),
  });

  function eraseFamily({ id }) {
    records.eraseFamily(id);
    invites.delete(id);
  }

  return {
    'PATCH /families/:id'(request) {
      const { family, save } = ledgerOf(ownedFamily(state, request));
      return { changes: [save('family', { ...family, ...parseInput(familyInput, request.body) })] };
    },

    async 'POST /families/:id/owner'(request) {
      const ledger = ledgerOf(ownedFamily(state, request));
      const { userId } = parseInput(newOwnerInput, request.body);
      return { changes: await transferOwnership(ledger, userId) };
    },

    async 'DELETE /families/:id/members/:userId'(request) {
      const removal = { userId: request.params.userId, by: userOf(state, request).id };
      return { changes: await removeMember(ledgerOf(joinedFamily(state, request)), removal) };
    },

    'POST /families/:id/deletion'(request) {
      const user = userOf(state, request);
      checkPassword(state, user, parseInput(passwordInput, request.body).password);
      eraseFamily(ownedFamily(state, request));
      return { ok: true };
    },

    async 'PATCH /me'(request) {
      const user = Object.assign(userOf(state, request), parseInput(profileInput, request.body));
      if (request.body.displayName) {
        for (const family of records.all('family')) await renameMember(ledgerOf(family), user);
      }
      return { user };
    },

    async 'POST /me/deletion'(request) {
      const user = userOf(state, request);
      const deletion = { ...parseInput(accountDeletionInput, request.body), userId: user.id };
      checkPassword(state, user, deletion.password);
      const families = records.all('family');
      const ending = families.filter((family) => endsWithAccount(family, deletion));
      for (const family of families.filter((one) => !ending.includes(one))) {
        await withdrawAccount(ledgerOf(family, user.id), deletion);
      }
      ending.forEach(eraseFamily);
      accounts.delete(user.email);
      signOutEverywhere(state, user);
      return { ok: true };
    },
  };
}
