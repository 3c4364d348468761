const STAMPS = ['authorId', 'createdAt', 'updatedAt', 'history'];

/** A record names its parent and each ancestor, so that it can be filed without a look-up. */
function lineageOf(parent) {
  if (!parent) return [];
  return parent === 'family' ? ['familyId'] : [...new Set(['familyId', 'childId', `${parent}Id`])];
}

/**
 * A record that only the server's own routes change. `keys` is all that members get to see.
 * `placeOf(record)` gives `{ from, to?, kind? }`, by which the phone sorts and finds it.
 */
export function defineServerRecord({ parent, keys, ...rest }) {
  const lineage = lineageOf(parent);
  return {
    placeOf: ({ createdAt }) => ({ from: createdAt }),
    ...rest,
    parent,
    parentField: lineage.at(-1),
    lineage,
    keys: ['id', ...lineage, ...keys, 'version'],
  };
}

/** A record that members write through the outbox. docs/architecture.md explains each option. */
export const defineRecord = ({ input, slot, fixed = slot ?? [], derived = {}, ...rest }) =>
  defineServerRecord({
    actions: {},
    derive: (record) => record,
    faults: () => ({}),
    settle: ({ after }) => ({ record: after }),
    ...rest,
    input,
    partialInput: input.partial(),
    slot,
    fixed,
    derived,
    keys: [...Object.keys(input.shape), ...Object.keys(derived), ...STAMPS],
  });
