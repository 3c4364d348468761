import { NAME_LIMITS } from '../accounts/index.js';
import { field } from '../input/index.js';
import { defineServerRecord } from '../records/defineRecord.js';
import { isOwner } from '../records/permissions.js';
import { slotId } from '../records/slotId.js';
import { isTimeZone } from '../time/index.js';
import { childInput } from './child.js';

/** The relations that the app offers and translates. The API takes any short text. */
export const RELATIONS = ['mother', 'father', 'grandmother', 'grandfather', 'other'];

export const relation = field.line(NAME_LIMITS.max);

const details = field.object({
  name: field.line(NAME_LIMITS.max),
  timeZone: field.line(64).refine(isTimeZone, 'unknownTimeZone'),
});

export const newFamilyInput = details.extend({ relation, child: childInput });

/** What the owner may change. A field that is left out stays as it is. */
export const familyInput = details.partial();

export const family = defineServerRecord({
  type: 'family',
  collection: 'families',
  keys: ['name', 'ownerId', 'timeZone', 'createdAt'],
});

export const member = defineServerRecord({
  type: 'member',
  collection: 'members',
  parent: 'family',
  keys: ['userId', 'displayName', 'role', 'relation', 'joinedAt'],
  placeOf: ({ joinedAt }) => ({ from: joinedAt }),
});

export const memberIdOf = (familyId, userId) => slotId('member', familyId, [userId]);

export const roleOf = (actor) => (isOwner(actor) ? 'owner' : 'member');
