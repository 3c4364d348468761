import {
  forbidden,
  gone,
  hasOrderEnded,
  mayDeleteOrder,
  movesOrderOn,
  notFound,
  pageFault,
} from '@hibinoki/domain';
import { enterFamily, lockFamily } from '../records/ledger.js';
import { findChange } from '../records/tables.js';

async function storedOrder(db, id) {
  const stored = await findChange(db, 'order', id);
  if (!stored) throw notFound();
  if (stored.deleted) throw gone();
  return stored.record;
}

/** Takes the partner's word for how far an order has come. */
export async function advanceOrder(tx, now, { reference, partnerOrderId, status }) {
  const ledger = await lockFamily(tx, { now }, (await storedOrder(tx, reference)).familyId);
  // Another report may have come while we waited for the lock.
  const order = await storedOrder(tx, reference);
  if (movesOrderOn(order, status)) await ledger.save('order', { ...order, partnerOrderId, status });
}

export async function deleteOrder(tx, caller, id) {
  const ledger = await enterFamily(tx, caller, { type: 'order', id });
  const stored = await ledger.read.find('order', id);
  if (stored.deleted) return stored;
  if (!mayDeleteOrder({ ...caller, family: ledger.family }, stored.record)) throw forbidden();
  return ledger.remove('order', id);
}

/** The photo on one page, counted from 1, for as long as the order is under way. */
export async function photoOnPage(db, id, page) {
  const order = (await findChange(db, 'order', id))?.record;
  const key = order && !hasOrderEnded(order) && order.photoKeys[page - 1];
  const photo = key && (await findChange(db, 'media', key))?.record;
  if (!photo || pageFault(photo, order.familyId)) throw notFound();
  return photo;
}
