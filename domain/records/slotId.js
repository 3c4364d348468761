import { v5 as nameBasedUuid } from 'uuid';

// Stored ids derive from this value and from the format below: neither may ever change.
const NAMESPACE = '6f1d3c0e-52b7-4a49-9d58-b7c41e0a83f6';

/** The id of something that exists once per parent, the same on every phone. */
export const slotId = (type, parentId, values) =>
  nameBasedUuid(JSON.stringify([type, parentId, ...values]), NAMESPACE);
