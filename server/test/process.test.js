import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { administer } from '../../dev/launcher/database.js';
import { assertRefused } from '../../test/support/assertRefused.js';
import { until } from '../../test/support/nodePhone.js';
import { careFields, logCare, newFamily, recordsOf } from '../../test/support/people.js';
import { spawnServer } from '../../test/support/spawnServer.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);

const isWaitingForLock = () =>
  server.db.one(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );

test('it refuses to start without its settings, and names each one', async () => {
  const ended = await spawnServer(server, { PORT: 'eighty', SMTP_URL: '' }).ended;
  assert.deepEqual(ended, {
    exitCode: 1,
    stderr: 'PORT must be a whole number up to 65535.\nSMTP_URL is not set.\n',
  });
});

for (const TZ of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`a date stays the same date on a server in ${TZ}`, async (t) => {
    const running = spawnServer(server, { TZ });
    t.after(() => running.stop());
    const { owner, child } = await newFamily(await running.listening, {
      child: { birthDate: '2025-03-01' },
    });
    assert.equal((await recordsOf(owner, child, 'child'))[0].birthDate, '2025-03-01');
  });
}

test('on SIGTERM it finishes the write in progress, then exits cleanly', async () => {
  const running = spawnServer(server);
  const { owner, family, child } = await newFamily(await running.listening);
  const [written, ended] = await server.db.transaction(async (tx) => {
    await tx.all('SELECT FROM family_counters WHERE family_id = $1 FOR UPDATE', [family.id]);
    const writing = logCare(owner, child);
    await until(isWaitingForLock);
    return [writing, running.stop('SIGTERM')];
  });
  assert.equal((await written).childId, child.id);
  assert.deepEqual(await ended, { exitCode: 0, stderr: '' });
});

test('unreadable requests get a clear refusal', async () => {
  const { owner } = await newFamily(server.url);
  const send = async (body) => {
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${owner.token}` };
    const reply = await fetch(`${server.url}/care-events`, { method: 'POST', headers, body });
    return { status: reply.status, body: await reply.json() };
  };
  for (const body of ['{"id":', '[]', 'null', '']) await assertRefused(send(body), 400, 'invalid');
  await assertRefused(send(`"${'a'.repeat(300_000)}"`), 413, 'tooLarge');
  await assertRefused(owner.call('delete', '/care-events/%E0'), 400, 'invalid');
  await assertRefused(owner.call('delete', '/care-events/7'), 404, 'notFound');
});

test('it answers 503 while the database is away, and carries on when it is back', async (t) => {
  const running = spawnServer(server);
  t.after(() => running.stop());
  const { owner, child } = await newFamily(await running.listening);
  const allow = (value) =>
    administer(server.databaseUrl, (name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${value}`);

  await allow(false);
  await administer(
    server.databaseUrl,
    (name) =>
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE '"' || datname || '"' = '${name}'`,
  );
  await assertRefused(owner.call('get', '/health'), 503, 'databaseAway');
  await assertRefused(owner.call('post', '/care-events', careFields(child)), 503, 'databaseAway');

  await allow(true);
  assert.equal((await logCare(owner, child)).childId, child.id);
});
