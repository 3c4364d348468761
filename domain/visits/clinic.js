import { field, refuseFaults, toHalfWidth } from '../input/index.js';
import { defineRecord } from '../records/defineRecord.js';
import { SHARED_RECORD } from '../records/permissions.js';
import { phoneNumber } from './phone.js';

export const CLINIC_LIMITS = { name: { max: 100 }, phone: { max: 30 }, hoursText: { max: 1000 } };
export const BLANK_CLINIC = { name: '', phone: '', hoursText: '', insuranceCardKey: null };

// Each has a `clinicId`, and settles with `settleClinicId`.
const TYPES_WITH_CLINIC = ['visit', 'dose'];

export const clinicInput = field.object({
  name: field.line(CLINIC_LIMITS.name.max),
  phone: field.optional(phoneNumber(CLINIC_LIMITS.phone.max)),
  hoursText: field.optional(field.prose(CLINIC_LIMITS.hoursText.max)),
  insuranceCardKey: field.optional(field.id),
});

/** The fields of a form that picks one of the family's clinics, or names a new one. */
export const clinicChoice = {
  clinicId: field.optional(field.id),
  newClinicName: field.optional(clinicInput.shape.name),
};

const plain = (name) => toHalfWidth(name).replace(/\s/g, '').toLowerCase();

export const clinicNamed = (clinics, typed) =>
  clinics.find(({ name }) => plain(name) === plain(typed));

/** A record's clinic must be its own family's. One that was deleted meanwhile becomes none. */
export async function settleClinicId({ before, after }, { read }) {
  if (!after?.clinicId || after.clinicId === before?.clinicId) return { record: after };
  const named = await read.find('clinic', after.clinicId);
  if (named?.deleted) return { record: { ...after, clinicId: null } };
  refuseFaults({ clinicId: named?.record.familyId !== after.familyId && 'unknownClinic' });
  return { record: after };
}

async function unlinkOnDeletion({ before, after }, { read }) {
  if (after) return { record: after };
  const affected = [];
  for (const type of TYPES_WITH_CLINIC) {
    const records = await read.having(type, 'clinicId', before.id);
    affected.push(...records.map((record) => ({ type, record: { ...record, clinicId: null } })));
  }
  return { record: null, affected };
}

export const clinic = defineRecord({
  type: 'clinic',
  collection: 'clinics',
  parent: 'family',
  input: clinicInput,
  may: SHARED_RECORD,
  photos: { insuranceCardKey: 'health' },
  keepsPhotos: true,
  settle: unlinkOnDeletion,
});
