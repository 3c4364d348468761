import { readFile } from 'node:fs/promises';
import { newFamily, recordsOf } from '../support/people.js';
import {
  cameraJpeg,
  colourOf,
  coloursOf,
  plainJpeg,
  shapeOf,
  transparentPng,
} from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const asFile = async (bytes, mimeType = 'image/jpeg') => ({
  name: 'photo',
  mimeType,
  buffer: await bytes,
});

async function writeWithPhotos(phone, files) {
  await phone.openTab('Diary');
  await phone.tap('Write an entry');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Library'),
  ]);
  await chooser.setFiles(await Promise.all(files));
}

test('an entry with three photos is written with no signal, and its text arrives first', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url);
  const [mother, father] = await Promise.all([openPhone(owner), openPhone(member)]);
  await Promise.all([mother.openTab('Diary'), father.openTab('Diary')]);
  await father.goOffline();
  await writeWithPhotos(
    father,
    ['green', 'white', 'red', 'blue'].map((colour) => asFile(plainJpeg(colour))),
  );
  await expect(father.text('4 of 10 photos')).toBeVisible();
  await father.tap('Remove photo 2');
  await father.tap('Move photo 2 earlier');
  await father.type('What happened', 'In the waiting room');

  await father.restart();
  await father.openTab('Diary');
  await father.tap(/Continue your draft/);
  await father.tap('Save');
  await expect(father.button('4 not sent')).toBeVisible();
  await father.restart();
  await father.openTab('Diary');
  await expect(father.item('entry').locator('img')).toHaveCount(3);
  await expect(father.button(/Continue your draft/)).toBeHidden();
  await father.openTab('More');
  await father.tap('Sign out');
  await expect(father.text(/4 changes have not been sent/)).toBeVisible();
  await father.answer('Cancel');

  let uploads = 0;
  await father.page.route('**/media', (route) =>
    (uploads += 1) === 1 ? route.continue() : route.abort(),
  );
  await father.goOnline();
  await expect(mother.item('entry')).toContainText('In the waiting room');
  await expect(mother.text('On its way')).toHaveCount(2);
  await father.page.unroute('**/media');
  await father.restart();
  await expect(mother.item('entry').locator('img')).toHaveCount(3);
  const [{ photoKeys }] = await recordsOf(owner, child, 'entry');
  expect(await coloursOf(owner, photoKeys)).toEqual(['red', 'green', 'blue']);

  await mother.item('entry').click();
  await mother.tap('Photo 1 of 3');
  await mother.tap('Next photo');
  await expect(mother.role('heading', 'Photo 2 of 3')).toBeVisible();
  await mother.item('photo-pager').hover();
  await expect(async () => {
    await mother.page.mouse.wheel(390, 0);
    expect(await mother.role('heading', 'Photo 3 of 3').count()).toBe(1);
  }).toPass();
  const [download] = await Promise.all([
    mother.page.waitForEvent('download'),
    mother.tap('Save or share'),
  ]);
  expect(await colourOf(await readFile(await download.path()))).toBe('blue');

  const last = mother.item('photo').last();
  await last.dblclick({ delay: 30 });
  await expect.poll(async () => (await last.boundingBox()).width).toBeGreaterThan(500);
});

test('a heavy portrait is shrunk upright, transparency turns white, and bad files are named', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url);
  const heavy = await cameraJpeg(97);
  expect(heavy.length).toBeGreaterThan(11_000_000);
  const phone = await openPhone(owner);
  await writeWithPhotos(phone, [
    asFile(plainJpeg()),
    asFile(Buffer.from('no photo')),
    asFile(transparentPng(), 'image/png'),
    asFile(heavy),
  ]);
  await expect(phone.text(/A photo could not be read/)).toBeVisible();
  await expect(phone.text('3 of 10 photos')).toBeVisible({ timeout: 60_000 });

  const refusal = { status: 415, json: { error: { code: 'unsupportedType' } } };
  await phone.page.route('**/media', (route) => route.fulfill(refusal), { times: 1 });
  await phone.tap('Save');
  await expect(phone.item('entry')).toContainText('Not sent');
  await phone.tap(/1 could not send/);
  await expect(phone.text(/could not be read as a photo/)).toBeVisible();
  await phone.tap('Discard');
  await phone.answer('Discard');
  await expect(phone.text('Everything is sent')).toBeVisible();

  const [{ photoKeys }] = await recordsOf(owner, child, 'entry');
  const [flattened, shrunk, ...others] = await Promise.all(
    photoKeys.map((key) => owner.get(`/media/${key}`)),
  );
  expect([await colourOf(flattened), await shapeOf(shrunk), others]).toEqual([
    'white',
    'jpeg 1536×2048',
    [],
  ]);
});
