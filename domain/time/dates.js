// Calendar dates are YYYY-MM-DD strings: they belong to no zone, and they sort as text.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** For pickers and formatters, which read a Date on this device's clock. Noon always exists. */
export const toDeviceDate = (date, time = '12:00') => parseISO(`${date}T${time}`);
export const fromDeviceDate = (deviceDate) => lightFormat(deviceDate, 'yyyy-MM-dd');

export const plusDays = (date, days) => fromDeviceDate(addDays(toDeviceDate(date), days));

/** Lands on the month's last day when it has no such day number. */
export const plusMonths = (date, months) => fromDeviceDate(addMonths(toDeviceDate(date), months));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(toDeviceDate(to), toDeviceDate(from));

/** Both ends included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => plusDays(from, index));
