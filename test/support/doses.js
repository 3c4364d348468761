import { recordsOf } from './people.js';

export const TWO_MONTH_VISIT = ['dptIpvHib', 'pcv', 'hepB', 'rota1'];

export const doseFields = (child, fields) => ({
  childId: child.id,
  vaccineCode: 'pcv',
  doseNo: 1,
  ...fields,
});

export const postDose = async (person, child, fields) =>
  (await person.post('/doses', doseFields(child, fields))).record;

/** The server's rows for a child, as `{ 'pcv 1': record }`. */
export const dosesOf = async (person, child) =>
  Object.fromEntries(
    (await recordsOf(person, child, 'dose')).map((dose) => [
      `${dose.vaccineCode} ${dose.doseNo}`,
      dose,
    ]),
  );
