import { NAME_LIMITS } from '../accounts/index.js';
import { field, toHalfWidth } from '../input/index.js';

export const DOSE_NO_LIMITS = { min: 1, max: 20 };
export const LOT_LIMITS = { max: 40 };

export const doseInput = field.object({
  vaccineCode: field.line(64).regex(/^[\w:-]*$/, 'invalid'),
  doseNo: field.wholeNumber(DOSE_NO_LIMITS),
  season: field.optional(field.wholeNumber({ min: 1969, max: 2199 })),
  custom: field.boolean.default(false),
  name: field.optional(field.line(NAME_LIMITS.max)),
  plannedOn: field.optional(field.date),
  plannedTime: field.optional(field.timeOfDay),
  clinicId: field.optional(field.id),
  doneOn: field.optional(field.date),
  lot: field.optional(field.string.overwrite(toHalfWidth).pipe(field.line(LOT_LIMITS.max))),
  skipped: field.boolean.default(false),
});
