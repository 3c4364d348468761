import { field } from '../input/index.js';

export const SUPPORT_TOPICS = ['question', 'request', 'problem'];
export const SUPPORT_LIMITS = { max: 3000 };

export const supportInput = field.object({
  topic: field.oneOf(SUPPORT_TOPICS).default('question'),
  message: field.prose(SUPPORT_LIMITS.max).regex(/\S/, 'required'),
  appVersion: field.optional(field.line(40)),
});
