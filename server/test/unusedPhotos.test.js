import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { newFamily, recordsOf, writeEntry } from '../../test/support/people.js';
import { coloursOf, plainJpeg } from '../../test/support/pictures.js';
import { startTestServer } from '../../test/support/startTestServer.js';
import { removeUnusedPhotos } from '../src/photos/removeUnusedPhotos.js';

const server = await startTestServer();
after(server.close);

const { photoFiles } = server.context;
const jpeg = await plainJpeg();

test('a photo goes once nothing has named it for 90 days', async () => {
  const { owner, family, child } = await newFamily(server.url);
  const keys = {};
  for (const name of ['shown', 'inHistory', 'namedLate', 'deletedLater', 'neverNamed']) {
    keys[name] = await owner.addPhoto(family, jpeg);
  }
  async function removedAfter(days) {
    server.clock.skipDays(days);
    await removeUnusedPhotos.run(server.context);
    const listed = (await recordsOf(owner, child, 'media')).map(({ id }) => id);
    assert.deepEqual((await readdir(join(server.mediaDir, family.id))).sort(), listed.sort());
    return Object.keys(keys).filter((name) => !listed.includes(keys[name]));
  }

  const { id, version: baseVersion } = await writeEntry(owner, child);
  await owner.patch(`/entries/${id}`, { photoKeys: [keys.inHistory], baseVersion });
  await owner.patch(`/entries/${id}`, { photoKeys: [keys.shown], baseVersion });
  const passing = await writeEntry(owner, child, { photoKeys: [keys.deletedLater] });
  await writeFile(join(photoFiles.incoming, 'left by a crash'), jpeg);

  assert.deepEqual(await removedAfter(0), []);
  assert.equal((await readdir(photoFiles.incoming)).length, 1);
  assert.deepEqual(await removedAfter(89), []);
  assert.deepEqual(await readdir(photoFiles.incoming), []);

  await writeEntry(owner, child, { photoKeys: [keys.namedLate] });
  await owner.delete(`/entries/${passing.id}`);
  assert.deepEqual(await removedAfter(1), ['neverNamed']);
  assert.deepEqual(await removedAfter(89), ['neverNamed']);
  assert.deepEqual(await removedAfter(1), ['deletedLater', 'neverNamed']);
});

test('one call erases one family’s files, and no other’s', async () => {
  const [ours, theirs] = await Promise.all([newFamily(server.url), newFamily(server.url)]);
  await ours.owner.addPhoto(ours.family, jpeg);
  const kept = await theirs.owner.addPhoto(theirs.family, jpeg);
  await photoFiles.remove(ours.family.id);
  assert.ok(!(await readdir(server.mediaDir)).includes(ours.family.id));
  assert.deepEqual(await coloursOf(theirs.owner, [kept]), ['red']);
});
