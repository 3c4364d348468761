export { CHILD_STATUSES, SEXES, childFaults, childInput, takesPrompts } from './child.js';
export { RELATIONS, memberIdOf, newFamilyInput, roleIn } from './family.js';
export * from './newMember.js';
export * from './invite.js';
export * from './inviteLink.js';
