import { addressWrite, toInstant } from '@hibinoki/domain';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/createApi.js';
import { openDraftStore } from '../stores/draftStore.js';
import { folderIn } from '../stores/folderIn.js';
import { openOutboxStore } from '../stores/outboxStore.js';
import { openLocalCopy } from './localCopy/openLocalCopy.js';
import { openPhotos } from './photos/openPhotos.js';
import { createPuller } from './sync/createPuller.js';
import { createSender } from './sync/createSender.js';

async function rereadScreens(queryClient, types) {
  const reading = { predicate: ({ meta }) => meta?.types?.some((type) => types.has(type)) };
  // Invalidating alone would let a first read that is under way finish with the old rows.
  await queryClient.cancelQueries(reading);
  await queryClient.invalidateQueries(reading);
}

/** One person's share of this phone: what is unsent, their local copy and their connection. */
export async function openAccount({ token, user, onExpired, ...shared }) {
  const { device, queryClient } = shared;
  const { apiUrl, databases, files } = device;
  const userId = user.id;
  const folder = folderIn(device.storage, `account/${userId}`);
  const outbox = await openOutboxStore(folder.folder('outbox'));
  const drafts = await openDraftStore(folder.folder('drafts'));
  const localCopy = await openLocalCopy({ databases, userId, outbox });
  localCopy.subscribe((types) => rereadScreens(queryClient, types));
  await drafts.removeWhere(async ({ target: { op, type, id } }) => {
    const known = await localCopy.read((records) => records.find(type, id));
    // The app may have ended between saving a new record and erasing its draft.
    return known && (op === 'create' || known.deleted);
  });

  const connection = createStore(() => ({ isOnline: true, isCatchingUp: false }));
  const noteExpiry = (error) => error?.code === 'signedOut' && onExpired();
  const api = createApi({
    apiUrl,
    token,
    onOutcome(error) {
      connection.setState({ isOnline: !['unreachable', 'databaseAway'].includes(error?.code) });
      noteExpiry(error);
    },
  });
  const parts = { userId, api, folder, outbox, drafts, localCopy, connection };

  const photos = await openPhotos({
    ...parts,
    files,
    // A line that is too weak for a photo may still carry text, so it does not count as offline.
    api: createApi({ apiUrl, token, onOutcome: noteExpiry }),
  });
  const sender = createSender({ ...parts, onSaved: photos.release });
  const send = () => Promise.all([sender.run(), photos.run()]);
  const stop = () => [sender, photos].forEach((lane) => lane.stop());

  async function onFamilies(families, { hasLeftAny }) {
    const isOfAnother = ({ familyId }) => !families.some(({ id }) => id === familyId);
    await drafts.removeWhere(isOfAnother);
    await photos.forgetWhere(isOfAnother);
    if (hasLeftAny) await files.clearCaches();
  }

  const puller = createPuller({ ...parts, onFamilies });

  return {
    ...parts,
    ...puller,
    photos,
    send,
    start: () => void send(),
    stop,

    /** One whole round, for when no screen is polling: sends, then pulls every child's changes. */
    async sync() {
      await send();
      const { families } = await puller.pullFamilies();
      for (const { id } of families.flatMap(({ children }) => children)) await puller.pullChild(id);
    },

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

    /** The local copy, the cards and cached photos always go: the server can fill them again. */
    async close({ keepUnsent }) {
      stop();
      await localCopy.erase();
      await photos.eraseKept();
      if (!keepUnsent) await Promise.all([folder.erase(), photos.erase()]);
      await files.clearCaches();
    },
  };
}
