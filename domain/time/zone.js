// The only module that converts between instants and a zone's wall time.
import { DateTime, IANAZone } from 'luxon';
import { MINUTE_MS, plusDays } from './dates.js';

export const isTimeZone = (name) => IANAZone.isValidZone(name);

export const toInstant = (moment) => new Date(moment).toISOString();

/** Whole minutes, and never fewer than none: another phone's clock may run ahead. */
export const minutesBetween = (from, to) =>
  Math.max(0, Math.floor((new Date(to) - new Date(from)) / MINUTE_MS));

const inZone = (moment, zone) => DateTime.fromJSDate(new Date(moment), { zone });

/** `moment` is an instant, a Date or epoch milliseconds. */
export const dateIn = (moment, timeZone) => inZone(moment, timeZone).toISODate();
export const timeIn = (moment, timeZone) => inZone(moment, timeZone).toISOTime().slice(0, 5);

/** Such as "Japan Standard Time". */
export const zoneName = (moment, timeZone, locale) =>
  inZone(moment, timeZone).setLocale(locale).offsetNameLong ?? timeZone;

/** A wall time that happens twice, when the clocks go back, means the first. */
export function instantAt(date, time, timeZone) {
  const readings = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return toInstant(Math.min(...readings.map((reading) => reading.toMillis())));
}

// Every redraw of a total asks for the same few midnights, and each Intl call is slow on a phone.
const midnights = new Map();

export function startOfDayIn(date, timeZone) {
  const key = `${date} ${timeZone}`;
  if (!midnights.has(key)) midnights.set(key, instantAt(date, '00:00', timeZone));
  return midnights.get(key);
}

/** The first and last instant of a run of dates. */
export const instantsOfDates = ({ from, to, timeZone }) => ({
  from: startOfDayIn(from, timeZone),
  to: toInstant(Date.parse(startOfDayIn(plusDays(to, 1), timeZone)) - 1),
});
