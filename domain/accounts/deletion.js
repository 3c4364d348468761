import { field } from '../input/index.js';
import { passwordInput } from './credentials.js';

/** The successor of a family that is to be deleted with its owner's account. */
export const NO_SUCCESSOR = 'nobody';

export const accountDeletionInput = passwordInput.extend({
  erasesDiary: field.boolean.default(false),
  ownedFamilies: field
    .listOf(field.object({ id: field.id, successor: field.line(36) }), 1000)
    .default([]),
});
