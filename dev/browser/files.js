import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { photoForm } from '../sample/photoForm.js';
import { phoneId } from './tabStorage.js';

const blobs = createStore(`${phoneId}/files`, 'blobs');
const uris = new Map();

const blobAt = async (uri) => (await fetch(uri)).blob();

// `fetch` reports no progress of an upload.
const post = (form, { uri, headers, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', uri);
    request.setRequestHeader('Authorization', headers.Authorization);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, data: request.responseText });
    request.onerror = request.onabort = reject;
    signal.onabort = () => request.abort();
    request.send(form);
  });

/** The phone's documents folder, as blobs in IndexedDB. */
export const files = {
  has: async (path) => Boolean(await get(path, blobs)),
  sizeOf: async (uri) => (await blobAt(uri)).size,
  keep: async (uri, path) => set(path, await blobAt(uri), blobs),
  remove: (path) => del(path, blobs),
  removeFolder: async (folder) =>
    delMany(
      (await keys(blobs)).filter((path) => path.startsWith(`${folder}/`)),
      blobs,
    ),
  // A page cannot empty the browser's cache, which files each photo under the token that got it.
  clearCaches: async () => {},

  async uriOf(path) {
    if (!uris.has(path))
      uris.set(path, URL.createObjectURL((await get(path, blobs)) ?? new Blob()));
    return uris.get(path);
  },

  async download({ uri, headers, signal }) {
    const reply = await fetch(uri, { headers, signal, cache: 'no-store' });
    if (!reply.ok) throw new Error(`The download got a ${reply.status}`);
    return URL.createObjectURL(await reply.blob());
  },

  async upload(path, { fields, ...request }) {
    return post(photoForm(fields, await get(path, blobs)), request);
  },
};
