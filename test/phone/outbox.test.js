import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  answering,
  delaying,
  hotelPage,
  losingReplies,
  only,
  unreachable,
} from '../memoryBackend/faults.js';
import { serveMemoryBackend } from '../memoryBackend/serveMemoryBackend.js';
import { nodePhone, until } from '../support/nodePhone.js';
import { careFields, newFamily, recordsOf } from '../support/people.js';

const backend = await serveMemoryBackend();
after(backend.close);

async function setUp(t) {
  backend.recover();
  const people = await newFamily(backend.url);
  const phone = await nodePhone(t, backend.url, people.member);
  const write = (op, id, fields) => phone.account.write({ type: 'careEvent', op, id, fields });
  const notes = (events) => events.map(({ note }) => note);
  return {
    ...people,
    phone,
    write,
    tap: (note) => write('create', undefined, careFields(people.child, { note })),
    onPhone: async () => notes(await phone.list({ type: 'careEvent' })).sort(),
    onServer: async () => notes(await recordsOf(people.owner, people.child, 'careEvent')),
  };
}

const PASSING_TROUBLE = {
  'no answer': unreachable,
  'lost replies': losingReplies,
  'a hotel’s page': hotelPage(200),
  'a hotel’s page with a 401': hotelPage(401),
  'a hotel’s page with a 403': hotelPage(403),
  'a 429': answering(429, 'tooManyTries'),
  'a 500': answering(500, 'serverFault'),
  'a 503': answering(503, 'databaseAway'),
};

for (const [trouble, fault] of Object.entries(PASSING_TROUBLE)) {
  test(`writes outlast ${trouble} and a restart, then arrive once and in order`, async (t) => {
    const { phone, tap, onPhone, onServer } = await setUp(t);
    backend.misbehave(fault);
    await Promise.all(['a', 'b', 'c'].map(tap));
    await assert.rejects(phone.sync());
    await phone.restart();
    await phone.account.send();
    assert.deepEqual(await onPhone(), ['a', 'b', 'c']);

    backend.recover();
    await phone.sync();
    assert.deepEqual(
      [await onServer(), await onPhone(), phone.entries()],
      [['a', 'b', 'c'], ['a', 'b', 'c'], []],
    );
  });
}

test('a tap shows before a slow server has answered', async (t) => {
  const { phone, tap, onPhone } = await setUp(t);
  backend.misbehave(delaying(200));
  await tap('a');
  assert.deepEqual([await onPhone(), phone.entries().length], [['a'], 1]);
  await until(() => phone.entries().length === 0);
});

test('the outbox tries again by itself', async (t) => {
  const { phone, tap, onServer } = await setUp(t);
  backend.misbehave(unreachable);
  await tap('a');
  await until(() => !phone.account.connection.getState().isOnline);
  backend.recover();
  await until(() => phone.entries().length === 0);
  assert.deepEqual(await onServer(), ['a']);
});

test('a poll that brings a write before its reply does not double it', async (t) => {
  const { phone, child, tap, onPhone } = await setUp(t);
  backend.misbehave(only(({ method }) => method === 'POST', losingReplies));
  await tap('a');
  await phone.account.send();
  await phone.account.pullChild(child.id);
  assert.deepEqual(await onPhone(), ['a']);
});

test('a write that keeps getting 500 holds back only its own record', async (t) => {
  const { phone, tap, write, onServer } = await setUp(t);
  backend.misbehave(only(({ body }) => body?.note === 'stuck', answering(500, 'serverFault')));
  await write('update', (await tap('stuck')).id, { note: 'edited' });
  await tap('other');
  await phone.sync();
  assert.deepEqual(await onServer(), ['other']);

  backend.recover();
  await phone.sync();
  assert.deepEqual(await onServer(), ['other', 'edited']);
});

test('a refused write is kept with its content, while the rest carry on', async (t) => {
  const { phone, tap, onPhone, onServer } = await setUp(t);
  backend.misbehave(only(({ body }) => body?.note === 'no', answering(403, 'forbidden')));
  await Promise.all(['no', 'yes'].map(tap));
  await phone.sync();
  await phone.restart();
  const [kept, ...others] = phone.entries();
  assert.deepEqual([kept.refusal.code, kept.write.fields.note, others], ['forbidden', 'no', []]);
  assert.deepEqual(await onPhone(), ['yes']);

  backend.recover();
  await phone.account.resend(kept);
  await phone.sync();
  assert.deepEqual(await onServer(), ['yes', 'no']);
});

test('a 403 on a poll changes nothing on the phone', async (t) => {
  const { phone, child, tap, onPhone } = await setUp(t);
  await tap('a');
  await phone.sync();
  backend.misbehave(answering(403, 'forbidden'));
  await assert.rejects(phone.account.pullChild(child.id), { code: 'forbidden' });
  assert.deepEqual(await onPhone(), ['a']);
});

test('after a 401, unsent writes wait for their own author', async (t) => {
  const { phone, owner, member, child, tap, onPhone, onServer } = await setUp(t);
  backend.misbehave(unreachable);
  await Promise.all(['a', 'b', 'c'].map(tap));
  backend.misbehave(answering(401, 'signedOut'));
  await phone.account.send();
  await until(() => phone.auth.wasExpired);

  backend.recover();
  await phone.signIn(owner);
  assert.deepEqual([await onPhone(), await onServer()], [[], []]);
  await phone.services.auth.signOut();

  await phone.signIn(member);
  const events = await recordsOf(member, child, 'careEvent');
  assert.deepEqual(
    events.map(({ authorId }) => authorId),
    Array(3).fill(member.user.id),
  );
});

test('an outbox that cannot be read is left whole for the next try', async (t) => {
  const { phone, tap, onPhone } = await setUp(t);
  backend.misbehave(unreachable);
  await tap('a');
  const failing = t.mock.method(phone.device.storage, 'getAllKeys', () =>
    Promise.reject(new Error('disk')),
  );
  await phone.restart();
  assert.deepEqual([phone.auth.status, phone.account], ['unreadable', null]);

  failing.mock.restore();
  await phone.services.auth.restore();
  await tap('b');
  assert.deepEqual(await onPhone(), ['a', 'b']);
});

test('a write that cannot reach the disk fails, and is not shown as saved', async (t) => {
  const { phone, tap, onPhone } = await setUp(t);
  t.mock.method(phone.device.storage, 'setItem', () => Promise.reject(new Error('full')));
  await assert.rejects(tap('a'), /full/);
  assert.deepEqual([await onPhone(), phone.entries()], [[], []]);
});

test('one person’s edits in a row are no collision', async (t) => {
  const { phone, tap, write } = await setUp(t);
  backend.misbehave(unreachable);
  const { id, version } = await tap('a');
  for (const note of ['b', 'c', 'd']) await write('update', id, { note, baseVersion: version });
  backend.recover();
  await phone.sync();
  const [{ note, history }] = await phone.list({ type: 'careEvent' });
  assert.deepEqual(
    [note, history.map(({ replaced }) => replaced)],
    ['d', Array(3).fill(undefined)],
  );
});

test('a late reply does not overwrite a newer poll', async (t) => {
  const { phone, member, child, tap, onPhone } = await setUp(t);
  const overtaken = async ({ body }, answer) => {
    const reply = await answer();
    await member.patch(`/care-events/${body.id}`, { note: 'newer' });
    await phone.account.pullChild(child.id);
    return reply;
  };
  backend.misbehave(only(({ method }) => method === 'POST', overtaken));
  await tap('older');
  await phone.account.send();
  assert.deepEqual(await onPhone(), ['newer']);
});

test('signing out leaves nothing of the account on the phone', async (t) => {
  const { phone, tap } = await setUp(t);
  backend.misbehave(unreachable);
  await tap('a');
  await phone.services.auth.signOut();
  const { storage, secrets, databases } = phone.device;
  assert.deepEqual([storage.items.size, secrets.items.size, databases.files.size], [0, 0, 0]);
});

test('someone who leaves a family with no child leaves its other phones too', async (t) => {
  const { owner, member, family, child } = await setUp(t);
  const phone = await nodePhone(t, backend.url, owner);
  await owner.delete(`/children/${child.id}`);
  await member.delete(`/families/${family.id}/members/${member.user.id}`);
  await phone.sync();
  const left = [
    ...(await phone.list({ type: 'member' })),
    ...(await phone.list({ type: 'child' })),
  ];
  assert.deepEqual(
    left.map(({ userId }) => userId),
    [owner.user.id],
  );
});
