import { Refusal, photoKeysIn } from '@hibinoki/domain';
import { isWorthRetrying } from '../../api/createApi.js';
import { createLane } from '../sync/createLane.js';

// A photo may take minutes on a slow line, so only a spell with no progress ends a try.
const STALL_MS = 60_000;

// Without the outbox laid over it: an edit there may yet be refused.
const ON_SERVER = 'SELECT body FROM confirmed WHERE type = ? AND id = ?';

/** Sends each held photo that a `record` on the server names, one at a time and in order. */
export function createUploader({ api, files, held, pathOf, forget, progress, ...account }) {
  const { outbox, localCopy, connection } = account;
  let underWay;

  async function transfer(photo) {
    const { key, familyId, purpose } = photo;
    const attempt = (underWay = new AbortController());
    let stall;
    const onProgress = (fraction) => {
      clearTimeout(stall);
      stall = setTimeout(() => attempt.abort(), STALL_MS);
      progress.setState({ [key]: fraction });
    };
    onProgress(0);
    try {
      const form = { fields: { familyId, key, purpose }, signal: attempt.signal, onProgress };
      return await files.upload(pathOf(photo), { ...api.addressOf('/media'), ...form });
    } finally {
      clearTimeout(stall);
      progress.setState({}, true);
    }
  }

  async function upload(photo) {
    const { type, id } = photo.record;
    const [known] = await localCopy.read((records) => records.selectRecords(ON_SERVER, [type, id]));
    // A deleted record is null, and so names no photo.
    const isTakenOut = known !== undefined && !photoKeysIn(type, known).includes(photo.key);
    if (isTakenOut) return held.amend(photo, { record: null, refusal: null });
    if (photo.refusal) return;

    if (!(await files.has(pathOf(photo)))) throw new Refusal(415, 'unsupportedType');
    const { changes } = await api('post', '/media', { adapter: () => transfer(photo) });
    await localCopy.storeChanges(changes);
    await forget(photo);
  }

  return createLane(
    async (isStopped) => {
      let isDone = true;
      for (const photo of held.all().filter(({ record }) => record)) {
        // A write that is still to go may delete the record, or take this photo out of it.
        if (isStopped() || outbox.waiting().some(({ write }) => write.id === photo.record.id))
          continue;
        try {
          await upload(photo);
        } catch (error) {
          if (error.status === 500) isDone = false;
          else if (isWorthRetrying(error)) throw error;
          else await held.setRefusal(photo, { code: error.code });
        }
      }
      return isDone;
    },
    connection,
    () => underWay?.abort(),
  );
}
