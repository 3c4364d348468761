import { field, toHalfWidth } from '../input/index.js';

/** Japan's night and holiday advice line for children, and the ambulance. */
export const HELP_LINES = { advice: '#8000', ambulance: '119' };

export const phoneNumber = (max) =>
  field.string.overwrite(toHalfWidth).pipe(
    field
      .line(max)
      .regex(/^[\d+ -]*$/, 'badPhone')
      .regex(/\d/, 'badPhone'),
  );

/** Null for a number with a #, as iOS dials no link that holds one. */
export const dialLinkOf = (phone) =>
  phone.includes('#') ? null : `tel:${phone.replace(/[ -]/g, '')}`;
