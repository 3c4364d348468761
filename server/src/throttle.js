import { Refusal } from '@hibinoki/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashOf } from './secrets.js';

const WINDOW_SECONDS = 15 * 60;
const FAILURES_PER_SUBJECT = 10;
// Generous, because a mobile carrier puts many phones behind one address.
const FAILURES_PER_ADDRESS = 200;

/** At most `points` uses for each key in `seconds`, counted in PostgreSQL for all processes. */
export function createAllowance(db, { name, points, seconds, code = 'tooManyTries' }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'throttles',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration: seconds,
  });
  const stored = (key) => hashOf(key).toString('base64url');
  return {
    spend: (key, amount = 1) =>
      limiter.consume(stored(key), amount).catch((reason) => {
        if (!(reason instanceof RateLimiterRes)) throw reason;
        const retryAfterSeconds = Math.max(1, Math.ceil(reason.msBeforeNext / 1000));
        throw Object.assign(new Refusal(429, code), { retryAfterSeconds });
      }),
    refund: (key, amount = 1) => limiter.reward(stored(key), amount),
  };
}

export const createDailyAllowance = (db, limits) =>
  createAllowance(db, { seconds: 24 * 60 * 60, code: 'tooManyToday', ...limits });

/** Limits guessing. A try is counted before it runs, so that parallel guesses gain nothing. */
export function createGuessLimit(db, name) {
  const allowance = (scope, points) =>
    createAllowance(db, { name: `${name}-${scope}`, points, seconds: WINDOW_SECONDS });
  const bySubject = allowance('subject', FAILURES_PER_SUBJECT);
  const byAddress = allowance('address', FAILURES_PER_ADDRESS);

  return async ({ subject, ip = '' }, attempt) => {
    await bySubject.spend(subject);
    await byAddress.spend(ip);
    const result = await attempt();
    await Promise.all([bySubject.refund(subject), byAddress.refund(ip)]);
    return result;
  };
}
