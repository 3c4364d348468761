import { NAME_LIMITS } from '../accounts/index.js';
import { field } from '../input/index.js';
import { defineRecord } from '../records/defineRecord.js';
import { anyMember, isOwner } from '../records/permissions.js';
import { dateIn } from '../time/index.js';

export const CHILD_STATUSES = ['born', 'expected'];
export const SEXES = ['f', 'm'];

export const childInput = field.object({
  name: field.line(NAME_LIMITS.max),
  status: field.oneOf(CHILD_STATUSES),
  birthDate: field.optional(field.date),
  dueDate: field.optional(field.date),
  sex: field.optional(field.oneOf(SEXES)),
});

export const birthInput = childInput.omit({ dueDate: true }).extend({ birthDate: field.date });

export const childFaults = ({ status, birthDate, dueDate }, today) =>
  status === 'born'
    ? { birthDate: birthDate ? birthDate > today && 'inFuture' : 'required' }
    : { dueDate: !dueDate && 'required', birthDate: birthDate && 'notApplicable' };

/** Whether the app suggests, prompts and reminds for this child. */
export const takesPrompts = ({ status, archived }) => status === 'born' && !archived;

/** Whether the app may speak of a birth to come. A pregnancy can be archived after a loss. */
export const isAwaited = ({ status, archived }) => status === 'expected' && !archived;

const archiving = (method, archived) => ({
  method,
  path: 'archive',
  input: field.object({}),
  apply: (record) => ({ ...record, archived }),
});

export const child = defineRecord({
  type: 'child',
  collection: 'children',
  parent: 'family',
  input: childInput,
  derived: { archived: false },
  actions: { archive: archiving('post', true), unarchive: archiving('delete', false) },
  may: {
    create: isOwner,
    update: anyMember,
    delete: isOwner,
    archive: isOwner,
    unarchive: isOwner,
  },
  faults: (record, { now, family }) => childFaults(record, dateIn(now, family.timeZone)),
});
