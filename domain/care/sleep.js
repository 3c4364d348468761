// A sleep's end is derived: from the earliest member's stop or, with none, from its neighbours.
// That makes the outcome the same in whatever order the phones' writes arrive.
import { invalid } from '../refusal.js';

export const isOpenSleep = (event) => event.type === 'sleep' && !event.endAt;

const earliest = (instants) => instants.filter(Boolean).sort()[0] ?? null;

/** A stop from a phone whose clock runs behind closes the sleep at zero length. */
function standingStop({ stops, startAt }) {
  const stop = earliest(Object.values(stops));
  return stop && (stop < startAt ? startAt : stop);
}

function withStops(sleep, stops) {
  if (sleep.type !== 'sleep') throw invalid({ type: 'notApplicable' });
  return { ...sleep, stops, endAt: standingStop({ ...sleep, stops }), endInferred: false };
}

export const withStop = (sleep, { at }, userId) =>
  withStops(sleep, { ...sleep.stops, [userId]: earliest([at, sleep.stops[userId]]) });

export const withoutStop = (sleep, _fields, userId) =>
  withStops(sleep, Object.fromEntries(Object.entries(sleep.stops).filter(([by]) => by !== userId)));

/** An end that the author types replaces every member's stop. */
export const withEditedEnd = (event, { endAt }, userId) =>
  event.type === 'sleep' && endAt !== undefined
    ? { ...event, stops: endAt ? { [userId]: endAt } : {}, endInferred: false }
    : event;

const startsAfter = (a, b) => a.startAt > b.startAt || (a.startAt === b.startAt && a.id > b.id);

function withEndAmong(sleeps, sleep) {
  const stop = standingStop(sleep);
  if (stop) return { ...sleep, endAt: stop, endInferred: false };
  const endAt = earliest([
    ...sleeps.filter((other) => startsAfter(other, sleep)).map(({ startAt }) => startAt),
    ...sleeps.map(standingStop).filter((otherStop) => otherStop > sleep.startAt),
  ]);
  return { ...sleep, endAt, endInferred: endAt !== null };
}

/** Recomputes the end of a written or deleted sleep, and of the sleeps that it touches. */
export async function settleSleeps({ before, after }, { read }) {
  const { id, type, childId } = after ?? before;
  if (type !== 'sleep') return { record: after };

  const moments = [before, after]
    .flatMap((sleep) => sleep && [sleep.startAt, standingStop(sleep)])
    .filter(Boolean)
    .sort();
  const last = moments.at(-1);
  const around = await read.sleepsAround(childId, moments[0], last);
  const neighbours = around.filter((sleep) => sleep.id !== id);
  const sleeps = after ? [after, ...neighbours] : neighbours;

  const affected = neighbours
    // The one sleep that starts later is only there as a boundary for the others.
    .filter((sleep) => sleep.startAt <= last)
    .flatMap((sleep) => {
      const record = withEndAmong(sleeps, sleep);
      return record.endAt === sleep.endAt ? [] : [{ type: 'careEvent', record }];
    });
  return { record: after && withEndAmong(sleeps, after), affected };
}
