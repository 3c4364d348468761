// Japanese parents and clinics give a baby's weight in grams.
const GRAMS_BELOW_KG = { ja: 10, en: 0 };

/** A figure with its unit, such as "5.8 kg". */
export function measureText(name, value, language) {
  const withUnit = (figure, unit) => `${figure}${language === 'ja' ? '' : '\u00A0'}${unit}`;
  if (name !== 'weightKg') return withUnit(value, 'cm');
  return value < GRAMS_BELOW_KG[language]
    ? withUnit(Math.round(value * 1000), 'g')
    : withUnit(value, 'kg');
}
