import { addressWrite, toInstant } from '@hibinoki/domain';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/createApi.js';
import { folderIn } from '../stores/folderIn.js';
import { openOutboxStore } from '../stores/outboxStore.js';
import { openLocalCopy } from './localCopy/openLocalCopy.js';
import { createPuller } from './sync/createPuller.js';
import { createSender } from './sync/createSender.js';

async function rereadScreens(queryClient, types) {
  const reading = { predicate: ({ meta }) => meta?.types?.some((type) => types.has(type)) };
  // Invalidating alone would let a first read that is under way finish with the old rows.
  await queryClient.cancelQueries(reading);
  await queryClient.invalidateQueries(reading);
}

/** One person's share of this phone: their outbox, their local copy and their connection. */
export async function openAccount({ token, user, onExpired, ...shared }) {
  const { device, queryClient } = shared;
  const folder = folderIn(device.storage, `account/${user.id}`);
  const outbox = await openOutboxStore(folder.folder('outbox'));
  const localCopy = await openLocalCopy({ databases: device.databases, userId: user.id, outbox });
  localCopy.subscribe((types) => rereadScreens(queryClient, types));

  const connection = createStore(() => ({ isOnline: true, isCatchingUp: false }));
  const api = createApi({
    apiUrl: device.apiUrl,
    token,
    onOutcome(error) {
      connection.setState({ isOnline: !['unreachable', 'databaseAway'].includes(error?.code) });
      if (error?.code === 'signedOut') onExpired();
    },
  });
  const sender = createSender({ api, outbox, localCopy, connection });

  return {
    userId: user.id,
    api,
    folder,
    outbox,
    localCopy,
    connection,
    ...createPuller({ api, localCopy, connection }),
    send: sender.run,
    start: () => void sender.run(),
    stop: sender.stop,

    /** Saves `{ type, op, id, fields }` on the phone and resolves to the record as it now shows. */
    async write({ id = device.newId(), ...details }) {
      const write = addressWrite({ id, ...details });
      const record = await localCopy.add({ key: device.newId(), at: toInstant(Date.now()), write });
      sender.run();
      return record;
    },

    async resend(entry) {
      await outbox.setRefusal(entry, null);
      await localCopy.redrawOutbox();
      sender.run();
    },

    /** The local copy always goes: the server can fill it again. */
    async close({ keepUnsent }) {
      sender.stop();
      await localCopy.erase();
      if (!keepUnsent) await folder.erase();
    },
  };
}
