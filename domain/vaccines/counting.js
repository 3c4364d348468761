// Ages and intervals as Japan's rules count them, which is not as a date library does.
import { plusDays, plusMonths } from '../time/index.js';

export const earliest = (dates) => dates.filter(Boolean).sort()[0] ?? null;
export const latest = (dates) => dates.filter(Boolean).sort().at(-1) ?? null;

const hasSameDayNumber = (a, b) => a.slice(8) === b.slice(8);

/** An age is reached the day before its anniversary, or on the last day of a month without one. */
function ageReachedOn(birthDate, months) {
  const anniversary = plusMonths(birthDate, months);
  return hasSameDayNumber(anniversary, birthDate) ? plusDays(anniversary, -1) : anniversary;
}

/** A gap of months ends on the same day number, or on the 1st after a month without one. */
function gapEndsOn(date, months) {
  const end = plusMonths(date, months);
  return hasSameDayNumber(end, date) ? end : plusDays(end, 1);
}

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
    if (!dose?.date) return null;
    return days ? plusDays(dose.date, days) : gapEndsOn(dose.date, months);
  }
  if (seasonDay) return inSchoolYear(season, seasonDay);
  if (schoolYearStart) return inSchoolYear(yearOfTurning(schoolYearStart), '04-01');
  if (schoolYearEnd) return endOfSchoolYear(yearOfTurning(schoolYearEnd));
  return days ? plusDays(birthDate, days) : ageReachedOn(birthDate, months ?? years * 12);
}

export const datesOfLimits = (limits = [], course, earlier) =>
  limits.map((limit) => dateOfLimit(limit, course, earlier));
