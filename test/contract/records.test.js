import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import {
  careFields,
  familyDetails,
  logCare,
  newFamily,
  pull,
  recordsOf,
} from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

forEachBackend('records', (backend) => {
  let owner, member, family, child;
  beforeEach(async () => ({ owner, member, family, child } = await newFamily(backend.url)));
  const addSibling = () =>
    owner.create('/children', { ...familyDetails().child, familyId: family.id });

  test('a write reaches another member once, and then nothing is left', async () => {
    const { cursor } = await pull(owner, child);
    const feed = await logCare(member, child, { amountMl: 120 });
    const page = await pull(owner, child, cursor);
    assert.deepEqual(page.changes, [
      { type: 'careEvent', id: feed.id, version: feed.version, deleted: false, record: feed },
    ]);
    assert.deepEqual((await pull(owner, child, page.cursor)).changes, []);
  });

  test('the server stamps a record, whatever the client says', async () => {
    const forged = {
      authorId: owner.user.id,
      version: 9e9,
      history: [{}],
      createdAt: '2001-01-01T00:00:00Z',
    };
    const feed = await logCare(member, child, { ...forged, startAt: '2025-06-10T07:00:00+09:00' });
    assert.deepEqual([feed.authorId, feed.history], [member.user.id, []]);
    assert.ok(feed.version < 9e9 && feed.createdAt > '2025');
    assert.equal(feed.startAt, '2025-06-09T22:00:00.000Z');
  });

  test('a repeated key changes nothing, and gives the record as it now is', async () => {
    const feed = careFields(child, { amountMl: 120 });
    const key = { 'Idempotency-Key': randomUUID() };
    const resend = () => member.post('/care-events', feed, key);
    await Promise.all([resend(), resend(), resend()]);
    await member.patch(`/care-events/${feed.id}`, { amountMl: 80 });
    assert.equal((await resend()).record.amountMl, 80);
    assert.equal((await recordsOf(owner, child, 'careEvent')).length, 1);
    await member.delete(`/care-events/${feed.id}`);
    assert.equal((await resend()).record, null);
  });

  test('an id cannot be taken twice', async () => {
    const { id } = await logCare(member, child);
    await assertRefused(
      owner.call('post', '/care-events', careFields(child, { id })),
      409,
      'idTaken',
    );
  });

  test('a delete beats an edit, can be repeated, and leaves no content', async () => {
    const feed = await logCare(member, child, { note: 'private' });
    const path = `/care-events/${feed.id}`;
    await owner.delete(path);
    await owner.delete(path);
    await assertRefused(member.call('patch', path, { amountMl: 10 }), 410, 'deleted');
    await assertRefused(member.call('post', '/care-events', feed), 410, 'deleted');
    const { deleted, record } = (await pull(member, child)).changes.find(
      ({ id }) => id === feed.id,
    );
    assert.deepEqual({ deleted, record }, { deleted: true, record: null });
  });

  test('an edit sets only the fields given, and never the parent or the type', async () => {
    const feed = await logCare(member, child, { amountMl: 120, note: 'hungry' });
    const path = `/care-events/${feed.id}`;
    const { record } = await member.patch(path, { note: null, childId: (await addSibling()).id });
    assert.deepEqual([record.amountMl, record.note, record.childId], [120, null, child.id]);
    await assertRefused(member.call('patch', path, { type: 'bath' }), 400, 'invalid', {
      type: 'fixed',
    });
  });

  test('the last edit wins, and only a collision keeps what it replaced', async () => {
    const edit = async (person, fields) =>
      (await person.patch(`/children/${child.id}`, { ...fields, baseVersion: child.version }))
        .record;
    await edit(owner, { name: 'Hanako' });
    await edit(member, { sex: 'f' });
    const { name, sex, history } = await edit(member, { name: 'Hanami' });
    assert.deepEqual([name, sex], ['Hanami', 'f']);
    assert.deepEqual(
      history.map(({ by, replaced }) => [by, replaced]),
      [
        [owner.user.id, undefined],
        [member.user.id, undefined],
        [member.user.id, { name: 'Hanako' }],
      ],
    );
  });

  test('a child’s list leaves out a sibling’s records', async () => {
    await logCare(owner, await addSibling());
    assert.deepEqual(await recordsOf(owner, child, 'careEvent'), []);
    assert.equal((await recordsOf(owner, child, 'child')).length, 2);
  });

  test('a deleted child takes no more records', async () => {
    const sibling = await addSibling();
    await owner.delete(`/children/${sibling.id}`);
    await assertRefused(member.call('post', '/care-events', careFields(sibling)), 410, 'deleted');
    await assertRefused(member.call('get', `/children/${sibling.id}/changes`), 410, 'deleted');
  });

  test('a bad care event names its fault', async () => {
    const cases = [
      [{ amountMl: 401 }, { amountMl: 'outOfRange' }],
      [{ amountMl: -1 }, { amountMl: 'outOfRange' }],
      [{ amountMl: 1.5 }, { amountMl: 'wholeNumber' }],
      [{ amountMl: '120' }, { amountMl: 'invalid' }],
      [{ type: 'temp', tempC: 42.1 }, { tempC: 'outOfRange' }],
      [{ type: 'temp' }, { tempC: 'required' }],
      [{ type: 'bath', diaperKind: 'wet' }, { diaperKind: 'notApplicable' }],
      [{ type: 'sleep', endAt: '2020-01-01T00:00:00Z' }, { endAt: 'endBeforeStart' }],
      [{ startAt: '2025-06-10 07:00' }, { startAt: 'invalid' }],
      [{ note: 'a\0b' }, { note: 'badCharacters' }],
      [{ note: '\uD842' }, { note: 'badCharacters' }],
      [{ note: '𠮷'.repeat(1001) }, { note: 'tooLong' }],
      [{ id: 7 }, { id: 'invalid' }],
    ];
    for (const [fields, faults] of cases) {
      await assertRefused(
        owner.call('post', '/care-events', careFields(child, fields)),
        400,
        'invalid',
        faults,
      );
    }
  });

  test('values at the limits are stored exactly', async () => {
    const sent = [
      await logCare(owner, child, { amountMl: 0, note: '𠮷'.repeat(1000) }),
      await logCare(owner, child, { amountMl: 400, note: `'); DROP TABLE users; -- <b>"\\` }),
      await logCare(owner, child, { type: 'temp', tempC: 34 }),
      await logCare(owner, child, { type: 'temp', tempC: 37.5 }),
    ];
    assert.deepEqual(await recordsOf(member, child, 'careEvent'), sent);
  });
});
