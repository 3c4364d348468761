import { Refusal, definitions, savedChange } from '@hibinoki/domain';
import pLimit from 'p-limit';
import { createReader } from './createReader.js';
import { previewWrite } from './previewWrite.js';
import { clearPending, dropFamily, storeConfirmed, storeCursor, storePending } from './rows.js';
import { inTransaction, prepareSchema } from './schema.js';
import { dropUnseen, noteUnseen } from './unseen.js';

const changesIn = ({ children, members, role: _role, ...family }) => [
  savedChange('family', family),
  ...members.map((member) => savedChange('member', member)),
  ...children.map((child) => savedChange('child', child)),
];

/** A write that no longer applies shows nothing; the server will say what becomes of it. */
function nothingIfRefused(error) {
  if (error instanceof Refusal) return [];
  throw error;
}

/** The phone's copy of every family's records, with the outbox laid over it. */
export async function openLocalCopy({ databases, userId, outbox }) {
  const name = `records-${userId}.db`;
  const sql = await databases.open(name);
  await prepareSchema(sql);
  const read = createReader(sql);
  const listeners = new Set();
  const queue = pLimit(1);
  let isErased = false;

  // One job at a time, so that no read sees half of a change.
  const inTurn = (job) => queue(() => (isErased ? Promise.reject(new Error('Erased')) : job()));

  function announce(changes) {
    const types = new Set(changes.map(({ type }) => type));
    if (types.size > 0) for (const listener of listeners) listener(types);
  }

  async function redrawOutbox(stored = []) {
    const redrawn = await clearPending(sql);
    for (const entry of outbox.waiting()) {
      const changes = await previewWrite(entry, { userId, read }).catch(nothingIfRefused);
      await storePending(sql, changes);
      redrawn.push(...changes);
    }
    announce([...stored, ...redrawn]);
  }

  async function add(entry) {
    const changes = await previewWrite(entry, { userId, read });
    await outbox.add(entry);
    await storePending(sql, changes);
    announce(changes);
    return changes[0].record;
  }

  async function storeChanges(changes) {
    await inTransaction(sql, () => storeConfirmed(sql, changes));
    announce(changes);
  }

  /** A write leaves the outbox only once its result is here. The sender redraws after a batch. */
  async function settle(entry, changes) {
    await storeChanges(changes);
    await outbox.remove(entry);
  }

  async function storePage(childId, { changes, cursor }) {
    // The family may have left this phone while the page was on its way.
    if (!(await read.find('child', childId))) return;
    await inTransaction(sql, async () => {
      await noteUnseen(sql, changes, userId);
      await storeConfirmed(sql, changes);
      await storeCursor(sql, childId, cursor);
    });
    await redrawOutbox(changes);
  }

  async function storeFamilies(families) {
    const changes = families.flatMap(changesIn);
    const known = await read.list({ type: 'family' });
    const left = known.filter(({ id }) => !families.some((family) => family.id === id));
    await inTransaction(sql, async () => {
      await storeConfirmed(sql, changes);
      for (const { id } of left) await dropFamily(sql, id);
    });
    await redrawOutbox(left.length > 0 ? Object.values(definitions) : changes);
    return { hasLeftAny: left.length > 0 };
  }

  async function markSeen(records) {
    await inTransaction(sql, () =>
      dropUnseen(
        sql,
        records.map(({ id }) => id),
      ),
    );
    announce([{ type: 'unseen' }]);
  }

  async function erase() {
    isErased = true;
    await sql.closeAsync();
    await databases.remove(name);
  }

  await redrawOutbox();

  return {
    read: (reading) => inTurn(() => reading(read)),
    add: (entry) => inTurn(() => add(entry)),
    settle: (entry, changes) => inTurn(() => settle(entry, changes)),
    setAside: (entry, refusal) => inTurn(() => outbox.setRefusal(entry, refusal)),
    redrawOutbox: () => inTurn(() => redrawOutbox()),
    storeChanges: (changes) => inTurn(() => storeChanges(changes)),
    markSeen: (records) => inTurn(() => markSeen(records)),
    storePage: (childId, page) => inTurn(() => storePage(childId, page)),
    storeFamilies: (families) => inTurn(() => storeFamilies(families)),
    erase: () => inTurn(erase),

    /** `listener` gets the Set of record types that may have changed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
