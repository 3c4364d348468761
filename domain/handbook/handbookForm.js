import { MEASURES, asTyped, measurementForm } from '../growth/measurementInput.js';
import { field } from '../input/index.js';
import { handbookInput } from './handbookInput.js';
import { currentPageOf } from './pages.js';

const { gestationWeeks, gestationDays } = handbookInput.shape;

const FORM_FIELDS = {
  ...handbookInput.shape,
  ...measurementForm.shape,
  gestationWeeks: field.typedNumber(gestationWeeks, ['週', 'w', 'weeks']),
  gestationDays: field.typedNumber(gestationDays, ['日', 'd', 'day', 'days']),
};

export const handbookForm = (item) =>
  field.object(Object.fromEntries(item.fields.map((name) => [name, FORM_FIELDS[name]])));

export const asHandbookForm = (values) =>
  asTyped(values, ['note', 'place', 'gestationWeeks', 'gestationDays', ...MEASURES]);

/** The date that an empty item offers. An earlier page is being copied from paper, so not today. */
export function suggestedDateOf(item, child, today) {
  if (item.kind === 'birth') return child.birthDate;
  return !child.birthDate || currentPageOf(child, today).id === item.stage ? today : null;
}

const PALEST_HEALTHY_STOOL = 4;

/** Why an answer should go to a doctor, as `{ code, isUrgent }`, or null. */
export function adviceOn(item, { answer, stoolColour }) {
  if (stoolColour && stoolColour < PALEST_HEALTHY_STOOL)
    return { code: 'paleStool', isUrgent: true };
  if (item.kind !== 'concern' || !answer) return null;
  return { code: item.urgentAdvice ?? 'mention', isUrgent: Boolean(item.urgentAdvice) };
}
