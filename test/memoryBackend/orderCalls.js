import {
  Refusal,
  forbidden,
  gone,
  isOrderer,
  mayDeleteOrder,
  orderInput,
  pageFault,
  parseInput,
  refuseFaults,
} from '@hibinoki/domain';
import { userOf } from './accountCalls.js';

/** Photobooks, with a print partner who confirms every order. A null `partner.price` is no partner. */
export function orderCalls(state) {
  const { records, partner, now } = state;

  function place(book, userId) {
    const entries = records.having('entry', 'familyId', book.familyId);
    for (const key of book.photoKeys) {
      const isInDiary = entries.some(({ photoKeys }) => photoKeys.includes(key));
      const photo = isInDiary ? records.find('media', key)?.record : null;
      refuseFaults({ photoKeys: pageFault(photo, book.familyId) });
    }
    const partnerOrderId = `PB-${records.all('order').length + 1}`;
    records.save('order', {
      ...book,
      userId,
      partnerOrderId,
      status: 'submitted',
      createdAt: now(),
    });
  }

  return {
    'GET /photobook': (request) => userOf(state, request) && { price: partner.price },

    'POST /orders'(request) {
      const userId = userOf(state, request).id;
      if (!partner.price) throw new Refusal(503, 'noPartner');
      const book = parseInput(orderInput, request.body);
      records.familyOf({ type: 'family', id: book.familyId }, userId);
      if (!records.find('order', book.id)) place(book, userId);

      const change = records.find('order', book.id);
      if (change.deleted) throw gone();
      if (!isOrderer({ userId }, change.record)) throw forbidden();
      const checkoutUrl = `https://print.hibinoki.test/${change.record.partnerOrderId}`;
      return { order: change.record, checkoutUrl, changes: [change] };
    },

    'DELETE /orders/:id'(request) {
      const { id } = request.params;
      const userId = userOf(state, request).id;
      const family = records.familyOf({ type: 'order', id }, userId);
      const { record: order } = records.find('order', id);
      if (order && !mayDeleteOrder({ userId, family }, order)) throw forbidden();
      return { order: null, changes: [records.remove('order', id)] };
    },
  };
}
