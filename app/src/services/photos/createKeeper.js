import { TYPES_WITH_KEPT_PHOTOS, isPhotoFor, photosIn } from '@hibinoki/domain';
import { createLane } from '../sync/createLane.js';

const DOWNLOAD_MS = 120_000;
const WATCHED_TYPES = [...TYPES_WITH_KEPT_PHOTOS, 'media', 'child'];

/** `{ key, familyId, purpose }` of each photo to keep, once it is on this phone or the server. */
async function readWanted(records, held) {
  const wanted = [];
  for (const type of TYPES_WITH_KEPT_PHOTOS) {
    for (const record of await records.list({ type })) {
      for (const { key, purpose } of photosIn(type, record)) {
        const use = { key, purpose, familyId: record.familyId };
        const photo = (await records.get('media', key)) ?? held.find((one) => one.key === key);
        if (isPhotoFor(photo, use)) wanted.push(use);
      }
    }
  }
  return wanted;
}

export const isAmong = (photos, { key }) => photos.some((photo) => photo.key === key);

/** Makes `kept` list, and the phone hold, exactly the photos that must show with no signal. */
export function createKeeper({ files, held, kept, pathOf, servedSource, unkeep, ...account }) {
  const { localCopy, connection } = account;
  let underWay;

  async function download(photo) {
    const attempt = (underWay = new AbortController());
    const limit = setTimeout(() => attempt.abort(), DOWNLOAD_MS);
    try {
      const source = { ...servedSource(photo.key, 'screen'), signal: attempt.signal };
      // By way of the cache, so that half a file is never taken for the photo.
      await files.keep(await files.download(source, photo.key), pathOf(photo));
    } finally {
      clearTimeout(limit);
    }
  }

  async function keep(photo, isStopped) {
    const isHere = await files.has(pathOf(photo));
    if (isStopped()) return;
    if (!isHere) await download(photo);
    if (isAmong(kept.all(), photo)) return;
    await kept.add(photo);
    // An upload that ended just then has taken the file with it, so another pass checks.
    lane.run();
  }

  const lane = createLane(
    async (isStopped) => {
      const wanted = await localCopy.read((records) => readWanted(records, held.all()));
      for (const photo of kept.all()) if (!isAmong(wanted, photo)) await unkeep(photo);
      let isDone = true;
      for (const photo of wanted) await keep(photo, isStopped).catch(() => (isDone = false));
      return isDone;
    },
    connection,
    () => underWay?.abort(),
  );
  localCopy.subscribe((types) => WATCHED_TYPES.some((type) => types.has(type)) && lane.run());
  return lane;
}
