import { field } from '../input/index.js';
import { photoList } from '../photos/media.js';
import { defineRecord } from '../records/defineRecord.js';
import { OWN_RECORD } from '../records/permissions.js';
import { dateIn } from '../time/index.js';
import { settleClinicId } from './clinic.js';

export const SYMPTOMS = [
  'fever',
  'cough',
  'runnyNose',
  'vomiting',
  'diarrhoea',
  'rash',
  'wheeze',
  'poorFeeding',
  'irritable',
  'constipation',
  'earache',
  'eyeDischarge',
  'seizure',
  'injury',
  'checkUp',
];

export const VISIT_LIMITS = { text: { max: 2000 }, photoKeys: { max: 10 } };

const text = field.optional(field.prose(VISIT_LIMITS.text.max));

export const visitInput = field.object({
  date: field.date,
  time: field.optional(field.timeOfDay),
  symptomCodes: field
    .listOf(field.oneOf(SYMPTOMS), SYMPTOMS.length)
    .nullish()
    .transform((codes) => SYMPTOMS.filter((code) => codes?.includes(code))),
  symptoms: text.transform((words) => words ?? ''),
  sinceOn: field.optional(field.date),
  clinicId: field.optional(field.id),
  diagnosis: text,
  prescription: text,
  note: text,
  photoKeys: photoList(VISIT_LIMITS.photoKeys.max),
  followUpOn: field.optional(field.date),
});

export const visitFaults = ({ date, symptomCodes, symptoms, sinceOn, followUpOn }, today) => ({
  date: date > today && 'inFuture',
  symptoms: !symptoms && symptomCodes.length === 0 && 'noSymptoms',
  sinceOn: sinceOn > date && 'afterVisit',
  followUpOn: followUpOn <= date && 'notAfterVisit',
});

export const visit = defineRecord({
  type: 'visit',
  collection: 'visits',
  parent: 'child',
  input: visitInput,
  may: OWN_RECORD,
  photos: { photoKeys: 'health' },
  faults: (record, { now, family }) => visitFaults(record, dateIn(now, family.timeZone)),
  settle: settleClinicId,
  placeOf: ({ date }) => ({ from: date }),
});
