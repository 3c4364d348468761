import { photoKeysIn } from '@hibinoki/domain';
import { createStore } from 'zustand/vanilla';
import { openOutboxStore } from '../../stores/outboxStore.js';
import { createUploader } from './createUploader.js';

const keysIn = (entries) => entries.flatMap(({ write }) => photoKeysIn(write.type, write.fields));

/** The held photos that the family is waiting for: those of a saved record, sent or not. */
export function unsentPhotos(held, outboxEntries) {
  const named = keysIn(outboxEntries);
  return held.filter(({ key, record }) => record || named.includes(key));
}

/**
 * The photos that only this phone has. Each is `held` as `{ key, familyId, purpose }` from the
 * moment that it is picked, and gets its `record` once the server has a record that names it.
 */
export async function openPhotos({ api, files, userId, folder, drafts, ...account }) {
  const { outbox } = account;
  const held = await openOutboxStore(folder);
  const progress = createStore(() => ({}));
  // Relative, because an app update can move the documents folder.
  const directory = `photos/${userId}`;
  const pathOf = ({ key }) => `${directory}/${key}.photo`;

  async function forget(photo) {
    await held.remove(photo);
    await files.remove(pathOf(photo));
  }
  const forgetWhere = (isUnwanted) => Promise.all(held.all().filter(isUnwanted).map(forget));

  // Done now, while no form is open that could be showing one of them.
  const wanted = [
    ...unsentPhotos(held.all(), outbox.all()).map(({ key }) => key),
    ...drafts.all().flatMap(({ target, values }) => photoKeysIn(target.type, values)),
  ];
  await forgetWhere(({ key }) => !wanted.includes(key));

  const uploader = createUploader({ api, files, held, pathOf, forget, progress, ...account });
  outbox.store.subscribe(uploader.run);

  return {
    ...uploader,
    held,
    progress,
    forget,
    forgetWhere,
    heldSource: async (key) => ({ uri: await files.uriOf(pathOf({ key })) }),
    servedSource: (key, size) => api.addressOf(`/media/${key}?size=${size}`),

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

    // Each is forgotten first, so that a late reply finds none to release.
    erase: () => forgetWhere(() => true).then(() => files.removeFolder(directory)),
  };
}
