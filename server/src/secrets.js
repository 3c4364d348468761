import { hash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL. */
export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are stored hashed, so that a copy of the database opens nothing. */
export const hashOf = (secret) => hash('sha256', secret, 'buffer');
