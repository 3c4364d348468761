export const MEASURE_UNITS = { weightKg: 'kg', heightCm: 'cm', headCm: 'cm' };

export const inGrams = (kilograms) => Math.round(kilograms * 1000);

// Japanese parents and clinics give a baby's weight in grams.
const GRAMS_BELOW_KG = 10;

/** A figure with its unit, such as "5.8 kg". */
export function measureText(name, value, language) {
  const unit = MEASURE_UNITS[name];
  if (language === 'en') return `${value}\u00A0${unit}`;
  return unit === 'kg' && value < GRAMS_BELOW_KG ? `${inGrams(value)}g` : value + unit;
}
