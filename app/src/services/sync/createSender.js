import { requestFor } from '@hibinoki/domain';
import { isWorthRetrying } from '../../api/createApi.js';
import { createLane } from './createLane.js';
import { createOwnEdits } from './createOwnEdits.js';

const idsNamedBy = ({ id, fields }) => [id, ...Object.values(fields)];

/** Sends the outbox in order, until it is empty. `onSaved(type, record)` hears of each result. */
export function createSender({ api, outbox, localCopy, connection, onSaved }) {
  const ownEdits = createOwnEdits();

  async function send(entry) {
    const { method, path, body } = requestFor(ownEdits.rebase(entry.write));
    const { record, changes } = await api(method, path, { body, key: entry.key });
    // While the write is still in the outbox, so that a crash here repeats both.
    await onSaved(entry.write.type, record);
    await localCopy.settle(entry, changes);
    ownEdits.note(body?.baseVersion, record);
  }

  /** False when this write must wait while others go on. Throws when all must wait. */
  async function sendOrSetAside(entry) {
    try {
      await send(entry);
    } catch (error) {
      if (error.status === 500) return false;
      if (isWorthRetrying(error)) throw error;
      await localCopy.setAside(entry, { code: error.code, fields: error.fields });
    }
    return true;
  }

  return createLane(async (isStopped) => {
    const entries = outbox.waiting();
    const heldIds = new Set();
    try {
      for (const entry of entries) {
        if (isStopped()) break;
        const mustWait = idsNamedBy(entry.write).some((id) => heldIds.has(id));
        if (mustWait || !(await sendOrSetAside(entry))) heldIds.add(entry.write.id);
      }
    } finally {
      const left = new Set(outbox.waiting());
      if (entries.some((entry) => !left.has(entry)))
        await localCopy.redrawOutbox(entries.map(({ write }) => write));
    }
    return heldIds.size === 0;
  }, connection);
}
