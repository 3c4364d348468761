import { photoKeysIn } from '@hibinoki/domain';
import { createStore } from 'zustand/vanilla';
import { openOutboxStore } from '../../stores/outboxStore.js';
import { createKeeper, isAmong } from './createKeeper.js';
import { createUploader } from './createUploader.js';

const keysIn = (entries) => entries.flatMap(({ write }) => photoKeysIn(write.type, write.fields));

/** The held photos that the family is waiting for: those of a saved record, sent or not. */
export function unsentPhotos(held, outboxEntries) {
  const named = keysIn(outboxEntries);
  return held.filter(({ key, record }) => record || named.includes(key));
}

/**
 * The photos on this phone's disk, each as `{ key, familyId, purpose }`. One is `held` from the
 * moment that it is picked until it is sent, and gets its `record` once the server has a record
 * that names it. One is `kept` for as long as it must show with no signal. Both share one file.
 */
export async function openPhotos({ api, files, userId, folder, drafts, ...account }) {
  const { outbox } = account;
  const held = await openOutboxStore(folder.folder('photos'));
  const kept = await openOutboxStore(folder.folder('keptPhotos'));
  const progress = createStore(() => ({}));
  // Relative, because an app update can move the documents folder.
  const directory = `photos/${userId}`;
  const pathOf = ({ key }) => `${directory}/${key}.photo`;
  const servedSource = (key, size) => api.addressOf(`/media/${key}?size=${size}`);

  async function forget(photo) {
    await held.remove(photo);
    if (!isAmong(kept.all(), photo)) await files.remove(pathOf(photo));
  }

  async function unkeep(photo) {
    if (!isAmong(held.all(), photo)) await files.remove(pathOf(photo));
    await kept.remove(photo);
  }

  async function unkeepWhere(isUnwanted) {
    for (const photo of kept.all().filter(isUnwanted)) await unkeep(photo);
  }
  const forgetWhere = (isUnwanted) => Promise.all(held.all().filter(isUnwanted).map(forget));

  // Done now, while no form is open that could be showing one of them.
  const wanted = [
    ...unsentPhotos(held.all(), outbox.all()).map(({ key }) => key),
    ...drafts.all().flatMap(({ target, values }) => photoKeysIn(target.type, values)),
  ];
  await forgetWhere(({ key }) => !wanted.includes(key));

  const uploader = createUploader({ api, files, held, pathOf, forget, progress, ...account });
  const keeper = createKeeper({ files, held, kept, pathOf, servedSource, unkeep, ...account });
  outbox.store.subscribe(uploader.run);

  return {
    held,
    kept,
    progress,
    forget,
    servedSource,
    localSource: async (key) => ({ uri: await files.uriOf(pathOf({ key })) }),
    run: () => Promise.all([uploader.run(), keeper.run()]),
    stop: () => [uploader, keeper].forEach((lane) => lane.stop()),

    async forgetWhere(isUnwanted) {
      await unkeepWhere(isUnwanted);
      await forgetWhere(isUnwanted);
    },

    /** Takes over the file at `uri`. */
    async hold(photo, uri) {
      await files.keep(uri, pathOf(photo));
      await held.add(photo);
    },

    async release(type, record) {
      for (const key of photoKeysIn(type, record)) {
        await held.amend({ key }, { record: { type, id: record.id } });
      }
    },

    async resend(photo) {
      await held.setRefusal(photo, null);
      uploader.run();
    },

    /** After `stop`. It waits for a download under way, which could otherwise land afterwards. */
    eraseKept: () => keeper.run().then(() => unkeepWhere(() => true)),

    // Each is forgotten first, so that a late reply finds none to release.
    erase: () => forgetWhere(() => true).then(() => files.removeFolder(directory)),
  };
}
