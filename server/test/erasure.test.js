import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import {
  SAMPLE_PASSWORD as password,
  seedSampleFamily,
} from '../../dev/sample/seedSampleFamily.js';
import { assertRefused } from '../../test/support/assertRefused.js';
import { requestCode } from '../../test/support/mailCodes.js';
import { deletionOf } from '../../test/support/membership.js';
import {
  PASSWORD,
  careFields,
  familyDetails,
  newFamily,
  shareEntry,
  writeEntry,
} from '../../test/support/people.js';
import { coloursOf, plainJpeg } from '../../test/support/pictures.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const jpeg = await plainJpeg();
const withKey = () => ({ 'Idempotency-Key': randomUUID() });

async function emptyServer(t) {
  const server = await startTestServer();
  t.after(server.close);
  return server;
}

/** The tables, out of all in the schema, that have a row whose text matches `pattern`. */
async function tablesHolding({ db }, pattern = '') {
  const tables = await db.all(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT LIKE '%migrations' ORDER BY name`,
  );
  const found = [];
  for (const { name } of tables) {
    if (await db.one(`SELECT FROM ${name} r WHERE r::text ~ $1`, [pattern])) found.push(name);
  }
  return found;
}

const filesOf = ({ mediaDir }) => readdir(mediaDir, { recursive: true });

test('nothing of a deleted family remains in any table or on disk', async (t) => {
  const server = await emptyServer(t);
  const { mother, family, baby } = await seedSampleFamily(server.url);
  await shareEntry(mother, await writeEntry(mother, baby), server.inbox);
  await mother.post('/care-events', careFields(baby), withKey());
  assert.ok((await filesOf(server)).includes(family.id));

  await mother.post(`/families/${family.id}/deletion`, { password });
  assert.deepEqual(await tablesHolding(server), ['sign_ins', 'throttles', 'users']);
  assert.deepEqual(await filesOf(server), ['incoming']);
});

test('a family goes with its owner’s account, but no photo goes with a refused deletion', async (t) => {
  const server = await emptyServer(t);
  const { owner, family } = await newFamily(server.url);
  const { family: other } = await owner.post('/families', familyDetails());
  // The server comes to this one first, and only then finds the other undecided.
  const first = family.id < other.id ? family : other;
  const key = await owner.addPhoto(first, jpeg);

  await assertRefused(owner.call('post', '/me/deletion', deletionOf([first])), 409, 'ownsFamily');
  assert.deepEqual(await coloursOf(owner, [key]), ['red']);

  await owner.post('/me/deletion', deletionOf([family, other]));
  assert.deepEqual(await tablesHolding(server), ['sign_ins', 'throttles', 'users']);
  assert.deepEqual(await filesOf(server), ['incoming']);
});

test('an account erased with its diary leaves no trace, and takes no photo of anyone else’s', async (t) => {
  const server = await emptyServer(t);
  const { owner, member, family, child } = await newFamily(server.url);
  const [shown, takenOut] = [
    await member.addPhoto(family, jpeg),
    await member.addPhoto(family, jpeg),
  ];
  const borrowed = await owner.addPhoto(family, jpeg);
  const entry = await writeEntry(member, child, {
    text: 'My own words',
    photoKeys: [shown, borrowed],
  });
  await writeEntry(owner, child, { photoKeys: [shown] });
  const { share } = await shareEntry(member, entry, server.inbox);
  await member.post('/comments', { id: randomUUID(), entryId: entry.id, text: 'So' }, withKey());
  await member.post('/support', { message: 'Goodbye' }, withKey());
  await member.post('/me/push-token', { pushToken: 'his phone' });
  await requestCode(server, member);
  const { id, email } = member.user;
  const traces = [id, email, ',Ken,', entry.text, 'his phone', ...share.recipients].join('|');
  assert.ok((await tablesHolding(server, traces)).length > 10);

  await member.post('/me/deletion', { password: PASSWORD, erasesDiary: true });
  assert.deepEqual(await tablesHolding(server, traces), []);
  assert.doesNotMatch((await filesOf(server)).join(), new RegExp(`${shown}|${takenOut}`));
  assert.deepEqual(await coloursOf(owner, [borrowed]), ['red']);
});
