import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import { fillCareLog } from '../../test/support/fillRecords.js';
import { careFields, logCare, newFamily, pull, recordsOf } from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);

test('polling during concurrent commits misses nothing and repeats nothing', async () => {
  const { owner, member, child } = await newFamily(server.url);
  let { cursor } = await pull(owner, child);
  const seen = [];
  const poll = async () => {
    const page = await pull(owner, child, cursor);
    seen.push(...page.changes.map(({ id }) => id));
    cursor = page.cursor;
  };

  const written = [];
  const writers = [owner, member, owner, member, owner, member].map(async (person) => {
    for (let count = 0; count < 30; count += 1) written.push((await logCare(person, child)).id);
  });
  let isWriting = true;
  const finished = Promise.all(writers).finally(() => (isWriting = false));
  while (isWriting) await poll();
  await finished;
  await poll();
  assert.deepEqual(seen.sort(), written.sort());
});

test('a long history comes in pages that add up to all of it', async () => {
  const people = await newFamily(server.url);
  await fillCareLog(server.db, people, 2100);
  assert.equal((await people.member.get(`/children/${people.child.id}/changes`)).hasMore, true);
  assert.equal((await recordsOf(people.member, people.child, 'careEvent')).length, 2100);
});

test('a cursor that the server never gave is refused', async () => {
  const { owner, child } = await newFamily(server.url);
  for (const since of ['abc', '-1', '1e3', '1&since=2', '9'.repeat(30)]) {
    await assertRefused(
      owner.call('get', `/children/${child.id}/changes?since=${since}`),
      400,
      'invalid',
    );
  }
});

test('two families that race for one id cannot touch each other’s record', async () => {
  const families = [await newFamily(server.url), await newFamily(server.url)];
  for (let round = 0; round < 20; round += 1) {
    const id = randomUUID();
    const replies = await Promise.all(
      families.map(({ owner, child }) =>
        owner.call('post', '/care-events', careFields(child, { id })),
      ),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  }
  const held = await Promise.all(
    families.map(({ owner, child }) => recordsOf(owner, child, 'careEvent')),
  );
  assert.equal(held.flat().length, 20);
  assert.ok(
    held.every((events, at) => events.every(({ childId }) => childId === families[at].child.id)),
  );
});

test('a key belongs to one person and one record', async () => {
  const { owner, member, child } = await newFamily(server.url);
  const key = { 'Idempotency-Key': randomUUID() };
  await owner.post('/care-events', careFields(child), key);
  await member.post('/care-events', careFields(child), key);
  await assertRefused(owner.call('post', '/care-events', careFields(child), key), 409, 'keyReused');
  assert.equal((await recordsOf(owner, child, 'careEvent')).length, 2);
});
