import { field, toHalfWidth } from '../input/index.js';
import { Refusal } from '../refusal.js';
import { DAY_MS, toInstant } from '../time/index.js';
import { relation } from './family.js';

// No 0, O, 1, I or L: a code is often read aloud or copied by eye.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;
const VALID_DAYS = 7;

/** `randomInt(n)` must be cryptographically strong. */
export const newInvite = (now, randomInt) => ({
  code: Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
  expiresAt: toInstant(Date.parse(now) + VALID_DAYS * DAY_MS),
});

export const groupInviteCode = (code) => `${code.slice(0, 5)} ${code.slice(5)}`;

export const joinInput = field.object({
  code: field.string
    .overwrite((text) => toHalfWidth(text).replace(/[\s-]/g, '').toUpperCase())
    .min(1, 'required')
    .regex(new RegExp(`^[0-9A-Z]{${CODE_LENGTH}}$`), 'badInviteCode'),
  relation,
});

export const unknownInvite = () => new Refusal(404, 'unknownInvite', { code: 'unknownInvite' });
