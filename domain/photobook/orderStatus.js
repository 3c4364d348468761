import { isOwner } from '../records/permissions.js';

// An order is a 'draft' until the print partner has confirmed it.
const STEPS = ['draft', 'submitted', 'paid', 'printing', 'shipped'];

export const awaitsPayment = ({ status }) => ['draft', 'submitted'].includes(status);
export const hasOrderEnded = ({ status }) => ['shipped', 'cancelled'].includes(status);

/** Reports can come twice or out of turn, so an order only ever moves forward. */
export const movesOrderOn = (order, reported) =>
  !hasOrderEnded(order) &&
  (reported === 'cancelled' || STEPS.indexOf(reported) > STEPS.indexOf(order.status));

export const isOrderer = ({ userId }, order) => order.userId === userId;

/** Nobody has been given a draft's checkout, so nobody can have paid for it. */
export const mayDeleteOrder = (actor, order) =>
  order.status === 'draft' && (isOrderer(actor, order) || isOwner(actor));
