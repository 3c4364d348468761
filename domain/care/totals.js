import { MINUTE_MS, datesBetween, instantAt, plusDays, startOfDayIn } from '../time/index.js';

const PARTS_OF_DAY = ['00:00', '03:00', '06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];

/** The sum of the numbers that are known, or null when none is. */
export const sumKnown = (numbers) =>
  numbers.reduce((total, number) => (number == null ? total : total + number), null);

/** Two carers may log the same nap, so overlapping sleeps merge. */
function timeAsleep(events) {
  const spans = events
    .filter(({ type, endAt }) => type === 'sleep' && endAt)
    .map(({ startAt, endAt }) => ({ start: Date.parse(startAt), end: Date.parse(endAt) }))
    .sort((a, b) => a.start - b.start);
  const merged = [];
  for (const span of spans) {
    const last = merged.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else merged.push(span);
  }
  return merged;
}

/** Cuts time at `edges`: for each slice, the events that start in it and its share of the sleep. */
function sliceCare(events, edges) {
  const cuts = edges.map((edge) => Date.parse(edge));
  const starts = events.map(({ startAt }) => Date.parse(startAt));
  const asleep = timeAsleep(events);
  return cuts.slice(1).map((end, slice) => ({
    start: cuts[slice],
    end,
    events: events.filter((_, at) => starts[at] >= cuts[slice] && starts[at] < end),
    asleep: asleep
      .map((span) => ({ start: Math.max(span.start, cuts[slice]), end: Math.min(span.end, end) }))
      .filter((span) => span.start < span.end),
  }));
}

export function sliceByDay(events, { from, to, timeZone }) {
  const dates = datesBetween(from, plusDays(to, 1));
  const midnights = dates.map((date) => startOfDayIn(date, timeZone));
  return sliceCare(events, midnights).map((slice, day) => ({ date: dates[day], ...slice }));
}

function totalsOf({ events, asleep }) {
  const feeds = events.filter(({ type }) => type === 'feed');
  const kinds = events.filter(({ type }) => type === 'diaper').map((event) => event.diaperKind);
  return {
    feeds: feeds.length,
    amountMl: sumKnown(feeds.map(({ amountMl }) => amountMl)),
    diapers: kinds.length,
    wet: kinds.filter((kind) => kind === 'wet' || kind === 'both').length,
    dirty: kinds.filter((kind) => kind === 'dirty' || kind === 'both').length,
    sleepMinutes: Math.ceil(
      (sumKnown(asleep.map(({ start, end }) => end - start)) ?? 0) / MINUTE_MS,
    ),
  };
}

/** One total for each date from `from` to `to`. `amountMl` is null when no feed has an amount. */
export const totalsByDay = (careEvents, range) =>
  sliceByDay(careEvents, range).map((day) => ({ date: day.date, ...totalsOf(day) }));

/** The same totals from one instant up to another. */
export const totalsBetween = (careEvents, from, to) =>
  totalsOf(sliceCare(careEvents, [from, to])[0]);

/** The same totals for each three hours of one date, each with the `time` at which it begins. */
export function totalsByPartOfDay(careEvents, { date, timeZone }) {
  const edges = PARTS_OF_DAY.map((time) => instantAt(date, time, timeZone));
  return sliceCare(careEvents, [...edges, startOfDayIn(plusDays(date, 1), timeZone)]).map(
    (slice, part) => ({ time: PARTS_OF_DAY[part], ...totalsOf(slice) }),
  );
}
