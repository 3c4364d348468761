import { field } from '../input/index.js';

export const toothForm = field.object({
  eruptedOn: field.optional(field.date),
  replacedOn: field.optional(field.date),
});

export const toothInput = toothForm.extend({ position: field.wholeNumber({ min: 1, max: 20 }) });
