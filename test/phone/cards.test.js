import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { DEPARTURES } from '../support/departures.js';
import { nodePhone, until } from '../support/nodePhone.js';
import { entryFields, newFamily } from '../support/people.js';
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
  const upload = async (colour, fields) =>
    owner.addPhoto(family, await plainJpeg(colour), { purpose: 'health', ...fields });
  return {
    ...people,
    phone,
    files,
    upload,
    setCard: (subsidyCardKey) =>
      owner.create('/health-profiles', { childId: child.id, subsidyCardKey }),
    /** The colours of the photos on the phone, once it has synced and fetched what it wants. */
    async onPhone() {
      await phone.sync();
      await phone.account.send();
      return (await Promise.all([...files.disk.values()].map(colourOf))).sort();
    },
  };
}

test('cards reach a phone unasked, and leave it when replaced or deleted', async (t) => {
  const { owner, family, child, upload, setCard, onPhone } = await setUp(t);
  const clinic = await owner.create('/clinics', {
    familyId: family.id,
    name: 'Aoba',
    insuranceCardKey: await upload('blue'),
  });
  await owner.create('/visits', {
    childId: child.id,
    date: '2025-06-10',
    symptoms: 'A rash',
    photoKeys: [await upload('white')],
  });
  const key = randomUUID();
  await setCard(key);
  assert.deepEqual(await onPhone(), ['blue']);
  await upload('red', { key });
  assert.deepEqual(await onPhone(), ['blue', 'red']);

  await setCard(await upload('green'));
  await owner.delete(`/clinics/${clinic.id}`);
  assert.deepEqual(await onPhone(), ['green']);
});

test('a download that fails is tried again after a restart', async (t) => {
  const { phone, files, upload, setCard, onPhone } = await setUp(t);
  const broken = t.mock.method(files, 'download', dropLine).mock;
  await setCard(await upload('red'));
  assert.deepEqual([await onPhone(), phone.account.photos.kept.all()], [[], []]);
  broken.restore();
  await phone.restart();
  await until(() => phone.account.photos.kept.all().length === 1);
  assert.deepEqual(await onPhone(), ['red']);
});

test('the phone that photographed a card keeps it without fetching it back', async (t) => {
  const { phone, files, owner, family, child, onPhone } = await setUp(t);
  t.mock.method(files, 'download', dropLine);
  const key = randomUUID();
  files.disk.set('file:///cache/picked', await plainJpeg('red'));
  await phone.account.photos.hold(
    { key, familyId: family.id, purpose: 'health' },
    'file:///cache/picked',
  );
  await phone.account.write({
    type: 'healthProfile',
    op: 'create',
    fields: { childId: child.id, subsidyCardKey: key },
  });
  assert.deepEqual([await onPhone(), await coloursOf(owner, [key])], [['red'], ['red']]);
  await phone.restart();
  assert.deepEqual([await onPhone(), phone.account.photos.held.all()], [['red'], []]);
});

test('a card cannot enter the diary, nor a diary photo become a card', async (t) => {
  const { owner, child, upload, setCard, onPhone } = await setUp(t);
  const entry = entryFields(child, { photoKeys: [await upload('red')] });
  await assertRefused(owner.call('post', '/entries', entry), 400, 'invalid', {
    photoKeys: 'wrongPhoto',
  });
  await assert.rejects(setCard(await upload('blue', { purpose: 'diary' })), /wrongPhoto/);

  const key = randomUUID();
  await setCard(key);
  await upload('blue', { key, purpose: 'diary' });
  assert.deepEqual(await onPhone(), []);
});

const ENDINGS = {
  ...DEPARTURES,
  async 'an expired sign-in'({ phone, member }) {
    await member.post('/auth/logout');
    await assert.rejects(phone.sync());
    // Waits its turn behind the closing of the account.
    await phone.services.auth.restore();
  },
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`${ending} takes the cards off the phone`, async (t) => {
    const scene = await setUp(t);
    await scene.setCard(await scene.upload('red'));
    assert.deepEqual(await scene.onPhone(), ['red']);
    await end({ ...scene, server });
    assert.equal(scene.files.disk.size, 0);
  });
}

test('a download that ends during a sign-out leaves nothing behind', async (t) => {
  const { phone, files, upload, setCard } = await setUp(t);
  const { download } = files;
  t.mock.method(files, 'download', async (source, name) => {
    const [uri] = await Promise.all([download(source, name), once(source.signal, 'abort')]);
    return uri;
  });
  await setCard(await upload('red'));
  await phone.sync();
  await until(() => files.disk.size === 1);
  await phone.services.auth.signOut();
  assert.equal(files.disk.size, 0);
});
