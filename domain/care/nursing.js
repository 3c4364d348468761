// The timer is four fields of a feed: the seconds on each side, the latest side, and since when
// that side has been running. Nothing ticks, so closing the app changes nothing.
import { minutesBetween } from '../time/index.js';

export const SIDES = ['left', 'right'];

/** Minutes on one side. */
export const NURSING_LIMITS = { min: 0, max: 180 };

const LONGEST_FEED_MINUTES = 90;
const LONGEST_PAUSE_MINUTES = 10;

const runningSeconds = ({ timingSince }, now) =>
  timingSince ? Math.max(0, Math.floor((new Date(now) - new Date(timingSince)) / 1000)) : 0;

/** Such a timer is never added up: someone has to say how long the feed really took. */
export const isTimerForgotten = (feed, now) =>
  runningSeconds(feed, now) > LONGEST_FEED_MINUTES * 60;

/** The timer is running, or was paused so lately that the other side may still follow. */
export function isMidFeed(feed, now) {
  if (feed.timingSince) return !isTimerForgotten(feed, now);
  const isFresh = minutesBetween(feed.startAt, now) < LONGEST_FEED_MINUTES;
  return (
    Boolean(feed.side) && isFresh && minutesBetween(feed.updatedAt, now) < LONGEST_PAUSE_MINUTES
  );
}

export const secondsOn = (side, feed, now) =>
  (feed[`${side}Seconds`] ?? 0) + (feed.side === side ? runningSeconds(feed, now) : 0);

/** The fields that pause a running timer. */
export const pausedTimer = (feed, now) => ({
  [`${feed.side}Seconds`]: Math.min(secondsOn(feed.side, feed, now), NURSING_LIMITS.max * 60),
  timingSince: null,
});

/** The fields after a tap on a side: it starts, pauses if it was running, or takes over. */
export function timerAfterTap(side, feed, now) {
  const paused = feed.timingSince && pausedTimer(feed, now);
  if (paused && feed.side === side) return paused;
  return { ...paused, feedKind: feed.feedKind ?? 'breast', side, timingSince: now };
}

/** Whole minutes on one side, not counting a running timer. Null when it was not timed. */
export function minutesOn(side, feed) {
  const seconds = feed[`${side}Seconds`];
  return seconds == null ? null : Math.round(seconds / 60);
}
