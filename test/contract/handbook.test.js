import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { newFamily, recordsOf } from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

const BAD_POSTS = [
  ['/teeth', { position: 21 }, { position: 'outOfRange' }],
  ['/teeth', { position: 1, replacedOn: '2025-06-01' }, { replacedOn: 'notErupted' }],
  ['/teeth', { position: 1, eruptedOn: '2025-06-11' }, { eruptedOn: 'inFuture' }],
  [
    '/teeth',
    { position: 1, eruptedOn: '2025-06-10', replacedOn: '2025-06-11' },
    { replacedOn: 'inFuture' },
  ],
  ['/handbook-records', { itemId: 'a b' }, { itemId: 'invalid' }],
  [
    '/handbook-records',
    { itemId: 'm2-checkup', achievedOn: '2025-06-11' },
    { achievedOn: 'inFuture' },
  ],
  ['/handbook-records', { itemId: 'm2-checkup', weightKg: 5 }, { achievedOn: 'undatedFigures' }],
  ['/handbook-records', { itemId: 'm2-carSeat', answer: 'yes' }, { answer: 'invalid' }],
  ['/handbook-records', { itemId: 'm2-notes', note: '𠮷'.repeat(2001) }, { note: 'tooLong' }],
  ['/measurements', { date: '2025-06-10' }, { weightKg: 'nothingMeasured' }],
  ['/measurements', { date: '2025-06-10', weightKg: 3200 }, { weightKg: 'outOfRange' }],
];

forEachBackend('the handbook, teeth and measurements', (backend) => {
  let owner, member, child;
  beforeEach(async () => ({ owner, member, child } = await newFamily(backend.url)));
  const post = (person, path, fields) => person.create(path, { childId: child.id, ...fields });

  test('a bad field is named', async () => {
    backend.clock.set('2025-06-10T00:30:00+09:00');
    for (const [path, fields, faults] of BAD_POSTS) {
      const reply = owner.call('post', path, { id: randomUUID(), childId: child.id, ...fields });
      await assertRefused(reply, 400, 'invalid', faults);
    }
  });

  test('a tooth’s two dates stay in order when they arrive one at a time', async () => {
    const { id } = await post(owner, '/teeth', { position: 15, eruptedOn: '2025-09-10' });
    const editing = (fields) => member.call('patch', `/teeth/${id}`, fields);
    const assertFault = (fields, replacedOn) =>
      assertRefused(editing(fields), 400, 'invalid', { replacedOn });
    await assertFault({ replacedOn: '2025-09-09' }, 'beforeEruption');
    assert.equal((await editing({ replacedOn: '2025-09-10' })).status, 200);
    await assertFault({ eruptedOn: '2025-09-11' }, 'beforeEruption');
    await assertFault({ eruptedOn: null }, 'notErupted');
    assert.equal((await editing({ eruptedOn: null, replacedOn: null })).status, 200);
  });

  test('two phones that record one birth make one row, which keeps what was overwritten', async () => {
    const birth = { itemId: 'newborn-birth', achievedOn: '2025-03-01', baseVersion: 0 };
    await post(owner, '/handbook-records', { ...birth, weightKg: 0.48, birthTime: '04:12' });
    await post(member, '/handbook-records', { ...birth, weightKg: 0.486 });
    assert.deepEqual(
      (await recordsOf(owner, child, 'handbookRecord')).map(({ weightKg, birthTime, history }) => [
        weightKg,
        birthTime,
        history[0].replaced,
      ]),
      [[0.486, '04:12', { weightKg: 0.48 }]],
    );
  });
});
