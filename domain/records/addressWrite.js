import { field, parseInput } from '../input/index.js';
import { notFound } from '../refusal.js';
import { definitions } from './definitions.js';
import { slotId } from './slotId.js';

const addressInputs = Object.fromEntries(
  Object.values(definitions)
    .filter(({ input }) => input)
    .map(({ type, input, parentField, slot }) => {
      const naming = slot ? slot.map((name) => [name, input.shape[name]]) : [['id', field.id]];
      return [type, field.object({ [parentField]: field.id, ...Object.fromEntries(naming) })];
    }),
);

/** An id from a path. One that is no UUID names nothing. */
export function knownId(text) {
  const { success, data } = field.id.safeParse(text);
  if (!success) throw notFound();
  return data;
}

/**
 * Settles which record `{ type, op, id, fields }` is about, and adds its `anchor`: the existing
 * record whose family decides who may write.
 */
export function addressWrite({ type, op, id, fields = {} }) {
  if (op !== 'create') {
    const anchor = { type, id: knownId(id) };
    return { ...anchor, op, fields, anchor };
  }
  const { parent, parentField, slot } = definitions[type];
  const address = parseInput(addressInputs[type], { ...fields, id });
  const anchor = { type: parent, id: address[parentField] };
  const slotValues = slot?.map((name) => address[name]);
  return { type, id: slot ? slotId(type, anchor.id, slotValues) : address.id, op, fields, anchor };
}
