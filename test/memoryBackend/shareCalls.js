import { randomUUID } from 'node:crypto';
import { forbidden, gone, mayRevoke, newShare, parseInput, shareInput } from '@hibinoki/domain';
import { userOf } from './accountCalls.js';

/** Sharing, with a mail server that takes everything and delivers nothing. */
export function shareCalls(state) {
  const { records, receipts, now } = state;

  function open(type, request) {
    const { id } = request.params;
    const userId = userOf(state, request).id;
    const family = records.familyOf({ type, id }, userId);
    return { userId, family, id, record: records.find(type, id).record };
  }

  return {
    'POST /entries/:id/share'(request) {
      const { userId, record: entry } = open('entry', request);
      const { recipients } = parseInput(shareInput, request.body);
      const receipt = `${userId} ${request.key ?? randomUUID()}`;
      if (!receipts.has(receipt)) {
        if (!entry) throw gone();
        const begun = newShare({ id: randomUUID(), entry, userId, now: now() });
        records.save('share', { ...begun, status: 'sent', sentCount: recipients.length });
        receipts.set(receipt, begun.id);
      }
      const change = records.find('share', receipts.get(receipt));
      const share = change.record && { ...change.record, recipients, failedRecipients: [] };
      return { share, changes: [change] };
    },

    'DELETE /shares/:id'(request) {
      const { id, record: share, ...actor } = open('share', request);
      const entry = share && records.find('entry', share.entryId).record;
      if (share && !mayRevoke(actor, share, entry)) throw forbidden();
      return { share: null, changes: [records.remove('share', id)] };
    },
  };
}
