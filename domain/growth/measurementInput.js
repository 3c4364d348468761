import { field, readNumber } from '../input/index.js';

// A very early baby can weigh well under 500 g.
export const MEASUREMENT_LIMITS = {
  weightKg: { min: 0.2, max: 100, places: 3 },
  heightCm: { min: 15, max: 200, places: 1 },
  headCm: { min: 10, max: 70, places: 1 },
};

export const MEASURES = Object.keys(MEASUREMENT_LIMITS);

/** The names of the figures that a record holds. */
export const measuresIn = (record) => MEASURES.filter((name) => record[name]);

const measure = (name) => field.optional(field.decimal(MEASUREMENT_LIMITS[name]));

export const measurementInput = field.object({
  date: field.date,
  weightKg: measure('weightKg'),
  heightCm: measure('heightCm'),
  headCm: measure('headCm'),
});

const GRAMS = ['g', 'グラム'];
const KILOGRAMS = ['kg', 'キロ', 'キログラム'];
const CENTIMETRES = ['cm', 'センチ'];

/** A weight is in grams if it says so, or if it has no unit and is too great for kilograms. */
export function isInGrams(text) {
  const bare = readNumber(text);
  return Number.isNaN(bare) ? readNumber(text, GRAMS) >= 0 : bare > MEASUREMENT_LIMITS.weightKg.max;
}

export const typedWeight = field.string
  .transform((text) => (isInGrams(text) ? String(readNumber(text, GRAMS) / 1000) : text))
  .pipe(field.typedNumber(measure('weightKg'), KILOGRAMS));

export const measurementForm = measurementInput.extend({
  weightKg: typedWeight,
  heightCm: field.typedNumber(measure('heightCm'), CENTIMETRES),
  headCm: field.typedNumber(measure('headCm'), CENTIMETRES),
});

/** A record's values as a form holds them: those that are `typed` become text. */
export const asTyped = (values, typed) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typed.includes(name) ? String(value ?? '') : value,
    ]),
  );
