import assert from 'node:assert/strict';
import { test } from 'node:test';
import { adviceOn, handbookItemOf, handbookOf, suggestedDateOf } from '../index.js';

const child = { birthDate: '2025-03-01' };
const pageOf = (id, born, records = []) =>
  handbookOf(born, records, born.birthDate).find((page) => page.id === id);

test('there are 13 stages, and every page and item has its own id and both labels', () => {
  const pages = handbookOf(child, [], '2025-03-01');
  const entries = pages.flatMap((page) => [page, ...page.items]);
  assert.deepEqual(
    pages.filter(({ dueOn }) => dueOn).map(({ dueMonths }) => dueMonths),
    [0, 1, 2, 3, 6, 9, 12, 18, 24, 36, 48, 60, 72],
  );
  assert.equal(new Set(entries.map(({ id }) => id)).size, entries.length);
  assert.ok(entries.every(({ labelJa, labelEn }) => labelJa && labelEn));
});

for (const [birthDate, id, dueOn] of [
  ['2024-01-31', 'w2', '2024-02-14'],
  ['2024-01-31', 'm1', '2024-02-29'],
  ['2024-01-31', 'm2', '2024-03-31'],
  ['2024-08-31', 'm6', '2025-02-28'],
  ['2024-02-29', 'm12', '2025-02-28'],
]) {
  test(`born ${birthDate} reaches ${id} on ${dueOn}`, () => {
    assert.equal(pageOf(id, { birthDate }).dueOn, dueOn);
    assert.equal(handbookOf({ birthDate }, [], dueOn).find(({ isCurrent }) => isCurrent).id, id);
  });
}

test('only undated milestones and check-ups are due, and "no" is an answer', () => {
  const { toRecord, recorded } = pageOf('m2', child, [
    { itemId: 'm2-feedsWell', achievedOn: '2025-05-02' },
    { itemId: 'm2-followsWithEyes', achievedOn: null, note: 'Nearly' },
    { itemId: 'm2-carSeat', answer: false },
  ]);
  assert.deepEqual([pageOf('m2', child).toRecord, toRecord, recorded], [3, 2, 2]);
});

test('today is offered only on the current page, and the head is asked for up to two years', () => {
  const offered = (id) => suggestedDateOf(handbookItemOf(id), child, '2025-05-10');
  assert.deepEqual(['m2-checkup', 'm1-checkup', 'newborn-birth'].map(offered), [
    '2025-05-10',
    null,
    '2025-03-01',
  ]);
  const asksHead = (id) => handbookItemOf(id).fields.includes('headCm');
  assert.deepEqual(['m24-checkup', 'm36-checkup'].map(asksHead), [true, false]);
});

for (const [id, values, advice] of [
  ['newborn-stool1', { stoolColour: 3 }, { code: 'paleStool', isUrgent: true }],
  ['newborn-stool1', { stoolColour: 4 }, null],
  ['m6-pupilGlow', { answer: true }, { code: 'eyeDoctor', isUrgent: true }],
  ['m6-pupilGlow', { answer: false }, null],
  ['m3-gaze', { answer: true }, { code: 'mention', isUrgent: false }],
  ['m3-carSeat', { answer: true }, null],
]) {
  test(`${id} with ${JSON.stringify(values)} advises ${advice?.code ?? 'nothing'}`, () =>
    assert.deepEqual(adviceOn(handbookItemOf(id), values), advice));
}
