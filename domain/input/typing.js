/** Counts code points, as PostgreSQL does, so that 𠮷 is one character everywhere. */
export const lengthOf = (text) => [...text].length;

/** Folds what a Japanese keyboard types into ASCII. NFKC alone leaves the dashes and 。 */
export const toHalfWidth = (text) =>
  text
    .normalize('NFKC')
    .replace(/[ー−‐-―]/g, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .trim();

const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+$/;

/**
 * Reads a number as people type it, with or without its unit: null when empty, NaN when it is no
 * number. Another unit ("4oz" in a field of ml) is no number, rather than a wrong one.
 */
export function readNumber(text, units = []) {
  const typed = toHalfWidth(text)
    .replace(/\s+(?=\D)/g, '')
    .toLowerCase();
  if (typed === '') return null;
  const [, digits, unit] = typed.match(/^(-?[\d.,]*)([^]*)$/);
  if (digits === '' || (unit !== '' && !units.includes(unit))) return NaN;
  return Number(digits.replace(/,/g, GROUPED_THOUSANDS.test(digits) ? '' : '.'));
}
