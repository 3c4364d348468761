// The building blocks of every input, for forms and server alike. Each message is an error code.
import { z } from 'zod';
import { lengthOf, readNumber } from './typing.js';

const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');
const codes = { error: ({ input }) => (isBlank(input) ? 'required' : 'invalid') };

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (text) => !/[\0\uD800-\uDFFF]/u.test(text);
const isPlausibleYear = (text) => text >= '1970' && text < '2200';

const limited = (schema, max) =>
  schema.refine(isStorable, 'badCharacters').refine((text) => lengthOf(text) <= max, 'tooLong');

export const string = z.string(codes);
export const boolean = z.boolean(codes);
export const id = z.guid(codes).toLowerCase();
export const oneOf = (values) => z.enum(values, codes);
export const object = (shape) => z.object(shape, codes);
export const listOf = (item, max) => z.array(item, codes).max(max, 'tooMany');

export const date = z.iso.date({ ...codes, abort: true }).refine(isPlausibleYear, 'invalid');
export const timeOfDay = z.iso.time({ ...codes, precision: -1 });
export const instant = z.iso
  .datetime({ ...codes, offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine(isPlausibleYear, 'invalid');

/** A name or label: one trimmed line that is not empty. */
export const line = (max) =>
  limited(
    string.overwrite((text) => text.replace(/[\t\r\n]+/g, ' ').trim()).min(1, 'required'),
    max,
  );

/** Free text, kept as written: a Japanese paragraph opens with a space. */
export const prose = (max) =>
  limited(
    string.overwrite((text) => text.replace(/\r\n?/g, '\n')),
    max,
  );

const between = ({ min, max }) => z.number(codes).min(min, 'outOfRange').max(max, 'outOfRange');

export const wholeNumber = (limits) => between(limits).refine(Number.isInteger, 'wholeNumber');

export const decimal = ({ places, ...limits }) =>
  between(limits).transform((value) => Math.round(value * 10 ** places) / 10 ** places);

/** Missing, null and blank all become null. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);

/** The form's side of a number field: the same rule, applied to typed text. */
export const typedNumber = (schema, units) =>
  string
    .transform((text) => readNumber(text, units))
    .refine((value) => !Number.isNaN(value), 'notANumber')
    .pipe(schema);
