import { DAY_MS, signedOut, toInstant } from '@hibinoki/domain';
import { hashOf, newToken } from '../secrets.js';

const LIFETIME_DAYS = 180;

const daysAfter = (instant, days) => toInstant(Date.parse(instant) + days * DAY_MS);

/** Selects the sign-in whose token hash is $1, if it is still valid at $2. */
export const SIGN_IN = `
  SELECT user_id AS "userId", expires_at AS "expiresAt"
  FROM sign_ins WHERE token_hash = $1 AND expires_at > $2`;

export async function startSignIn(db, userId, now) {
  const token = newToken();
  await db.all(
    `WITH expired AS (DELETE FROM sign_ins WHERE user_id = $2 AND expires_at <= $3)
     INSERT INTO sign_ins (token_hash, user_id, expires_at) VALUES ($1, $2, $4)`,
    [hashOf(token), userId, now, daysAfter(now, LIFETIME_DAYS)],
  );
  return token;
}

export const endSignIn = (db, tokenHash) =>
  db.all('DELETE FROM sign_ins WHERE token_hash = $1', [tokenHash]);

/** Takes the token from any earlier sign-in of that phone, which may have signed out offline. */
export const keepPushToken = (db, tokenHash, pushToken) =>
  db.all(
    `UPDATE sign_ins SET push_token = CASE WHEN token_hash = $1 THEN $2 END
     WHERE token_hash = $1 OR push_token = $2`,
    [tokenHash, pushToken],
  );

export function tokenHashOf(request) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw signedOut();
  return hashOf(token);
}

/** Refuses when SIGN_IN found no row. Otherwise slides its expiry, at most once a day. */
export async function acceptSignIn(db, signIn, { tokenHash, now }) {
  if (!signIn) throw signedOut();
  if (signIn.expiresAt > daysAfter(now, LIFETIME_DAYS - 1)) return;
  await db.all('UPDATE sign_ins SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    daysAfter(now, LIFETIME_DAYS),
  ]);
}

/** Middleware that sets `request.userId`, or answers 401. */
export const requireSignIn = (context) => async (request, _response, next) => {
  const caller = { tokenHash: tokenHashOf(request), now: context.now() };
  const signIn = await context.db.one(SIGN_IN, [caller.tokenHash, caller.now]);
  await acceptSignIn(context.db, signIn, caller);
  request.userId = signIn.userId;
  next();
};
