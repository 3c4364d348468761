import { LOCALES, emailAddress } from '../accounts/index.js';
import { field } from '../input/index.js';
import { defineServerRecord } from '../records/defineRecord.js';
import { DAY_MS, toInstant } from '../time/index.js';

export const SHARE_LIMITS = { recipients: 5, days: 30, mailsPerDay: 50 };

const distinct = (addresses) => [...new Set(addresses)];

export const shareInput = field.object({
  recipients: field
    .listOf(emailAddress, SHARE_LIMITS.recipients)
    .min(1, 'required')
    .transform(distinct),
  locale: field.optional(field.oneOf(LOCALES)),
});

/** A field for each address. Any may stay empty, but not all. */
export const shareFormInput = field.object({
  addresses: field
    .listOf(field.optional(emailAddress), SHARE_LIMITS.recipients)
    .refine((addresses) => addresses.some(Boolean), { error: 'required', path: [0] }),
});

/** What the whole family may know of a mailed link. Its addresses and token stay on the server. */
export const share = defineServerRecord({
  type: 'share',
  collection: 'shares',
  parent: 'entry',
  keys: ['authorId', 'status', 'sentCount', 'failedCount', 'sentAt', 'expiresAt'],
  placeOf: ({ sentAt }) => ({ from: sentAt }),
});

export const newShare = ({ id, entry, userId, now }) => ({
  id,
  familyId: entry.familyId,
  childId: entry.childId,
  entryId: entry.id,
  authorId: userId,
  status: 'sending',
  sentCount: 0,
  failedCount: 0,
  sentAt: now,
  expiresAt: toInstant(Date.parse(now) + SHARE_LIMITS.days * DAY_MS),
});

/** Whether its link opens the entry at the instant `now`. */
export const isShareOpen = ({ status, expiresAt }, now) => status !== 'failed' && expiresAt > now;

export const mayRevoke = ({ userId, family }, { authorId }, entry) =>
  [authorId, entry.authorId, family.ownerId].includes(userId);
