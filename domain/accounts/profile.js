import { field } from '../input/index.js';
import { signUpInput } from './credentials.js';

/** What a person may change about their own account. A field that is left out stays as it is. */
export const profileInput = signUpInput
  .pick({ displayName: true, locale: true })
  .extend({ reminderMail: field.boolean })
  .partial();

export const pushTokenInput = field.object({ pushToken: field.line(4096) });
