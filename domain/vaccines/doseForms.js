// What each form holds, and the fields that it posts to each dose's slot.
import { NAME_LIMITS } from '../accounts/index.js';
import { field, refuseFaults } from '../input/index.js';
import { changedFields } from '../records/history.js';
import { clinicChoice } from '../visits/clinic.js';
import { productsFor } from './choices.js';
import { doseInput } from './doseInput.js';

const { doseNo, lot, plannedTime, vaccineCode } = doseInput.shape;
const ticked = field.string.array().min(1, 'noneTicked');
const byDoseKey = (value) => field.object({}).catchall(value);

export const appointmentInput = field.object({
  plannedOn: field.date,
  plannedTime,
  ...clinicChoice,
  ticked,
});

export const givenDosesInput = field.object({
  doneOn: field.date,
  ticked,
  lots: byDoseKey(lot),
  products: byDoseKey(field.optional(vaccineCode)),
});

export const givenDoseInput = field.object({ doneOn: field.date, lot, vaccineCode });

export const customVaccineInput = field.object({
  name: field.line(NAME_LIMITS.max),
  doseNo: field.typedNumber(doseNo, ['回', '回目']),
  dateName: field.oneOf(['plannedOn', 'doneOn']),
  plannedOn: field.optional(field.date),
  doneOn: field.optional(field.date),
});

export const UNPLANNED = { plannedOn: null, plannedTime: null, clinicId: null };
export const NOT_GIVEN = { doneOn: null, lot: null };
const EMPTY = { ...UNPLANNED, ...NOT_GIVEN, skipped: false };

const pick = (source, names) =>
  Object.fromEntries(names.flatMap((name) => (source[name] == null ? [] : [[name, source[name]]])));

const slotOf = (dose) => pick(dose, ['childId', 'vaccineCode', 'doseNo', 'season', 'name']);

/**
 * The posts that give a dose the `wanted` fields. Each holds only what differs from the record as
 * it was seen, so a partner's work stands. For the same reason a row is emptied, never deleted.
 */
export function dosePosts(dose, { vaccineCode: product, ...wanted }) {
  const { record } = dose;
  if (product && product !== (record ?? dose).vaccineCode) {
    // Another product is another slot, so what was recorded moves across.
    const carried = { ...pick(record ?? {}, Object.keys(EMPTY)), ...wanted };
    const moved = dosePosts({ ...slotOf(dose), vaccineCode: product }, carried);
    return [...moved, ...dosePosts(dose, EMPTY)];
  }
  const changed = changedFields(record ?? EMPTY, wanted);
  if (Object.keys(changed).length === 0) return [];
  return [{ ...slotOf(record ?? dose), ...changed, baseVersion: record?.version ?? 0 }];
}

export const tickedAmong = (doses, keys) => doses.filter(({ key }) => keys.includes(key));

export const appointmentPosts = (doses, { ticked: keys, ...plan }) =>
  tickedAmong(doses, keys).flatMap((dose) => dosePosts(dose, { ...plan, skipped: false }));

export function givenDosesPosts(doses, form, { child, records }) {
  const given = tickedAmong(doses, form.ticked).map((dose) => {
    const possible = productsFor(child, records, dose);
    return { dose, product: possible.length === 1 ? possible[0] : form.products[dose.key] };
  });
  const unanswered = given.map(({ dose, product }) => [dose.key, !product && 'whichProduct']);
  refuseFaults({ ticked: given.length === 0 && 'noneTicked' });
  refuseFaults(Object.fromEntries(unanswered), 'products.');

  return given.flatMap(({ dose, product }) =>
    dosePosts(dose, {
      vaccineCode: product,
      doneOn: form.doneOn,
      lot: form.lots[dose.key] ?? null,
      skipped: false,
    }),
  );
}

export function customVaccinePosts(slot, { dateName, ...form }) {
  refuseFaults({ [dateName]: !form[dateName] && 'required' });
  return dosePosts({ ...form, ...slot }, { [dateName]: form[dateName] });
}
