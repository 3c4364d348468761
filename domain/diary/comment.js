import { field } from '../input/index.js';
import { defineRecord } from '../records/defineRecord.js';
import { OWN_RECORD } from '../records/permissions.js';

export const COMMENT_LIMITS = { max: 1000 };

const commentInput = field.object({
  text: field.prose(COMMENT_LIMITS.max).regex(/\S/, 'required'),
});

export const commentFormInput = commentInput.extend({ entryId: field.id });

export const comment = defineRecord({
  type: 'comment',
  collection: 'comments',
  parent: 'entry',
  input: commentInput,
  may: OWN_RECORD,
  isNews: true,
});
