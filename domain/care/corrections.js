// Putting a care event right. Each function gives the writes to make, in order, as `{ op, id, fields }`.
import { refuseFaults } from '../input/index.js';
import { MINUTE_MS, minutesBetween, toInstant } from '../time/index.js';
import { careEventInput } from './careEvent.js';

const LONGEST_LIKELY_SLEEP_MINUTES = 14 * 60;

export const needsWakeCheck = ({ type, startAt, endAt, endInferred }, now) =>
  type === 'sleep' &&
  (endInferred || minutesBetween(startAt, endAt ?? now) > LONGEST_LIKELY_SLEEP_MINUTES);

const minus = (instant, minutes) => toInstant(Date.parse(instant) - minutes * MINUTE_MS);
const stopping = ({ id }, at) => ({ op: 'stop', id, fields: { at } });
const editing = ({ id, version }, fields) => ({
  op: 'update',
  id,
  fields: { ...fields, baseVersion: version },
});

async function otherSleeps(event, from, to, read) {
  if (event.type !== 'sleep') return [];
  return (await read.sleepsAround(event.childId, from, to)).filter(({ id }) => id !== event.id);
}

/** A sleep never moves back into the sleep before it. */
export async function startingEarlier(event, minutes, read) {
  const wanted = minus(event.startAt, minutes);
  const ends = (await otherSleeps(event, wanted, event.startAt, read))
    .filter(({ startAt }) => startAt <= event.startAt)
    .map(({ endAt }) => endAt ?? event.startAt);
  const startAt = [wanted, ...ends].sort().at(-1);
  return startAt < event.startAt ? [editing(event, { startAt })] : [];
}

export const wakingEarlier = (sleep, minutes) =>
  sleep.endAt > sleep.startAt ? [stopping(sleep, minus(sleep.endAt, minutes))] : [];

/** Someone other than the author corrects a wake time through a stop of their own. */
export function wakingAt(sleep, endAt) {
  refuseFaults({ endAt: endAt < sleep.startAt && 'endBeforeStart' });
  return [stopping(sleep, endAt)];
}

/** A duplicate that owes its end to this sleep gets the stop first, or it would reopen or stretch. */
export async function deleting(event, read) {
  const { id, startAt, endAt, endInferred } = event;
  const others = endAt && !endInferred ? await otherSleeps(event, startAt, endAt, read) : [];
  const leaning = others.filter(
    (other) => other.endInferred && [startAt, endAt].includes(other.endAt),
  );
  return [...leaning.map((other) => stopping(other, endAt)), { op: 'delete', id }];
}

/** The copy is made first, so that an interruption can never lose the event. */
export const movingTo = async (childId, event, read) => [
  { op: 'create', fields: { ...careEventInput.parse(event), childId } },
  ...(await deleting(event, read)),
];
