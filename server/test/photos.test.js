import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { photoForm } from '../../dev/sample/photoForm.js';
import { assertRefused } from '../../test/support/assertRefused.js';
import { until } from '../../test/support/nodePhone.js';
import { entryFields, familyDetails, newFamily, recordsOf } from '../../test/support/people.js';
import {
  cameraJpeg,
  colourOf,
  coloursOf,
  plainImage,
  plainJpeg,
  shapeOf,
  transparentPng,
} from '../../test/support/pictures.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);

const { owner, member, family, child } = await newFamily(server.url);
const jpeg = await plainJpeg();
const fromCamera = await cameraJpeg(60);
const formOf = (bytes, fields, name) =>
  photoForm({ familyId: family.id, key: randomUUID(), purpose: 'diary', ...fields }, bytes, name);
const upload = (...form) => owner.call('post', '/media', formOf(...form));
const staged = () => readdir(server.context.photoFiles.incoming);

test('a photo is served upright in three sizes, with nothing of its place or name', async () => {
  const { body } = await upload(fromCamera, {}, 'Sakura-cho 1-2-3.jpg');
  assert.deepEqual([body.width, body.height], [3024, 4032]);
  assert.ok((await sharp(fromCamera).metadata()).exif);

  const SHAPES = { '': '3024×4032', '?size=screen': '1200×1600', '?size=thumb': '360×480' };
  for (const [query, shape] of Object.entries(SHAPES)) {
    const { body: bytes, headers } = await member.call('get', `/media/${body.key}${query}`);
    const { exif, xmp, iptc, icc, comments } = await sharp(bytes).metadata();
    assert.equal(await shapeOf(bytes), `jpeg ${shape}`);
    assert.equal(exif ?? xmp ?? iptc ?? icc ?? comments, undefined);
    assert.equal(headers.get('Content-Type'), 'image/jpeg');
    assert.match(headers.get('Cache-Control'), /^private, max-age/);
    assert.match(headers.get('Vary'), /Authorization/);
    assert.doesNotMatch(JSON.stringify([...headers, body, server.logLines]), /Sakura/);
  }
  await assertRefused(member.call('get', `/media/${body.key}?size=huge`), 400, 'invalid');
});

const COLOUR_CASES = {
  'a transparent PNG': [transparentPng, 'white'],
  'a CMYK JPEG': [() => plainImage('red').withIccProfile('cmyk').jpeg().toBuffer(), 'red'],
  'a wide-gamut JPEG': [() => plainImage('green').withIccProfile('p3').jpeg().toBuffer(), 'green'],
};
for (const [kind, [make, colour]] of Object.entries(COLOUR_CASES)) {
  test(`${kind} comes out ${colour}, in sRGB`, async () => {
    const served = await owner.get(`/media/${await owner.addPhoto(family, await make())}`);
    assert.deepEqual(
      [await colourOf(served), (await sharp(served).metadata()).space],
      [colour, 'srgb'],
    );
  });
}

/** sharp cannot write HEVC, so this is its AVIF under HEIC's labels. */
async function heic() {
  const avif = (await plainImage('red').avif().toBuffer()).toString('latin1');
  return Buffer.from(avif.replaceAll('avif', 'heic').replace('av01', 'hvc1'), 'latin1');
}

function claimingSize(width, height) {
  const bytes = Buffer.from(jpeg);
  const frame = bytes.indexOf('ffc0', 'hex');
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

const NOT_A_PHOTO = [415, 'unsupportedType', { file: 'notAPhoto' }];
const REFUSED = {
  'a HEIC labelled as JPEG': [heic, NOT_A_PHOTO],
  'a drawing': [
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    NOT_A_PHOTO,
  ],
  'a document': [() => '%PDF-1.7', NOT_A_PHOTO],
  'an empty file': [() => '', NOT_A_PHOTO],
  'half of a photo': [() => fromCamera.subarray(0, 200_000), NOT_A_PHOTO],
  'a file past 10 MB': [
    () => Buffer.concat([jpeg], 10 * 1024 * 1024 + 1),
    [413, 'tooLarge', { file: 'tooLarge' }],
  ],
  'a photo past 120 megapixels': [
    () => claimingSize(12_000, 10_001),
    [413, 'tooLarge', { file: 'tooManyPixels' }],
  ],
};
for (const [kind, [make, refusal]] of Object.entries(REFUSED)) {
  test(`${kind} is refused, and leaves nothing behind`, async () => {
    const key = randomUUID();
    await assertRefused(upload(await make(), { key }), ...refusal);
    await assertRefused(owner.call('get', `/media/${key}`), 404, 'notFound');
    assert.deepEqual(await staged(), []);
  });
}

test('a form that is wrong is refused by name', async () => {
  await assertRefused(upload(jpeg, { key: 'IMG_1', purpose: 'avatar' }), 400, 'invalid', {
    key: 'invalid',
    purpose: 'invalid',
  });
  await assertRefused(owner.call('post', '/media', {}), 400, 'invalid', { file: 'required' });
  await assertRefused(
    owner.call('post', '/media', 'x', { 'Content-Type': 'multipart/form-data' }),
    400,
    'invalid',
  );
});

test('a line that drops during an upload leaves no file', async () => {
  const encoded = new Response(formOf(fromCamera));
  const headers = {
    Authorization: `Bearer ${owner.token}`,
    'Content-Type': encoded.headers.get('Content-Type'),
  };
  const sending = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {});
  sending.write(Buffer.from(await encoded.arrayBuffer(), 0, 100_000));
  await until(async () => (await staged()).length === 1);
  sending.destroy();
  await until(async () => (await staged()).length === 0);
});

test('a key’s first upload fixes its bytes, family and purpose', async () => {
  const key = randomUUID();
  await Promise.all([1, 2, 3].map(() => owner.addPhoto(family, jpeg, { key })));
  await member.addPhoto(family, await plainJpeg('blue'), { key });
  assert.deepEqual(await coloursOf(member, [key]), ['red']);
  const listed = (await recordsOf(member, child, 'media')).find(({ id }) => id === key);
  assert.deepEqual(
    [listed.purpose, listed.width, listed.height, await staged()],
    ['diary', 60, 40, []],
  );

  const other = await owner.post('/families', familyDetails());
  await assertRefused(upload(jpeg, { key, purpose: 'health' }), 409, 'idTaken');
  await assertRefused(upload(jpeg, { key, familyId: other.family.id }), 409, 'idTaken');
});

test('an entry takes no health image, and no photo of its author’s other family', async () => {
  const other = await owner.post('/families', familyDetails());
  for (const use of [{ purpose: 'health' }, { familyId: other.family.id }]) {
    const fields = entryFields(child, { photoKeys: [await owner.addPhoto(family, jpeg, use)] });
    await assertRefused(owner.call('post', '/entries', fields), 400, 'invalid', {
      photoKeys: 'wrongPhoto',
    });
  }
});
