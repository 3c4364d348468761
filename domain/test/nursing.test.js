import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isTimerForgotten, secondsOn, summariseCare, timerAfterTap } from '../index.js';

const at = (time) => `2025-06-10T${time}.000Z`;

const afterTaps = (taps) =>
  taps.reduce((feed, [side, time]) => ({ ...feed, ...timerAfterTap(side, feed, at(time)) }), {
    type: 'feed',
    startAt: at('03:00:00'),
  });

const nursingMinutes = (feed) =>
  summariseCare([feed], { from: '2025-06-10', to: '2025-06-10', timeZone: 'UTC' }).totals
    .nursingMinutes;

test('the timer pauses, resumes and switches sides, counting only the time that it ran', () => {
  const feed = afterTaps([
    ['left', '03:00:00'],
    ['left', '03:04:00'],
    ['left', '03:10:00'],
    ['right', '03:12:10'],
  ]);
  assert.deepEqual([feed.feedKind, feed.side], ['breast', 'right']);
  assert.deepEqual(
    ['left', 'right'].map((side) => secondsOn(side, feed, at('03:15:10'))),
    [370, 180],
  );
  assert.equal(nursingMinutes({ ...feed, ...timerAfterTap('right', feed, at('03:17:10')) }), 11);
});

test('a timer left on overnight is asked about, and adds nothing', () => {
  const feed = afterTaps([['left', '03:00:00']]);
  assert.deepEqual(
    [isTimerForgotten(feed, at('04:00:00')), isTimerForgotten(feed, at('07:00:00'))],
    [false, true],
  );
  assert.equal(nursingMinutes(feed), null);
});
