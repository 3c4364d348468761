// Each function takes care events oldest first.
import { DAY_MS, datesBetween, instantsOfDates, plusDays, startOfDayIn } from '../time/index.js';

/** The reading from which Japan's clinics and nurseries speak of a fever. */
export const FEVER_C = 37.5;

const LONGEST_LULL_MS = 2 * DAY_MS;
const LEAST_SCALE = { low: 36, high: 39 };

export const isFever = ({ tempC }) => tempC >= FEVER_C;

export const isRecentFever = (reading, now) =>
  isFever(reading) && now - Date.parse(reading.startAt) < DAY_MS;

/** Follows a fever back from an instant, so that a short period cannot make a long one look new. */
function feverLeadingTo(instant, events) {
  let first = null;
  for (const reading of events.filter((one) => isFever(one) && one.startAt < instant).reverse()) {
    const lull = Date.parse(first?.startAt ?? instant) - Date.parse(reading.startAt);
    if (lull <= LONGEST_LULL_MS) first = reading;
  }
  return first;
}

/** The temperatures and medicines of a run of dates. A reading that does not exist is null. */
export function feverCourse(events, range) {
  const { from, to } = instantsOfDates(range);
  const within = events.filter(({ startAt }) => startAt >= from && startAt <= to);
  const readings = within.filter(({ type }) => type === 'temp');
  const firstFever = readings.find(isFever) ?? null;
  return {
    range,
    readings,
    medicines: within.filter(({ type }) => type === 'medicine'),
    firstFever,
    earlierFever: feverLeadingTo(firstFever?.startAt ?? from, events),
    highest: readings.reduce((most, one) => (most?.tempC > one.tempC ? most : one), null),
    latest: readings.at(-1) ?? null,
  };
}

/** A course as a drawing, with each `x` and `y` from 0 to 1: time runs right, and heat up. */
export function feverPlot({ range, readings, medicines }) {
  const dates = datesBetween(range.from, plusDays(range.to, 1));
  const midnights = dates.map((date) => startOfDayIn(date, range.timeZone));
  const [start, end] = [Date.parse(midnights[0]), Date.parse(midnights.at(-1))];
  const values = readings.map(({ tempC }) => tempC);
  const low = Math.floor(Math.min(LEAST_SCALE.low, ...values));
  const high = Math.ceil(Math.max(LEAST_SCALE.high, ...values));
  const xOf = (instant) => (Date.parse(instant) - start) / (end - start);
  const yOf = (tempC) => (tempC - low) / (high - low);

  return {
    days: dates.slice(0, -1).map((date, at) => ({ date, x: xOf(midnights[at]) })),
    degrees: Array.from({ length: high - low + 1 }, (_, step) => ({
      tempC: low + step,
      y: yOf(low + step),
    })),
    feverY: yOf(FEVER_C),
    points: readings.map(({ startAt, tempC }) => ({ x: xOf(startAt), y: yOf(tempC) })),
    medicineXs: medicines.map(({ startAt }) => xOf(startAt)),
  };
}
