import { randomUUID } from 'node:crypto';
import { MEMBERS, collectionRows } from '../accessRows.js';

export default collectionRows('/handbook-records', {
  fields: ({ child }) => ({ childId: child.id, itemId: randomUUID(), achievedOn: '2025-06-10' }),
  edit: { note: 'On the sofa' },
  update: MEMBERS,
});
