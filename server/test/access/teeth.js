import { familyDetails } from '../../../test/support/people.js';
import { MEMBERS, collectionRows } from '../accessRows.js';

export default collectionRows('/teeth', {
  // A new child each time, or the tooth's author would be whoever posted to it first.
  async fields({ owner, family }) {
    const child = await owner.create('/children', {
      ...familyDetails().child,
      familyId: family.id,
    });
    return { childId: child.id, position: 15, eruptedOn: '2025-09-10' };
  },
  edit: { eruptedOn: '2025-09-12' },
  update: MEMBERS,
});
