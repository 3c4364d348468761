export {
  CHILD_STATUSES,
  SEXES,
  birthInput,
  childFaults,
  childInput,
  isAwaited,
  takesPrompts,
} from './child.js';
export { RELATIONS, familyInput, memberIdOf, newFamilyInput, roleOf } from './family.js';
export * from './invite.js';
export * from './inviteLink.js';
export * from './membership.js';
export * from './newMember.js';
export * from './timeZones.js';
