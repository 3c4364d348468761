import { defineRecord } from '../records/defineRecord.js';
import { SHARED_RECORD } from '../records/permissions.js';
import { dateIn } from '../time/index.js';
import { toothInput } from './toothInput.js';

function faults({ eruptedOn, replacedOn }, { now, family }) {
  const today = dateIn(now, family.timeZone);
  const outOfOrder = eruptedOn ? replacedOn < eruptedOn && 'beforeEruption' : 'notErupted';
  return {
    eruptedOn: eruptedOn > today && 'inFuture',
    replacedOn: replacedOn && (replacedOn > today ? 'inFuture' : outOfOrder),
  };
}

export const tooth = defineRecord({
  type: 'tooth',
  collection: 'teeth',
  parent: 'child',
  input: toothInput,
  slot: ['position'],
  may: SHARED_RECORD,
  faults,
  placeOf: ({ eruptedOn, replacedOn }) => ({ from: eruptedOn, to: replacedOn }),
});
