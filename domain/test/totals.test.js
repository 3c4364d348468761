import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalsByDay } from '../index.js';

const sleep = (startAt, endAt) => ({ type: 'sleep', startAt, endAt });

for (const { name, timeZone = 'Asia/Tokyo', from, to, sleeps, minutes } of [
  {
    name: 'across midnight',
    from: '2025-06-10',
    to: '2025-06-11',
    sleeps: [sleep('2025-06-10T22:00+09:00', '2025-06-11T02:00+09:00')],
    minutes: [120, 120],
  },
  {
    name: 'on the night that the clocks go back',
    timeZone: 'Europe/Berlin',
    from: '2025-10-25',
    to: '2025-10-26',
    sleeps: [sleep('2025-10-25T21:00+02:00', '2025-10-26T06:00+01:00')],
    minutes: [180, 420],
  },
  {
    name: 'across the end of a week and a month',
    from: '2025-08-31',
    to: '2025-09-01',
    sleeps: [sleep('2025-08-31T21:30+09:00', '2025-09-01T05:15+09:00')],
    minutes: [150, 315],
  },
  {
    name: 'logged twice, with another still open',
    from: '2025-06-10',
    to: '2025-06-10',
    sleeps: [
      sleep('2025-06-10T10:30+09:00', '2025-06-10T11:30+09:00'),
      sleep('2025-06-10T10:00+09:00', '2025-06-10T11:00+09:00'),
      sleep('2025-06-10T20:00+09:00', null),
    ],
    minutes: [90],
  },
  {
    name: 'of a few seconds',
    from: '2025-06-10',
    to: '2025-06-10',
    sleeps: [sleep('2025-06-10T10:00:00+09:00', '2025-06-10T10:00:05+09:00')],
    minutes: [1],
  },
]) {
  test(`sleep ${name} totals ${minutes.join(' and ')} minutes`, () => {
    const days = totalsByDay(sleeps, { from, to, timeZone });
    assert.deepEqual(
      days.map(({ sleepMinutes }) => sleepMinutes),
      minutes,
    );
  });
}

test('care counts on the day that it starts in the family’s zone', () => {
  const startAt = '2025-06-09T22:00:00Z';
  const events = [
    { type: 'feed', startAt, amountMl: 120 },
    { type: 'feed', startAt: '2025-06-10T14:59:59Z', endAt: '2025-06-10T15:20:00Z', amountMl: 0 },
    { type: 'feed', startAt: '2025-06-10T15:00:00Z', amountMl: null },
    ...['wet', 'dirty', 'both', null].map((diaperKind) => ({
      type: 'diaper',
      startAt,
      diaperKind,
    })),
  ];
  assert.deepEqual(
    totalsByDay(events, { from: '2025-06-10', to: '2025-06-11', timeZone: 'Asia/Tokyo' }),
    [
      {
        date: '2025-06-10',
        feeds: 2,
        amountMl: 120,
        diapers: 4,
        wet: 2,
        dirty: 2,
        sleepMinutes: 0,
      },
      {
        date: '2025-06-11',
        feeds: 1,
        amountMl: null,
        diapers: 0,
        wet: 0,
        dirty: 0,
        sleepMinutes: 0,
      },
    ],
  );
});
