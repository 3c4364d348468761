import {
  applyWrite,
  deletedChange,
  forbidden,
  memberIdOf,
  notFound,
  savedChange,
} from '@hibinoki/domain';

/** Every family's records in memory, as `{ familyId, childId, change }`. */
export function createRecordStore() {
  const filed = new Map();
  let lastVersion = 0;
  const nextVersion = () => (lastVersion += 1);

  const fileOf = (type, id) => filed.get(`${type} ${id}`);
  const all = (type) =>
    [...filed.values()].flatMap(({ change }) => (change.type === type && change.record) || []);

  function file(familyId, change) {
    const childId = fileOf(change.type, change.id)?.childId ?? change.record?.childId;
    filed.set(`${change.type} ${change.id}`, { familyId, childId, change });
    return change;
  }

  const read = {
    find: (type, id) => fileOf(type, id)?.change,
    having: (type, key, value) => all(type).filter((record) => record[key] === value),
    sleepsAround(childId, from, to) {
      const sleeps = read
        .having('careEvent', 'childId', childId)
        .filter(({ type }) => type === 'sleep');
      const later = sleeps.filter(({ startAt }) => startAt > to);
      return [
        ...sleeps.filter(
          ({ startAt, endAt }) => startAt <= to && (endAt === null || endAt >= from),
        ),
        ...later.sort((a, b) => a.startAt.localeCompare(b.startAt)).slice(0, 1),
      ];
    },
  };

  function familyOf({ type, id }, userId) {
    const { familyId } = fileOf(type, id) ?? {};
    if (!familyId) throw notFound();
    if (!read.find('member', memberIdOf(familyId, userId))?.record) throw forbidden();
    return read.find('family', familyId).record;
  }

  const save = (type, record) =>
    file(record.familyId ?? record.id, savedChange(type, { ...record, version: nextVersion() }));
  const remove = (type, id) =>
    file(fileOf(type, id).familyId, deletedChange(type, id, nextVersion()));

  const ledgerOf = (family, caller) => ({
    family,
    read,
    save,
    remove,
    async apply(write) {
      const changes = await applyWrite(write, { ...caller, family, nextVersion, read });
      return changes.map((change) => file(family.id, change));
    },
  });

  return {
    ...read,
    all,
    familyOf,
    ledgerOf,
    remove,
    save: (type, record) => save(type, record).record,
    apply: (write, caller) => ledgerOf(familyOf(write.anchor, caller.userId), caller).apply(write),

    eraseFamily(id) {
      for (const [key, { familyId }] of filed) if (familyId === id) filed.delete(key);
    },

    changesSince: (child, since) => ({
      changes: [...filed.values()]
        .filter(
          ({ familyId, childId = child.id }) => familyId === child.familyId && childId === child.id,
        )
        .map(({ change }) => change)
        .filter(({ version }) => version > since)
        .sort((a, b) => a.version - b.version),
      cursor: String(lastVersion),
      hasMore: false,
    }),
  };
}
