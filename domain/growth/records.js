import { defineRecord } from '../records/defineRecord.js';
import { OWN_RECORD } from '../records/permissions.js';
import { dateIn } from '../time/index.js';
import { measurementInput, measuresIn } from './measurementInput.js';

export const measurement = defineRecord({
  type: 'measurement',
  collection: 'measurements',
  parent: 'child',
  input: measurementInput,
  may: OWN_RECORD,
  faults: (record, { now, family }) => ({
    date: record.date > dateIn(now, family.timeZone) && 'inFuture',
    weightKg: measuresIn(record).length === 0 && 'nothingMeasured',
  }),
  placeOf: ({ date }) => ({ from: date }),
});
