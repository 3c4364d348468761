import { isDeepStrictEqual } from 'node:util';
import {
  awaitsPayment,
  forbidden,
  gone,
  idTaken,
  isOrderer,
  pageFault,
  refuseFaults,
} from '@hibinoki/domain';
import { enterFamily } from '../records/ledger.js';
import { findChange, selectRecords } from '../records/tables.js';
import { advanceOrder } from './orders.js';

// A photo outlives its entry for a while, but one that the family has deleted is not printed.
const STILL_IN_DIARY = `id = ANY ($2) AND id IN (
  SELECT unnest(photo_keys) FROM entries WHERE family_id = $1 AND photo_keys && $2)`;

async function checkPages(tx, { familyId, photoKeys }) {
  const photos = await selectRecords(tx, 'media', STILL_IN_DIARY, [familyId, photoKeys]);
  for (const key of photoKeys) {
    const photo = photos.find(({ id }) => id === key);
    refuseFaults({ photoKeys: pageFault(photo, familyId) });
  }
}

/** Gives the order that has the book's id, storing it as a draft the first time. */
async function beginOrder(tx, caller, book) {
  const ledger = await enterFamily(tx, caller, { type: 'family', id: book.familyId });
  const draft = { ...book, userId: caller.userId, status: 'draft', createdAt: caller.now };
  const { record: order } =
    (await ledger.read.find('order', book.id)) ?? (await ledger.save('order', draft));
  if (!order) throw gone();
  if (!isOrderer(caller, order)) throw forbidden();
  if (!isDeepStrictEqual(order, { ...order, ...book })) throw idTaken();
  if (order.status === 'draft') await checkPages(tx, order);
  return order;
}

/** The partner is asked outside any transaction, so that a slow one holds up nobody's writes. */
async function submitOrder({ db, printPartner, now }, order) {
  const { partnerOrderId, checkoutUrl } = await printPartner.submit(order);
  await db.transaction(async (tx) => {
    await advanceOrder(tx, now(), { reference: order.id, partnerOrderId, status: 'submitted' });
    await tx.all('UPDATE orders SET checkout_url = $2 WHERE id = $1', [order.id, checkoutUrl]);
  });
}

/** Orders `{ id, familyId, photoKeys }` once. A repeat carries on from where the last try ended. */
export async function placeOrder(context, caller, book) {
  const { db } = context;
  const begun = await db.transaction((tx) => beginOrder(tx, caller, book));
  if (begun.status === 'draft') await submitOrder(context, begun);

  const checkout = await db.one('SELECT checkout_url AS url FROM orders WHERE id = $1', [book.id]);
  const change = await findChange(db, 'order', book.id);
  if (!change?.record) throw gone();
  const checkoutUrl = awaitsPayment(change.record) ? checkout.url : null;
  return { order: change.record, checkoutUrl, changes: [change] };
}
