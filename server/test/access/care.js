import { careFields, logCare } from '../../../test/support/people.js';
import { AUTHOR, MEMBERS, collectionRows } from '../accessRows.js';

async function stopping({ author, child }) {
  const { id, startAt } = await logCare(author, child, { type: 'sleep' });
  return [`/care-events/${id}/stop`, { at: startAt }];
}

export default {
  ...collectionRows('/care-events', {
    fields: ({ child }) => careFields(child),
    edit: { amountMl: 80 },
    update: AUTHOR,
  }),
  'POST /care-events/:id/stop': { statuses: MEMBERS, request: stopping },
  'DELETE /care-events/:id/stop': { statuses: MEMBERS, request: stopping },
};
