import { field, toHalfWidth } from '../input/index.js';
import { invalid } from '../refusal.js';
import { MINUTE_MS, toInstant } from '../time/index.js';

export const MAIL_CODE = { digits: 6, minutes: 30, tries: 5 };

/** `randomInt(n)` must be cryptographically strong. */
export const newMailCode = (now, randomInt) => ({
  code: String(randomInt(10 ** MAIL_CODE.digits)).padStart(MAIL_CODE.digits, '0'),
  expiresAt: toInstant(Date.parse(now) + MAIL_CODE.minutes * MINUTE_MS),
});

export const mailCodeInput = field.object({
  code: field.string
    .overwrite((text) => toHalfWidth(text).replace(/[\s-]/g, ''))
    .min(1, 'required')
    .regex(new RegExp(`^\\d{${MAIL_CODE.digits}}$`), 'badMailCode'),
});

export const wrongMailCode = () => invalid({ code: 'wrongMailCode' });
