// docs/vaccinations.md explains each field of the two data files.
import data from '../data/vaccines.json' with { type: 'json' };
import texts from '../data/vaccineSheets.json' with { type: 'json' };

export const VACCINE_DATA = data;

/** What holds for every vaccine, each text as `{ ja, en }`. */
export const VACCINE_ADVICE = texts.general;

const byCode = new Map(data.vaccines.map((vaccine) => [vaccine.code, vaccine]));

/** Undefined for a custom vaccine. */
export const vaccineOf = (code) => byCode.get(code);

export const courseCodeOf = (code) => vaccineOf(code)?.countsAs ?? code;

export const vaccineSheetOf = (code) => texts.sheets[code] ?? texts.sheets[courseCodeOf(code)];

/** One vaccine for each course that a child can take. */
export const COURSES = data.vaccines.filter(({ rules, countsAs }) => rules && !countsAs);

/** The codes of all the products that count toward the same course. */
export const productsOf = (code) =>
  [...byCode.keys()].filter((other) => courseCodeOf(other) === courseCodeOf(code));

export const courseKeyOf = ({ vaccineCode, season }) =>
  `${courseCodeOf(vaccineCode)}/${season ?? ''}`;

/** Names one of a child's doses, whichever product it is given with. */
export const doseKeyOf = (dose) => `${courseKeyOf(dose)}/${dose.doseNo}`;

export const isRoutine = ({ vaccineCode }) => vaccineOf(vaccineCode)?.category === 'routine';
