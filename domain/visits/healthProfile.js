import { field } from '../input/index.js';
import { defineRecord } from '../records/defineRecord.js';
import { changedFields } from '../records/history.js';
import { SHARED_RECORD } from '../records/permissions.js';

export const HEALTH_NOTE_LIMITS = { max: 500 };
export const BLANK_HEALTH_NOTES = { allergies: '', conditions: '' };
export const BLANK_CARDS = { eligibilityCardKey: null, subsidyCardKey: null };

const note = field.optional(field.prose(HEALTH_NOTE_LIMITS.max));
const card = field.optional(field.id);

export const healthNotesInput = field.object({ allergies: note, conditions: note });
export const childCardsInput = field.object({ eligibilityCardKey: card, subsidyCardKey: card });

const input = healthNotesInput.extend(childCardsInput.shape);

/** Only what differs from the profile as it was `seen`, if at all, so a partner's work stands. */
export const healthProfilePost = (childId, seen, fields) => ({
  childId,
  ...changedFields(seen ?? input.parse({}), fields),
  baseVersion: seen?.version ?? 0,
});

/** What every clinic asks about a child. Its slot has no fields: there is one for each child. */
export const healthProfile = defineRecord({
  type: 'healthProfile',
  collection: 'health-profiles',
  parent: 'child',
  input,
  slot: [],
  may: SHARED_RECORD,
  photos: { eligibilityCardKey: 'health', subsidyCardKey: 'health' },
  keepsPhotos: true,
});
