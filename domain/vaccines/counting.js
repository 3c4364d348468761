// Ages and intervals as Japan's rules count them, which is not as a date library does.
// A schedule counts hundreds of them, so this works on a date's three numbers and parses nothing.
import { DAY_MS } from '../time/index.js';

export const earliest = (dates) =>
  dates.reduce((first, date) => (date && !(first < date) ? date : first), null);
export const latest = (dates) =>
  dates.reduce((last, date) => (date && !(last > date) ? date : last), null);

const twoDigits = (number) => (number < 10 ? `0${number}` : number);

/** Months end on the same day number, or on the 1st after a month that has none. Days follow. */
export function countOn(date, { months = 0, days = 0 }) {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7)) - 1 + months;
  const monthsEnd = Math.min(
    Date.UTC(year, month, Number(date.slice(8))),
    Date.UTC(year, month + 1, 1),
  );
  const end = new Date(monthsEnd + days * DAY_MS);
  return `${end.getUTCFullYear()}-${twoDigits(end.getUTCMonth() + 1)}-${twoDigits(end.getUTCDate())}`;
}

/** An age is reached on the day before its anniversary. */
const ageReachedOn = (birthDate, months) => countOn(birthDate, { months, days: -1 });

/** The year, from 1 April to 31 March, that holds a date. A vaccine's season is one too. */
export const schoolYearOf = (date) => Number(date.slice(0, 4)) - (date.slice(5) < '04' ? 1 : 0);

const inSchoolYear = (year, monthDay) => `${monthDay < '04' ? year + 1 : year}-${monthDay}`;

export const endOfSchoolYear = (year) => inSchoolYear(year, '03-31');

/**
 * The date of a limit in the data, or null without one. An interval counts from one of `earlier`,
 * the course's doses so far as `[{ doseNo, date }]`.
 */
export function dateOfLimit(limit, { birthDate, season }, earlier = []) {
  if (!limit) return null;
  const { since, days, months, years, schoolYearStart, schoolYearEnd, seasonDay } = limit;
  const yearOfTurning = (age) => schoolYearOf(ageReachedOn(birthDate, age * 12));

  if (since) {
    const dose = earlier.findLast(({ doseNo }) => since === 'previous' || since === doseNo);
    return dose?.date ? countOn(dose.date, limit) : null;
  }
  if (seasonDay) return inSchoolYear(season, seasonDay);
  if (schoolYearStart) return inSchoolYear(yearOfTurning(schoolYearStart), '04-01');
  if (schoolYearEnd) return endOfSchoolYear(yearOfTurning(schoolYearEnd));
  return days ? countOn(birthDate, limit) : ageReachedOn(birthDate, months ?? years * 12);
}

export const datesOfLimits = (limits = [], course, earlier) =>
  limits.map((limit) => dateOfLimit(limit, course, earlier));
