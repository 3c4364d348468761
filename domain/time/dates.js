// Calendar dates are YYYY-MM-DD strings: they belong to no zone, and they sort as text.
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** For pickers and formatters, which read a Date on this device's clock. Noon always exists. */
export const toDeviceDate = (date, time = '12:00') => parseISO(`${date}T${time}`);
export const fromDeviceDate = (deviceDate) => lightFormat(deviceDate, 'yyyy-MM-dd');

// A bare date parses as midnight in UTC, where every day has the same length.
export const plusDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Lands on the month's last day when it has no such day number. */
export const plusMonths = (date, months) => fromDeviceDate(addMonths(toDeviceDate(date), months));

/** Both ends included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => plusDays(from, index));
