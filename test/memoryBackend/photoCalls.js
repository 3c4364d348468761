import {
  Refusal,
  gone,
  idTaken,
  isPhotoFor,
  notFound,
  parseInput,
  uploadInput,
} from '@hibinoki/domain';
import { userOf } from './accountCalls.js';

/** An upload's body holds its `file` as `{ bytes, width, height }`. Every size is served as it came. */
export function photoCalls(state) {
  const { records, now } = state;
  const files = new Map();

  function keep({ key, ...use }, { bytes, width, height }) {
    if (!width) throw new Refusal(415, 'unsupportedType', { file: 'notAPhoto' });
    files.set(key, bytes);
    records.save('media', { id: key, ...use, width, height, createdAt: now() });
  }

  return {
    'POST /media'(request) {
      const userId = userOf(state, request).id;
      const upload = parseInput(uploadInput, request.body);
      records.familyOf({ type: 'family', id: upload.familyId }, userId);
      if (!records.find('media', upload.key)) keep(upload, request.body.file);

      const change = records.find('media', upload.key);
      if (change.deleted) throw gone();
      if (!isPhotoFor(change.record, upload)) throw idTaken();
      const { id, width, height } = change.record;
      return { key: id, width, height, changes: [change] };
    },

    'GET /media/:key'(request) {
      const { key } = request.params;
      records.familyOf({ type: 'media', id: key }, userOf(state, request).id);
      if (records.find('media', key).deleted) throw notFound();
      return files.get(key);
    },
  };
}
