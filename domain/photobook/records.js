import { defineServerRecord } from '../records/defineRecord.js';

/** What the whole family may know of an order. Its checkout address stays on the server. */
export const order = defineServerRecord({
  type: 'order',
  collection: 'orders',
  parent: 'family',
  keys: ['userId', 'photoKeys', 'partnerOrderId', 'status', 'createdAt'],
  photos: { photoKeys: 'diary' },
});
