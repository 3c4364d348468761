import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { unsentPhotos } from '@hibinoki/app/src/services/photos/openPhotos.js';
import { DEPARTURES } from '../support/departures.js';
import { nodePhone, until } from '../support/nodePhone.js';
import { PASSWORD, careFields, entryFields, newFamily, recordsOf } from '../support/people.js';
import { colourOf, coloursOf, plainJpeg } from '../support/pictures.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.close);

const dropLine = () => Promise.reject(new Error('The connection was lost'));

async function setUp(t) {
  const people = await newFamily(server.url);
  const { owner, member, family, child } = people;
  const phone = await nodePhone(t, server.url, member);
  const { files } = phone.device;
  const { upload } = files;
  const familyId = family.id;

  async function pick(colour) {
    const key = randomUUID();
    files.disk.set(`file:///cache/${key}`, colour ? await plainJpeg(colour) : 'not a photo');
    await phone.account.photos.hold({ key, familyId, purpose: 'diary' }, `file:///cache/${key}`);
    return key;
  }
  const write = (op, id, fields) => phone.account.write({ type: 'entry', op, id, fields });
  return {
    ...people,
    phone,
    files,
    upload,
    pick,
    write,
    /** From now on `fault` answers for each upload whose key it does not spare. */
    breakUploads: (fault, spared) =>
      t.mock.method(files, 'upload', (path, form) =>
        (form.fields.key === spared ? upload : fault)(path, form),
      ).mock,
    post: (photoKeys, id) => write('create', id, entryFields(child, { photoKeys })),
    draft: (photoKeys, id = randomUUID()) =>
      phone.account.drafts.keep({
        name: id,
        familyId,
        target: { type: 'entry', op: 'create', id },
        values: { photoKeys },
      }),
    unsent: () => unsentPhotos(phone.account.photos.held.all(), phone.entries()),
    arrived: async () =>
      coloursOf(
        owner,
        (await recordsOf(owner, child, 'media')).map(({ id }) => id),
      ),
  };
}

test('the line drops during photo 2 of 3, an update moves the files, and all arrive in order', async (t) => {
  const { phone, files, owner, child, breakUploads, pick, post, unsent, arrived } = await setUp(t);
  const keys = [await pick('red'), await pick('green'), await pick('blue')];
  const broken = breakUploads(dropLine, keys[0]);
  await post(keys);
  await until(() => broken.callCount() >= 2);
  assert.deepEqual((await recordsOf(owner, child, 'entry'))[0].photoKeys, keys);
  assert.deepEqual([await arrived(), unsent().length], [['red'], 2]);

  phone.account.stop();
  await files.clearCaches();
  files.moveDocuments('file:///updated/documents');
  broken.restore();
  await phone.restart();
  await until(() => files.disk.size === 0);
  assert.deepEqual([await arrived(), unsent()], [['red', 'green', 'blue'], []]);
});

test('a photo whose reply is lost is tried again by itself, and arrives once', async (t) => {
  const { upload, breakUploads, pick, post, unsent, arrived } = await setUp(t);
  const broken = breakUploads((...request) =>
    upload(...request).then(() => ({ status: 200, data: '<h1>Hotel</h1>' })),
  );
  await post([await pick('red')]);
  await until(() => broken.callCount() > 0);
  broken.restore();
  await until(() => unsent().length === 0);
  assert.deepEqual(await arrived(), ['red']);
});

test('an unreadable and a missing photo show as failed, and the good one arrives', async (t) => {
  const { files, pick, post, unsent, arrived } = await setUp(t);
  const missing = await pick('red');
  files.disk.clear();
  await post([missing, await pick(), await pick('green')]);
  await until(() => unsent().length === 2);
  assert.deepEqual(await arrived(), ['green']);
  assert.deepEqual(
    unsent().map(({ refusal }) => refusal.code),
    ['unsupportedType', 'unsupportedType'],
  );
});

test('a failed photo stops counting once its entry no longer has it', async (t) => {
  const { phone, pick, post, write, unsent } = await setUp(t);
  const { id } = await post([await pick()]);
  await until(() => unsent()[0].refusal);
  await write('update', id, { photoKeys: [] });
  await phone.sync();
  await phone.account.photos.run();
  assert.deepEqual(unsent(), []);
});

test('a photo still goes when the edit that took it out is refused', async (t) => {
  const { phone, breakUploads, pick, post, write, arrived } = await setUp(t);
  const broken = breakUploads(dropLine);
  const { id } = await post([await pick('red')]);
  await phone.sync();
  t.mock.method(phone.device, 'newId', () => 'a key that the server refuses');
  await write('update', id, { photoKeys: [] });
  await phone.sync();
  broken.restore();
  await phone.sync();
  assert.deepEqual([phone.entries()[0].refusal.code, await arrived()], ['invalid', ['red']]);
});

test('a diaper does not wait for a photo that hangs', async (t) => {
  const { phone, owner, child, breakUploads, pick, post, unsent } = await setUp(t);
  const hanging = breakUploads((_path, { signal }) => once(signal, 'abort').then(dropLine));
  await post([await pick('red')]);
  await until(() => hanging.callCount() > 0);
  await phone.account.write({
    type: 'careEvent',
    op: 'create',
    fields: careFields(child, { type: 'diaper' }),
  });
  await until(async () => (await recordsOf(owner, child, 'careEvent')).length === 1);
  assert.equal(unsent().length, 1);
});

test('a photo never leaves the phone from a draft, or after its entry is deleted', async (t) => {
  const { phone, files, pick, post, write, draft, unsent, arrived } = await setUp(t);
  const id = randomUUID();
  await draft([await pick('red')]);
  await pick('green');
  await Promise.all([post([await pick('blue')], id), write('delete', id)]);
  await phone.sync();
  await until(() => unsent().length === 0);
  await phone.restart();
  await phone.sync();
  assert.deepEqual(
    [await arrived(), await Promise.all([...files.disk.values()].map(colourOf))],
    [[], ['red']],
  );
});

test('a draft that was saved just before a crash does not come back', async (t) => {
  const { phone, post, draft } = await setUp(t);
  await draft([], (await post([])).id);
  await phone.sync();
  await phone.restart();
  assert.deepEqual(phone.account.drafts.all(), []);
});

test('a 401 keeps unsent photos and drafts for that person’s next sign-in', async (t) => {
  const { phone, member, upload, breakUploads, pick, post, draft, unsent, arrived } =
    await setUp(t);
  const expiring = breakUploads((...request) =>
    member.post('/auth/logout').then(() => upload(...request)),
  );
  await draft([]);
  await post([await pick('red')]);
  await until(() => phone.auth.wasExpired);

  expiring.restore();
  await phone.signIn(
    await member.post('/auth/login', { email: member.user.email, password: PASSWORD }),
  );
  await until(() => unsent().length === 0);
  assert.deepEqual([await arrived(), phone.account.drafts.all().length], [['red'], 1]);
});

for (const [departure, depart] of Object.entries(DEPARTURES)) {
  test(`${departure} erases waiting photos, drafts and cached images`, async (t) => {
    const scene = await setUp(t);
    const { phone, files, breakUploads, pick, post, draft } = scene;
    breakUploads(dropLine);
    await draft([await pick('red')]);
    await post([await pick('green')]);
    await phone.sync();
    files.disk.set('file:///cache/seen earlier', 'bytes');
    assert.equal(files.disk.size, 3);

    await depart({ ...scene, server });
    const stored = (await phone.device.storage.getAllKeys()).filter((key) =>
      /drafts|photos/.test(key),
    );
    assert.deepEqual([files.disk.size, stored], [0, []]);
  });
}
