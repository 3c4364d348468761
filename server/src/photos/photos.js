import { promisify } from 'node:util';
import {
  forbidden,
  gone,
  idTaken,
  isPhotoFor,
  memberIdOf,
  notFound,
  parseInput,
  photoSizeInput,
} from '@hibinoki/domain';
import { enterFamily } from '../records/ledger.js';
import { findChange, selectRecords } from '../records/tables.js';
import { renderPhoto } from './renderPhoto.js';

/** Keeps the file at `path` and gives its change. A key's first upload is the one that stands. */
export async function addPhoto({ db, photoFiles }, caller, { key, ...use }, path) {
  const unlessKept = (work) =>
    db.transaction(async (tx) => {
      const ledger = await enterFamily(tx, caller, { type: 'family', id: use.familyId });
      const earlier = await ledger.read.find('media', key);
      if (earlier?.deleted) throw gone();
      if (earlier && !isPhotoFor(earlier.record, use)) throw idTaken();
      return earlier ?? work?.(ledger, tx);
    });

  // Asked before decoding too, so that a stranger or a repeat costs none of that work.
  const kept = await unlessKept();
  if (kept) return kept;

  const { jpegs, ...size } = await renderPhoto(path);
  return photoFiles.stage(jpegs, (keepAs) =>
    unlessKept(async (ledger, tx) => {
      const change = await ledger.save('media', {
        id: key,
        ...use,
        ...size,
        createdAt: caller.now,
      });
      await tx.all('UPDATE media SET uploader_id = $2 WHERE id = $1', [key, caller.userId]);
      await keepAs(change.record);
      return change;
    }),
  );
}

/** Removes them whatever still names them, and gives their keys, whose files are left to erase. */
export async function removeDiaryPhotosBy(tx, ledger, userId) {
  const theirs = "family_id = $1 AND uploader_id = $2 AND purpose = 'diary'";
  const photos = await selectRecords(tx, 'media', theirs, [ledger.family.id, userId]);
  for (const { id } of photos) await ledger.remove('media', id);
  return photos.map(({ id }) => id);
}

export async function photoForMember(db, userId, key) {
  const photo = (await findChange(db, 'media', key))?.record;
  if (!photo) throw notFound();
  const membership = await findChange(db, 'member', memberIdOf(photo.familyId, userId));
  if (!membership?.record) throw forbidden();
  return photo;
}

/** Answers with the size that the request asks for. `headers` go only with a success. */
export async function sendPhoto(response, { root, pathOf }, photo, headers) {
  const { size } = parseInput(photoSizeInput, response.req.query);
  const options = { root, headers, cacheControl: false, acceptRanges: false };
  await promisify(response.sendFile)
    .call(response, pathOf(photo, size), options)
    .catch((error) => {
      // A reader who scrolls on before the photo has arrived is no fault.
      if (error.code !== 'ECONNABORTED' && error.syscall !== 'write') throw error;
    });
}
