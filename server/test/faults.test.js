import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { faultyLine } from '../../test/support/faultyLine.js';
import { nodePhone, until } from '../../test/support/nodePhone.js';
import {
  apiClient,
  careFields,
  logCare,
  newEmail,
  newFamily,
  recordsOf,
  writeEntry,
} from '../../test/support/people.js';
import { plainJpeg } from '../../test/support/pictures.js';
import { spawnServer } from '../../test/support/spawnServer.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const WRITES = 60;

const server = await startTestServer();
after(server.close);

async function runProcess(t, settings) {
  const running = spawnServer(server, { PGAPPNAME: 'spawned', ...settings });
  t.after(() => running.stop('SIGKILL'));
  return { ...running, url: await running.listening };
}

/** Drains a full outbox on each line while `disturb` keeps happening, and finds each write once. */
async function assertNothingLost(t, urls, disturb) {
  const { owner, member, child } = await newFamily(server.url);
  const [lines, phones, written] = [[], [], []];
  for (const [at, url] of urls.entries()) {
    const line = await faultyLine(url);
    t.after(line.close);
    const phone = await nodePhone(t, line.url, [owner, member][at]);
    line.fault = () => 'down';
    for (let count = 0; count < WRITES; count += 1) {
      written.push(
        await phone.account.write({ type: 'careEvent', op: 'create', fields: careFields(child) }),
      );
    }
    lines.push(line);
    phones.push(phone);
  }

  const unsent = () => phones.flatMap((phone) => phone.entries()).length;
  const send = () => phones.forEach((phone) => phone.account.send());
  for (const line of lines) line.fault = () => null;
  for (const left of [0.8, 0.5, 0.2, 0].map((share) => share * written.length)) {
    await until(() => (send(), unsent() <= left));
    if (left > 0) await disturb(lines);
  }

  const idsOf = (records) => records.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(await recordsOf(owner, child, 'careEvent')), idsOf(written));
  for (const phone of phones) {
    await phone.sync();
    assert.deepEqual(idsOf(await phone.list({ type: 'careEvent' })), idsOf(written));
  }
}

test('killing the server in the middle of writes loses and doubles none', async (t) => {
  let running = await runProcess(t);
  await assertNothingLost(t, [running.url], async ([line]) => {
    await running.stop('SIGKILL');
    running = await runProcess(t);
    line.target = running.url;
  });
});

test('cutting its database connections in the middle of writes loses and doubles none', async (t) => {
  const cut = () =>
    server.db.all(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                   WHERE datname = current_database() AND application_name = 'spawned'`);
  await assertNothingLost(t, [(await runProcess(t)).url], cut);
});

test('two processes serve one family, whichever a phone happens to reach', async (t) => {
  const urls = (await Promise.all([runProcess(t), runProcess(t)])).map(({ url }) => url);
  await assertNothingLost(
    t,
    urls,
    ([first, second]) => ([first.target, second.target] = [second.target, first.target]),
  );
});

test('a mail server that hangs holds up no write, and the share is then shown as failed', async (t) => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  t.after(() => silent.close());
  const { url } = await runProcess(t, { SMTP_URL: `smtp://127.0.0.1:${silent.address().port}` });
  const { owner, child } = await newFamily(url);

  const entry = await writeEntry(owner, child);
  const sharing = owner.post(`/entries/${entry.id}/share`, { recipients: [newEmail()] });
  await once(silent, 'connection');
  await logCare(owner, child);
  assert.equal(await Promise.race([sharing, wait(0, 'still waiting')]), 'still waiting');
  assert.equal((await sharing).share.status, 'failed');
});

test('while photos cannot be stored, records still can, and the same photo is taken later', async () => {
  const { owner, family, child } = await newFamily(server.url);
  const [key, jpeg] = [randomUUID(), await plainJpeg()];
  // Permissions do not stop root, but a file in the folder's place stops anyone.
  await rename(server.mediaDir, `${server.mediaDir}-aside`);
  await writeFile(server.mediaDir, '');
  await assert.rejects(owner.addPhoto(family, jpeg, { key }), /: 50\d/);
  await writeEntry(owner, child, { photoKeys: [key] });
  assert.deepEqual(await recordsOf(owner, child, 'media'), []);

  await rm(server.mediaDir);
  await rename(`${server.mediaDir}-aside`, server.mediaDir);
  await owner.addPhoto(family, jpeg, { key });
  assert.equal((await apiClient(server.url, owner.token).call('get', `/media/${key}`)).status, 200);
});
