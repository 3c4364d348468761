// Follows the steps in docs/production.md.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { faultyLine } from '../support/faultyLine.js';
import { nodePhone } from '../support/nodePhone.js';
import { apiClient, careFields, logCare, newFamily, pull } from '../support/people.js';
import { plainJpeg } from '../support/pictures.js';
import { spawnServer } from '../support/spawnServer.js';
import { createTestDatabase, startTestServer } from '../support/startTestServer.js';

const run = (program, options, input) => execFileSync(program, options, { input });

/** A synced phone, and a backup of that moment. `restore` moves the phone's line to a server run from it. */
async function backedUp(t) {
  const server = await startTestServer();
  const line = await faultyLine(server.url);
  const { owner, family, child } = await newFamily(line.url);
  await logCare(owner, child, { note: 'backed up' });
  const photoKey = await owner.addPhoto(family, await plainJpeg());
  const phone = await nodePhone(t, line.url, owner);

  const dump = run('pg_dump', ['--format=custom', server.databaseUrl]);
  const photos = run('tar', ['-C', server.mediaDir, '--exclude=incoming', '-cf', '-', '.']);

  let database, restored;
  async function restore() {
    database = await createTestDatabase();
    const mediaDir = await mkdtemp(join(server.mediaDir, 'restored-'));
    run('pg_restore', ['--no-owner', '--single-transaction', '--dbname', database.url], dump);
    run('tar', ['-C', mediaDir, '-xf', '-'], photos);
    restored = spawnServer({ ...server, databaseUrl: database.url, mediaDir });
    line.target = await restored.listening;
  }
  t.after(async () => {
    await Promise.all([line.close(), restored?.stop()]);
    await Promise.all([server.close(), database?.drop()]);
  });

  const tap = (note) =>
    phone.account.write({ type: 'careEvent', op: 'create', fields: careFields(child, { note }) });
  const notes = async () =>
    (await phone.list({ type: 'careEvent' })).map(({ note }) => note).sort();
  return { owner, child, phone, line, photoKey, restore, tap, notes };
}

test('an old cursor gets a 410 even once others have written past it, and the outbox is kept', async (t) => {
  const { owner, child, phone, line, photoKey, restore, tap, notes } = await backedUp(t);
  await tap('after the backup');
  await phone.sync();
  const { cursor } = await pull(owner, child);

  line.fault = () => 'down';
  await tap('unsent');
  await restore();
  const direct = apiClient(line.target, owner.token);
  for (const note of ['new 1', 'new 2']) await logCare(direct, child, { note });
  assert.equal(
    (await direct.call('get', `/children/${child.id}/changes?since=${cursor}`)).status,
    410,
  );
  assert.equal((await direct.call('get', `/media/${photoKey}`)).status, 200);

  line.fault = () => null;
  await phone.sync();
  assert.deepEqual(await notes(), ['backed up', 'new 1', 'new 2', 'unsent']);
});

test('a write that was answered after the backup, but never polled, is noticed too', async (t) => {
  const { phone, restore, tap, notes } = await backedUp(t);
  await tap('after the backup');
  await phone.account.send();
  await restore();
  await phone.sync();
  assert.deepEqual(await notes(), ['backed up']);
});

test('a child who was deleted after the backup comes back whole', async (t) => {
  const { child, phone, restore, notes } = await backedUp(t);
  await phone.account.write({ type: 'child', op: 'delete', id: child.id });
  await phone.sync();
  await restore();
  await phone.sync();
  assert.deepEqual(await notes(), ['backed up']);
});
