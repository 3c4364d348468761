import { randomUUID } from 'node:crypto';
import { MEMBERS, collectionRows } from '../accessRows.js';

export default collectionRows('/doses', {
  // A slot of its own each time, or its author would be whoever posted to it first.
  fields: ({ child }) => ({ childId: child.id, vaccineCode: randomUUID(), doseNo: 1, name: 'A' }),
  edit: { plannedOn: '2025-06-10' },
  update: MEMBERS,
});
