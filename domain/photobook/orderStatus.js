import { owner } from '../records/permissions.js';

/** An order's way once the print partner has it. Before that it is a 'draft'. */
export const ORDER_STEPS = ['submitted', 'paid', 'printing', 'shipped'];

export const awaitsPayment = ({ status }) => ['draft', 'submitted'].includes(status);
export const hasOrderEnded = ({ status }) => ['shipped', 'cancelled'].includes(status);
export const hasOrderReached = ({ status }, step) =>
  ORDER_STEPS.indexOf(status) >= ORDER_STEPS.indexOf(step);

/** Reports can come twice or out of turn, so an order only ever moves forward. */
export const movesOrderOn = (order, reported) =>
  !hasOrderEnded(order) && (reported === 'cancelled' || !hasOrderReached(order, reported));

export const isOrderer = ({ userId }, order) => order.userId === userId;

/** Nobody has been given a draft's checkout, so nobody can have paid for it. */
export const mayDeleteOrder = (actor, order) =>
  order.status === 'draft' && (isOrderer(actor, order) || owner(actor));
