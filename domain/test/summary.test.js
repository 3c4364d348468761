import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  DAY_MS,
  datesBetween,
  instantsOfDates,
  periodOf,
  rhythmByDay,
  summariseCare,
  toInstant,
} from '../index.js';

test('weeks run from Monday to Sunday, and months by the calendar', () => {
  assert.deepEqual(periodOf('week', '2025-08-31'), { from: '2025-08-25', to: '2025-08-31' });
  assert.deepEqual(periodOf('week', '2027-01-01'), { from: '2026-12-28', to: '2027-01-03' });
  assert.deepEqual(periodOf('month', '2024-02-10'), { from: '2024-02-01', to: '2024-02-29' });
});

test('a Sunday night’s sleep is shared between two days, weeks and months', () => {
  const events = [
    { type: 'sleep', startAt: '2025-08-31T12:30:00.000Z', endAt: '2025-08-31T20:15:00.000Z' },
  ];
  for (const span of ['day', 'week', 'month']) {
    const minutes = ['2025-08-31', '2025-09-01'].map(
      (date) =>
        summariseCare(events, { ...periodOf(span, date), timeZone: 'Asia/Tokyo' }).totals
          .sleepMinutes,
    );
    assert.deepEqual(minutes, [150, 315]);
  }
});

test('averages skip the days with nothing logged', () => {
  const range = { ...periodOf('week', '2025-06-10'), timeZone: 'UTC' };
  const feeds = ['09', '09', '09', '12'].map((day) => ({
    type: 'feed',
    startAt: `2025-06-${day}T08:00:00.000Z`,
  }));
  const { feeds: mean, amountMl, loggedDays } = summariseCare(feeds, range).averages;
  assert.deepEqual([mean, amountMl, loggedDays], [2, null, 2]);
  assert.equal(summariseCare([], range).averages, null);
});

test('the rhythm follows the clock on a 25-hour day, and an open sleep runs until now', () => {
  const events = [
    { type: 'feed', startAt: '2025-10-26T05:00:00.000Z' },
    { type: 'sleep', startAt: '2025-10-26T20:00:00.000Z', endAt: null },
  ];
  const range = { from: '2025-10-26', to: '2025-10-27', timeZone: 'Europe/Berlin' };
  const [sunday, monday] = rhythmByDay(events, range, '2025-10-27T00:30:00.000Z');
  assert.deepEqual(
    [sunday.feeds, sunday.sleeps, monday.sleeps],
    [[6], [{ from: 21, to: 24 }], [{ from: 0, to: 1.5 }]],
  );
});

test('days add up to their week and their month, in any zone', () => {
  // Around the spring and autumn clock changes of both hemispheres.
  const anchor = fc.constantFrom(
    '2025-03-09',
    '2025-03-30',
    '2025-04-06',
    '2025-09-07',
    '2025-10-05',
    '2025-10-26',
    '2025-11-02',
  );
  const event = fc.record({
    type: fc.constantFrom('feed', 'diaper', 'sleep'),
    offset: fc.noBias(fc.integer({ min: -8 * DAY_MS, max: 8 * DAY_MS })),
    length: fc.noBias(fc.nat(DAY_MS)),
    size: fc.nat(400),
  });
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

  const addsUp = (date, span, timeZone, drafts) => {
    const events = drafts.map(({ type, offset, length, size }) => ({
      type,
      startAt: toInstant(Date.parse(date) + offset),
      ...(type === 'sleep' && { endAt: toInstant(Date.parse(date) + offset + length) }),
      ...(type === 'feed' && { amountMl: size, leftSeconds: size }),
    }));
    // As the app does, each view gets only the events that touch it.
    const totalsOf = (dates) => {
      const { from, to } = instantsOfDates({ ...dates, timeZone });
      const touching = events.filter(
        ({ startAt, endAt = startAt }) => startAt <= to && endAt >= from,
      );
      return summariseCare(touching, { ...dates, timeZone }).totals;
    };
    const period = periodOf(span, date);
    const days = datesBetween(period.from, period.to).map((day) => totalsOf(periodOf('day', day)));
    for (const [name, total] of Object.entries(totalsOf(period))) {
      assert.equal(
        days.reduce((sum, day) => sum + day[name], 0),
        total ?? 0,
        name,
      );
    }
  };
  const events = fc.array(event, { maxLength: 60, size: 'max' });
  fc.assert(fc.property(anchor, fc.constantFrom('week', 'month'), zone, events, addsUp), {
    seed: 1,
    numRuns: 150,
  });
});
