import { randomInt, randomUUID } from 'node:crypto';
import {
  addressWrite,
  childFaults,
  dateIn,
  forbidden,
  joinInput,
  newFamilyInput,
  newInvite,
  newMember,
  parseInput,
  refuseFaults,
  unknownInvite,
  withInviteLink,
} from '@hibinoki/domain';
import { familiesOf, userOf } from './accountCalls.js';

export function familyCalls(state) {
  const { records, invites, receipts, now } = state;
  const replaceInvite = ({ id }) =>
    invites.set(id, withInviteLink(newInvite(now(), randomInt), 'https://hibinoki.test')).get(id);
  const addMember = (details) => records.save('member', newMember({ ...details, now: now() }));

  function ownedFamily(request) {
    const user = userOf(state, request);
    const family = records.familyOf({ type: 'family', id: request.params.id }, user.id);
    if (family.ownerId !== user.id) throw forbidden();
    return family;
  }

  async function createFamily(user, { relation, child, ...details }) {
    refuseFaults(childFaults(child, dateIn(now(), details.timeZone)), 'child.');
    const family = records.save('family', {
      id: randomUUID(),
      ...details,
      ownerId: user.id,
      createdAt: now(),
    });
    addMember({ family, user, relation });
    replaceInvite(family);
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

    'GET /families/:id/invite': (request) => invites.get(ownedFamily(request).id),
    'POST /families/:id/invite': (request) => replaceInvite(ownedFamily(request)),
  };
}
