import { z } from 'zod';
import { field, lengthOf, toHalfWidth } from '../input/index.js';
import { Refusal, invalid } from '../refusal.js';
import { mailCodeInput } from './mailCode.js';

export const LOCALES = ['ja', 'en'];
export const NAME_LIMITS = { max: 50 };
export const PASSWORD_LIMITS = { min: 8, max: 200 };

export const emailAddress = field.string
  .overwrite((text) => toHalfWidth(text).toLowerCase())
  .min(1, 'required')
  .max(254, { error: 'badEmail', abort: true })
  .regex(z.regexes.html5Email, 'badEmail')
  .regex(/@.+\./, 'badEmail');

// A password is never trimmed or folded.
const password = field.string
  .min(1, 'required')
  .refine((text) => lengthOf(text) <= PASSWORD_LIMITS.max, 'tooLong');

const newPassword = password.refine((text) => lengthOf(text) >= PASSWORD_LIMITS.min, 'tooShort');

export const signInInput = field.object({ email: emailAddress, password });

export const signUpInput = field.object({
  displayName: field.line(NAME_LIMITS.max),
  email: emailAddress,
  password: newPassword,
  locale: field.oneOf(LOCALES),
});

export const passwordInput = field.object({ password });
export const passwordChangeInput = field.object({ password, newPassword });
export const resetCodeInput = field.object({ email: emailAddress });
export const passwordResetInput = mailCodeInput.extend({ email: emailAddress, newPassword });

export const emailTaken = () => new Refusal(409, 'emailTaken', { email: 'emailTaken' });
export const wrongCredentials = () => new Refusal(401, 'wrongCredentials');

/** For someone who is signed in, and stays so: a fault of the field, never a 401. */
export const wrongPassword = () => invalid({ password: 'wrongPassword' });
