import { measuresIn } from '../growth/measurementInput.js';
import { defineRecord } from '../records/defineRecord.js';
import { SHARED_RECORD } from '../records/permissions.js';
import { dateIn } from '../time/index.js';
import { handbookInput } from './handbookInput.js';

export const handbookRecord = defineRecord({
  type: 'handbookRecord',
  collection: 'handbook-records',
  parent: 'child',
  input: handbookInput,
  slot: ['itemId'],
  may: SHARED_RECORD,
  faults: (record, { now, family }) => ({
    achievedOn: record.achievedOn
      ? record.achievedOn > dateIn(now, family.timeZone) && 'inFuture'
      : measuresIn(record).length > 0 && 'undatedFigures',
  }),
  placeOf: ({ achievedOn }) => ({ from: achievedOn }),
});
