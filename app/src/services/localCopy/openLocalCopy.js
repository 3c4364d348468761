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
  const inTurn =
    (job) =>
    (...details) =>
      queue(() => (isErased ? Promise.reject(new Error('Erased')) : job(...details)));

  function announce(changes) {
    const tookAllWithIt = changes.some(({ type, deleted }) => type === 'child' && deleted);
    const types = new Set(
      tookAllWithIt ? Object.keys(definitions) : changes.map(({ type }) => type),
    );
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
    await inTransaction(sql, () => storeConfirmed(sql, changes));
    await outbox.remove(entry);
  }

  /** False when the family has left, or been fetched afresh, while the page was on its way. */
  async function storePage(childId, since, { changes, cursor }) {
    if (!(await read.get('child', childId)) || (await read.cursorOf(childId)) !== since)
      return false;
    await inTransaction(sql, async () => {
      await noteUnseen(sql, changes, userId);
      await storeConfirmed(sql, changes, { isListed: true });
      await storeCursor(sql, childId, cursor);
    });
    await redrawOutbox(changes);
    return true;
  }

  /** All that is held of a family goes if it is not among these, or if its id is in `afresh`. */
  async function storeFamilies(families, afresh) {
    const changes = families.flatMap(changesIn);
    const known = await read.list({ type: 'family' });
    const left = known
      .map(({ id }) => id)
      .filter((id) => !families.some((family) => family.id === id));
    const dropped = [...left, ...afresh];
    await inTransaction(sql, async () => {
      for (const id of dropped) await dropFamily(sql, id);
      await storeConfirmed(sql, changes);
    });
    await redrawOutbox(dropped.length > 0 ? Object.values(definitions) : changes);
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
    read: inTurn((reading) => reading(read)),
    add: inTurn(add),
    settle: inTurn(settle),
    setAside: inTurn(outbox.setRefusal),
    redrawOutbox: inTurn(redrawOutbox),
    storeChanges: inTurn(storeChanges),
    markSeen: inTurn(markSeen),
    storePage: inTurn(storePage),
    storeFamilies: inTurn(storeFamilies),
    erase: inTurn(erase),

    /** `listener` gets the Set of record types that may have changed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
