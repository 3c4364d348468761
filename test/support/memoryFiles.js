import { photoForm } from '@hibinoki/dev/sample/photoForm.js';

/** A phone's files in memory. `disk` maps each whole path, in the cache or not, to its bytes. */
export function memoryFiles() {
  const disk = new Map();
  let documents = 'file:///installed/documents';
  const uriOf = (path) => `${documents}/${path}`;
  const under = (folder) => [...disk.keys()].filter((uri) => uri.startsWith(`${folder}/`));
  const removeUnder = async (folder) => under(folder).forEach((uri) => disk.delete(uri));
  const move = (from, to) => disk.set(to, disk.get(from)).delete(from);

  return {
    disk,
    has: async (path) => disk.has(uriOf(path)),
    uriOf: async (path) => uriOf(path),
    sizeOf: async (uri) => disk.get(uri).length,
    keep: async (uri, path) => move(uri, uriOf(path)),
    remove: async (path) => disk.delete(uriOf(path)),
    removeFolder: (path) => removeUnder(uriOf(path)),
    clearCaches: () => removeUnder('file:///cache'),

    async download({ uri, headers, signal }, name) {
      const reply = await fetch(uri, { headers, signal });
      if (!reply.ok) throw new Error(`The download got a ${reply.status}`);
      disk.set(`file:///cache/${name}`, Buffer.from(await reply.arrayBuffer()));
      return `file:///cache/${name}`;
    },

    async upload(path, { uri, headers, fields, signal }) {
      const body = photoForm(fields, disk.get(uriOf(path)));
      const reply = await fetch(uri, { method: 'POST', headers, body, signal });
      return { status: reply.status, data: await reply.text() };
    },

    /** As an update of the app does on iOS. */
    moveDocuments(folder) {
      for (const uri of under(documents)) move(uri, uri.replace(documents, folder));
      documents = folder;
    },
  };
}
