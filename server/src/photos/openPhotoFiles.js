import { mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { StartFailure } from '../StartFailure.js';

const erase = (path) => rm(path, { recursive: true, force: true });

/**
 * Photos on disk, as `<family>/<key>/<size>.jpg`. A photo's folder is filled under `incoming` and
 * then renamed into place, so nobody ever reads half of one.
 */
export async function openPhotoFiles(mediaDir) {
  const root = resolve(mediaDir);
  const incoming = join(root, 'incoming');
  await mkdir(incoming, { recursive: true }).catch(({ code }) => {
    throw new StartFailure(`Cannot keep photos in ${root} (${code}). Check MEDIA_DIR.`);
  });

  async function place(staged, { familyId, id }) {
    await mkdir(join(root, familyId), { recursive: true });
    // Left there if an earlier try never reached its commit.
    await erase(join(root, familyId, id));
    await rename(staged, join(root, familyId, id));
  }

  return {
    root,
    incoming,
    pathOf: ({ familyId, id }, size) => join(familyId, id, `${size}.jpg`),

    /** `remove(familyId, key)` erases one photo, and `remove(familyId)` all of a family's. */
    remove: (familyId, ...key) => erase(join(root, familyId, ...key)),

    /** Writes `jpegs` aside and runs `work(keepAs)`. They are erased unless it keeps them. */
    async stage(jpegs, work) {
      const staged = await mkdtemp(join(incoming, 'sizes-'));
      const write = ([size, bytes]) =>
        writeFile(join(staged, `${size}.jpg`), bytes, { flush: true });
      try {
        await Promise.all(jpegs.map(write));
        return await work((photo) => place(staged, photo));
      } finally {
        await erase(staged);
      }
    },

    /** Erases what a process that died left under `incoming`. */
    async removeStagedBefore(epochMs) {
      for (const name of await readdir(incoming)) {
        // An upload in progress may finish between the listing and this look.
        const found = await stat(join(incoming, name)).catch(() => null);
        if (found?.mtimeMs < epochMs) await erase(join(incoming, name));
      }
    },
  };
}
