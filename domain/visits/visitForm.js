import { field, refuseFaults } from '../input/index.js';
import { clinicChoice } from './clinic.js';
import { visitFaults, visitInput } from './visit.js';

export const visitFormInput = visitInput.extend({ childId: field.id, ...clinicChoice });

export const BLANK_VISIT = {
  childId: null,
  date: null,
  time: null,
  symptomCodes: [],
  symptoms: '',
  sinceOn: null,
  clinicId: null,
  newClinicName: '',
  diagnosis: '',
  prescription: '',
  note: '',
  photoKeys: [],
  followUpOn: null,
};

/** What carries over to a follow-up. What was prescribed, noted or photographed that day does not. */
export function carriedOver({
  childId,
  date,
  sinceOn,
  symptomCodes,
  symptoms,
  clinicId,
  diagnosis,
}) {
  return { childId, sinceOn: sinceOn ?? date, symptomCodes, symptoms, clinicId, diagnosis };
}

/** Refuses a form as its write would be refused, but before a new clinic is made for it. */
export function checkedVisit(form, today) {
  refuseFaults(visitFaults(form, today));
  return form;
}
