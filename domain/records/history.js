import equal from 'fast-deep-equal';

const KEPT_LINES = 20;

/** The entries of `fields` that differ from `record`. */
export const changedFields = (record, fields) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => !equal(record[name], value)));

/** The history after an edit. Its line keeps any value that it overwrote without having seen it. */
export function historyAfter(before, { by, at, version, fields, baseVersion }) {
  const unseen = before.history.filter((line) => line.version > (baseVersion ?? Infinity));
  // Version 0 means that the sender never saw the record, as when two phones fill one slot.
  const missedCreation = baseVersion === 0 && before.authorId !== by;
  // When even the oldest kept line is unseen, a dropped one may have set any field.
  const missedAny = missedCreation || unseen.length === KEPT_LINES;
  const collided = fields.filter(
    (name) =>
      (missedAny && before[name] !== null) || unseen.some((line) => line.fields.includes(name)),
  );
  const line = { by, at, version, fields };
  if (collided.length > 0) {
    line.replaced = Object.fromEntries(collided.map((name) => [name, before[name]]));
  }
  return [...before.history, line].slice(-KEPT_LINES);
}
