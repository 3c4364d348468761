import { field } from '../input/index.js';
import { photoList } from '../photos/media.js';
import { defineRecord } from '../records/defineRecord.js';
import { OWN_RECORD } from '../records/permissions.js';

export const ENTRY_LIMITS = { text: { max: 5000 }, photoKeys: { max: 10 } };

const entryInput = field.object({
  date: field.date,
  text: field.optional(field.prose(ENTRY_LIMITS.text.max)).transform((text) => text ?? ''),
  photoKeys: photoList(ENTRY_LIMITS.photoKeys.max),
});

export const entryFormInput = entryInput.extend({ childId: field.id });

export const entry = defineRecord({
  type: 'entry',
  collection: 'entries',
  parent: 'child',
  input: entryInput,
  may: OWN_RECORD,
  photos: { photoKeys: 'diary' },
  isNews: true,
  faults: ({ text, photoKeys }) => ({ text: !text && photoKeys.length === 0 && 'emptyEntry' }),
  placeOf: ({ date }) => ({ from: date }),
});
