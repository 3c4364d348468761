import { field, parseInput, refuseFaults } from '../input/index.js';
import { forbidden, gone, idTaken } from '../refusal.js';
import { deletedChange, savedChange } from './change.js';
import { definitions, isAllowed } from './definitions.js';
import { changedFields, historyAfter } from './history.js';
import { photoFaults } from './photoFields.js';

const editInput = field.object({
  baseVersion: field.optional(field.wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER })),
});

async function created(definition, { id, fields, anchor }, { userId, family, now, read }) {
  const given = parseInput(definition.input, fields);
  const parent = await read.find(anchor.type, anchor.id);
  if (parent.deleted) throw gone();
  const ancestry = { ...parent.record, familyId: family.id, [definition.parentField]: anchor.id };
  const record = {
    id,
    ...Object.fromEntries(definition.lineage.map((name) => [name, ancestry[name]])),
    ...given,
    ...definition.derived,
    authorId: userId,
    createdAt: now,
    updatedAt: now,
    history: [],
  };
  return definition.derive(record, given, userId);
}

function edited(definition, { fields }, before, userId) {
  const parsed = Object.entries(parseInput(definition.partialInput, fields));
  const given = Object.fromEntries(parsed.filter(([name]) => fields[name] !== undefined));
  const changed = changedFields(before, given);
  refuseFaults(Object.fromEntries(definition.fixed.map((key) => [key, key in changed && 'fixed'])));
  return definition.derive({ ...before, ...given }, given, userId);
}

/** The record as the write would leave it, or null for a delete. */
function proposed(definition, write, before, context) {
  if (write.op === 'delete') return null;
  if (write.op === 'create') return created(definition, write, context);
  if (write.op === 'update') return edited(definition, write, before, context.userId);
  const { input, apply } = definition.actions[write.op];
  return apply(before, parseInput(input, write.fields), context.userId);
}

function ownChange({ type, op, id, fields }, stored, after, { userId, now, nextVersion }) {
  const before = stored?.record;
  if (!after) return deletedChange(type, id, nextVersion(before));
  if (!before) return savedChange(type, { ...after, version: nextVersion() });

  const { baseVersion } = parseInput(editInput, fields);
  const changed = Object.keys(changedFields(before, after));
  if (changed.length === 0) return stored;
  const version = nextVersion(before);
  const typed = changed.filter((name) => fields[name] !== undefined);
  const history =
    op === 'update'
      ? historyAfter(before, { by: userId, at: now, version, fields: typed, baseVersion })
      : before.history;
  return savedChange(type, { ...after, updatedAt: now, history, version });
}

/** A child's records go with its changes list, so they need no deletions of their own. */
async function deletedWith({ type, id }, { read, nextVersion }) {
  if (type === 'child') return [];
  const changes = [];
  for (const held of Object.values(definitions).filter(({ parent }) => parent === type)) {
    const records = await read.having(held.type, held.parentField, id);
    changes.push(...records.map((one) => deletedChange(held.type, one.id, nextVersion(one))));
  }
  return changes;
}

/**
 * Applies a member's write, as `addressWrite` returned it, and gives the new state of its record
 * followed by every other record that it changes. It stores nothing.
 *
 * `context` is `{ userId, family, now, nextVersion(record?), read }`, where `read` offers
 * - `find(type, id)`: the record's latest change, or undefined;
 * - `having(type, field, value)`: the records with that value;
 * - `sleepsAround(childId, from, to)`: the sleeps touching that span, and the first one after it.
 */
export async function applyWrite(addressed, context) {
  const definition = definitions[addressed.type];
  const stored = await context.read.find(addressed.type, addressed.id);
  const before = stored?.record ?? null;

  if (addressed.op === 'create') {
    if (stored && !definition.slot) throw stored.deleted ? gone() : idTaken();
  } else if (stored.deleted) {
    if (addressed.op === 'delete') return [stored];
    throw gone();
  }

  const write = addressed.op === 'create' && before ? { ...addressed, op: 'update' } : addressed;
  if (!isAllowed({ ...write, record: before }, context)) throw forbidden();

  const after = await proposed(definition, write, before, context);
  if (after) refuseFaults(definition.faults(after, context));
  refuseFaults(await photoFaults(write.type, { before, after }, context.read));
  const { record, affected = [] } = await definition.settle({ before, after }, context);

  return [
    ownChange(write, stored, record, context),
    ...affected.map(({ type, record: other }) =>
      savedChange(type, { ...other, version: context.nextVersion(other) }),
    ),
    ...(record ? [] : await deletedWith(write, context)),
  ];
}
