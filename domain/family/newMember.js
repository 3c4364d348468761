import { memberIdOf, roleOf } from './family.js';

/** The record of a person in a family. It reaches every member's phone, so it has no address. */
export const newMember = ({ family, user, relation, now }) => ({
  id: memberIdOf(family.id, user.id),
  familyId: family.id,
  userId: user.id,
  displayName: user.displayName,
  role: roleOf({ family, userId: user.id }),
  relation,
  joinedAt: now,
});
