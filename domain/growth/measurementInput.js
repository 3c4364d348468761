import { field } from '../input/index.js';

// A very early baby can weigh well under 500 g.
export const MEASUREMENT_LIMITS = {
  weightKg: { min: 0.2, max: 100, places: 3 },
  heightCm: { min: 15, max: 200, places: 1 },
  headCm: { min: 10, max: 70, places: 1 },
};

const measure = (name) => field.optional(field.decimal(MEASUREMENT_LIMITS[name]));

export const measurementInput = field.object({
  date: field.date,
  weightKg: measure('weightKg'),
  heightCm: measure('heightCm'),
  headCm: measure('headCm'),
});

export const typedWeight = field.typedNumber(measure('weightKg'), ['kg', 'キロ']);
