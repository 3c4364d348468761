import { measurementInput } from '../growth/measurementInput.js';
import { field } from '../input/index.js';

export const HANDBOOK_LIMITS = {
  note: { max: 2000 },
  place: { max: 100 },
  gestationWeeks: { min: 20, max: 45 },
  gestationDays: { min: 0, max: 6 },
};

export const CHECK_RESULTS = ['clear', 'watch', 'furtherTests'];
export const STOOL_COLOURS = [1, 2, 3, 4, 5, 6, 7];

export const handbookInput = field.object({
  itemId: field.line(64).regex(/^[\w.:-]*$/, 'invalid'),
  achievedOn: field.optional(field.date),
  note: field.optional(field.prose(HANDBOOK_LIMITS.note.max)),
  notifiedAt: field.optional(field.instant),
  answer: field.optional(field.boolean),
  result: field.optional(field.oneOf(CHECK_RESULTS)),
  stoolColour: field.optional(field.wholeNumber({ min: 1, max: STOOL_COLOURS.length })),
  birthTime: field.optional(field.timeOfDay),
  gestationWeeks: field.optional(field.wholeNumber(HANDBOOK_LIMITS.gestationWeeks)),
  gestationDays: field.optional(field.wholeNumber(HANDBOOK_LIMITS.gestationDays)),
  place: field.optional(field.line(HANDBOOK_LIMITS.place.max)),
  ...measurementInput.omit({ date: true }).shape,
});
