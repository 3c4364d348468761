import { AUTHOR, collectionRows } from '../accessRows.js';

export default collectionRows('/measurements', {
  fields: ({ child }) => ({ childId: child.id, date: '2025-04-01', weightKg: 4.2 }),
  edit: { heightCm: 54 },
  update: AUTHOR,
});
