// The one shape in which a record's state travels: from a write, in a poll, out of a store.
export const savedChange = (type, record) => ({
  type,
  id: record.id,
  version: record.version,
  deleted: false,
  record,
});

export const deletedChange = (type, id, version) => ({
  type,
  id,
  version,
  deleted: true,
  record: null,
});
