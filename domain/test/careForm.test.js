import assert from 'node:assert/strict';
import { test } from 'node:test';
import { careFormInput, fromCareForm, toCareForm } from '../index.js';

const timeZone = 'Asia/Tokyo';
const now = '2025-05-11T23:00:00.000Z';

function saved(event, edits) {
  const form = careFormInput.parse({ ...toCareForm(event, timeZone), ...edits });
  return fromCareForm(form, { event, timeZone, now });
}

const feed = { type: 'feed', startAt: '2025-05-11T14:40:27.000Z' };
const sleep = { ...feed, type: 'sleep', endAt: '2025-05-11T17:00:30.000Z' };

test('changing the time of yesterday’s feed keeps it on yesterday', () => {
  const { startAt } = toCareForm(feed, timeZone);
  assert.equal(
    saved(feed, { startAt: { ...startAt, time: '23:10' } }).startAt,
    '2025-05-11T14:10:00.000Z',
  );
});

test('an untouched time keeps its seconds', () => {
  assert.equal(saved(feed, { note: 'sleepy' }).startAt, feed.startAt);
});

test('a time in the future is refused under its field', () => {
  const endAt = { date: '2025-05-12', time: '08:01' };
  assert.throws(() => saved(sleep, { endAt }), { fields: { endAt: 'inFuture' } });
});

test('an untouched end is not sent, unless saving confirms an inferred one', () => {
  assert.equal('endAt' in saved(sleep, { note: 'in the pram' }), false);
  assert.equal(saved({ ...sleep, endInferred: true }).endAt, sleep.endAt);
});

test('what was typed for another type of event is left out', () => {
  const endAt = { date: '2025-05-12', time: '01:00' };
  assert.deepEqual(saved(feed, { type: 'bath', amountMl: 'lots', endAt }), {
    ...feed,
    type: 'bath',
    note: null,
  });
});

test('a note leaves a running timer alone, and typed minutes replace it', () => {
  const nursing = {
    ...feed,
    side: 'right',
    leftSeconds: 314,
    timingSince: '2025-05-11T22:55:00.000Z',
  };
  const timerOf = ({ leftSeconds, rightSeconds, timingSince }) => [
    leftSeconds,
    rightSeconds,
    timingSince,
  ];
  assert.deepEqual(timerOf(saved(nursing, { note: 'calm' })), [undefined, undefined, undefined]);
  assert.deepEqual(timerOf(saved(nursing, { rightMinutes: '７分' })), [undefined, 420, null]);
});
