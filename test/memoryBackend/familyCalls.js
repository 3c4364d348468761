import { randomInt, randomUUID } from 'node:crypto';
import {
  addressWrite,
  childFaults,
  dateIn,
  joinInput,
  newFamilyInput,
  newInvite,
  newMember,
  parseInput,
  refuseFaults,
  requireOwner,
  unknownInvite,
  withInviteLink,
} from '@hibinoki/domain';
import { familiesOf, userOf } from './accountCalls.js';

export const replaceInvite = ({ invites, now }, { id }) =>
  invites.set(id, withInviteLink(newInvite(now(), randomInt), 'https://hibinoki.test')).get(id);

export const joinedFamily = (state, request) =>
  state.records.familyOf({ type: 'family', id: request.params.id }, userOf(state, request).id);

export function ownedFamily(state, request) {
  const family = joinedFamily(state, request);
  requireOwner(family, userOf(state, request).id);
  return family;
}

export function familyCalls(state) {
  const { records, invites, receipts, now } = state;
  const addMember = (details) => records.save('member', newMember({ ...details, now: now() }));

  async function createFamily(user, { relation, child, ...details }) {
    refuseFaults(childFaults(child, dateIn(now(), details.timeZone)), 'child.');
    const family = records.save('family', {
      id: randomUUID(),
      ...details,
      ownerId: user.id,
      createdAt: now(),
    });
    addMember({ family, user, relation });
    replaceInvite(state, family);
    const fields = { ...child, familyId: family.id };
    const write = addressWrite({ type: 'child', op: 'create', id: randomUUID(), fields });
    const [{ record }] = await records.apply(write, { userId: user.id, now: now() });
    return { family, child: record };
  }

  return {
    async 'POST /families'(request) {
      const user = userOf(state, request);
      const receipt = `${user.id} ${request.key ?? randomUUID()}`;
      if (!receipts.has(receipt)) {
        receipts.set(receipt, await createFamily(user, parseInput(newFamilyInput, request.body)));
      }
      return receipts.get(receipt);
    },

    'POST /families/join'(request) {
      const user = userOf(state, request);
      const { code, relation } = parseInput(joinInput, request.body);
      const [id] =
        [...invites].find(([, invite]) => invite.code === code && invite.expiresAt > now()) ?? [];
      if (!id) throw unknownInvite();
      const joined = () => familiesOf(state, user).find((family) => family.id === id);
      if (!joined()) addMember({ family: records.find('family', id).record, user, relation });
      return { family: joined() };
    },

    'GET /families/:id/invite': (request) => invites.get(ownedFamily(state, request).id),
    'POST /families/:id/invite': (request) => replaceInvite(state, ownedFamily(state, request)),
  };
}
