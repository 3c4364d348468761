import { field, parseInput } from '@hibinoki/domain';

const headersInput = field.object({ 'idempotency-key': field.optional(field.id) });

/** Who is writing, when, and under which idempotency key (null without one). */
export const callerOf = ({ userId, headers }, now) => ({
  userId,
  key: parseInput(headersInput, headers)['idempotency-key'],
  now: now(),
});
