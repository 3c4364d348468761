import { field } from '../input/index.js';
import { LOCALES } from './credentials.js';

/** What a person may change about their own account. A field that is left out stays as it is. */
export const profileInput = field
  .object({ locale: field.oneOf(LOCALES), reminderMail: field.boolean })
  .partial();
