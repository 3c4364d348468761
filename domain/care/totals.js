import { MINUTE_MS, datesBetween, plusDays, startOfDayIn } from '../time/index.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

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

function countCare(events) {
  const feeds = events.filter(({ type }) => type === 'feed');
  const amounts = feeds.map(({ amountMl }) => amountMl).filter((amount) => amount != null);
  const kinds = events.filter(({ type }) => type === 'diaper').map((event) => event.diaperKind);
  return {
    feeds: feeds.length,
    amountMl: amounts.length > 0 ? sum(amounts) : null,
    diapers: kinds.length,
    wet: kinds.filter((kind) => kind === 'wet' || kind === 'both').length,
    dirty: kinds.filter((kind) => kind === 'dirty' || kind === 'both').length,
  };
}

/** One total for each date from `from` to `to`. `amountMl` is null when no feed has an amount. */
export function totalsByDay(careEvents, { from, to, timeZone }) {
  const dates = datesBetween(from, to);
  const midnights = [...dates, plusDays(to, 1)].map((date) =>
    Date.parse(startOfDayIn(date, timeZone)),
  );
  const starts = careEvents.map(({ startAt }) => Date.parse(startAt));
  const asleep = timeAsleep(careEvents);

  return dates.map((date, day) => {
    const [dayStart, dayEnd] = midnights.slice(day, day + 2);
    const sleepMs = sum(
      asleep.map(({ start, end }) =>
        Math.max(0, Math.min(end, dayEnd) - Math.max(start, dayStart)),
      ),
    );
    return {
      date,
      ...countCare(careEvents.filter((_, at) => starts[at] >= dayStart && starts[at] < dayEnd)),
      sleepMinutes: Math.ceil(sleepMs / MINUTE_MS),
    };
  });
}
