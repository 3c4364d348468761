/**
 * Two edits made here before either is answered carry the same `baseVersion`. The second has seen
 * the first, so its base moves up, and the server reports no collision of a person with themselves.
 */
export function createOwnEdits() {
  const successors = new Map();
  const stepOf = (id, version) => `${id}@${version}`;

  return {
    note(baseVersion, record) {
      const since = record?.history.filter(({ version }) => version > baseVersion) ?? [];
      if (since.length === 1) successors.set(stepOf(record.id, baseVersion), since[0].version);
    },

    rebase(write) {
      let { baseVersion } = write.fields;
      while (successors.has(stepOf(write.id, baseVersion))) {
        baseVersion = successors.get(stepOf(write.id, baseVersion));
      }
      return { ...write, fields: { ...write.fields, baseVersion } };
    },
  };
}
