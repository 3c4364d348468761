export { COMMENT_LIMITS, commentFormInput } from './comment.js';
export { ENTRY_LIMITS, entryFormInput } from './entry.js';
export * from './indexDiary.js';
export {
  SHARE_LIMITS,
  isShareOpen,
  mayRevoke,
  newShare,
  shareFormInput,
  shareInput,
} from './share.js';
