import { randomUUID } from 'node:crypto';
import { photoForm } from '../../../dev/sample/photoForm.js';
import { entryFields, newEmail, shareEntry, writeEntry } from '../../../test/support/people.js';
import { plainJpeg } from '../../../test/support/pictures.js';
import { ANYONE, AUTHOR, AUTHOR_OR_OWNER, MEMBERS, collectionRows } from '../accessRows.js';

const jpeg = await plainJpeg();
const edit = { text: 'Reworded' };
const entryIdIn = async ({ author, child }) => (await writeEntry(author, child)).id;

async function sharedPhoto({ server, author, family, child }) {
  const key = await author.addPhoto(family, jpeg);
  const entry = await writeEntry(author, child, { photoKeys: [key] });
  const { share, path } = await shareEntry(author, entry, server.inbox);
  return { share: `/shares/${share.id}`, page: path, photo: `${path}/media/${key}` };
}
const asking = (part) => async (scene) => [(await sharedPhoto(scene))[part]];

export default {
  ...collectionRows('/entries', {
    fields: ({ child }) => entryFields(child),
    edit,
    update: AUTHOR,
  }),
  ...collectionRows('/comments', {
    fields: async (scene) => ({ entryId: await entryIdIn(scene), text: 'Lovely' }),
    edit,
    update: AUTHOR,
  }),
  'POST /media': {
    statuses: MEMBERS,
    request: ({ family }) => [
      '/media',
      photoForm({ familyId: family.id, key: randomUUID(), purpose: 'diary' }, jpeg),
    ],
  },
  'GET /media/:key': {
    statuses: MEMBERS,
    request: async ({ author, family }) => [`/media/${await author.addPhoto(family, jpeg)}`],
  },
  'POST /entries/:id/share': {
    statuses: MEMBERS,
    request: async (scene) => [
      `/entries/${await entryIdIn(scene)}/share`,
      { recipients: [newEmail()] },
    ],
  },
  'DELETE /shares/:id': { statuses: AUTHOR_OR_OWNER, request: asking('share') },
  'GET /s/:token': { statuses: ANYONE, request: asking('page') },
  'GET /s/:token/media/:key': { statuses: ANYONE, request: asking('photo') },
  'GET /join/:code': { statuses: ANYONE, request: () => ['/join/ABCDE23456'] },
};
