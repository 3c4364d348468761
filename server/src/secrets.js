import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

/** 256 random bits, safe in a URL. */
export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are stored hashed, so that a copy of the database opens nothing. */
export const hashOf = (secret) => hash('sha256', secret, 'buffer');

export const signatureOf = (content, secret) =>
  createHmac('sha256', secret).update(content).digest('hex');

/** Takes as long for a near miss as for a wild guess. */
export const isSameSecret = (given, expected) => timingSafeEqual(hashOf(given), hashOf(expected));
