import { defineRecord } from '../records/defineRecord.js';
import { SHARED_RECORD } from '../records/permissions.js';
import { dateIn } from '../time/index.js';
import { settleClinicId } from '../visits/clinic.js';
import { vaccineOf } from './catalogue.js';
import { doseInput } from './doseInput.js';

function faults({ vaccineCode, season, custom, doneOn }, { now, family }) {
  const vaccine = vaccineOf(vaccineCode);
  return {
    vaccineCode: !vaccine && !custom && 'invalid',
    custom: vaccine && custom && 'notApplicable',
    season: season !== null && !vaccine?.yearly && 'notApplicable',
    doneOn: doneOn > dateIn(now, family.timeZone) && 'inFuture',
  };
}

export const dose = defineRecord({
  type: 'dose',
  collection: 'doses',
  parent: 'child',
  input: doseInput,
  slot: ['vaccineCode', 'doseNo', 'season'],
  may: SHARED_RECORD,
  derive: (record) => ({ ...record, custom: record.custom || record.name !== null }),
  faults,
  settle: settleClinicId,
  placeOf: ({ doneOn, plannedOn }) => ({ from: doneOn ?? plannedOn }),
});
