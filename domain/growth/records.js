import { defineRecord } from '../records/defineRecord.js';
import { OWN_RECORD } from '../records/permissions.js';
import { dateIn } from '../time/index.js';
import { measurementInput } from './measurementInput.js';

export const measurement = defineRecord({
  type: 'measurement',
  collection: 'measurements',
  parent: 'child',
  input: measurementInput,
  may: OWN_RECORD,
  faults: ({ date, weightKg, heightCm, headCm }, { now, family }) => ({
    date: date > dateIn(now, family.timeZone) && 'inFuture',
    weightKg: !weightKg && !heightCm && !headCm && 'nothingMeasured',
  }),
  placeOf: ({ date }) => ({ from: date }),
});
