import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { daysBetween, plusMonths, toDeviceDate } from './dates.js';

const FULL_TERM_DAYS = 280;

/** Everyday age, with the day of birth as day 0. Null before the birth. */
export function ageOn(birthDate, date) {
  if (date < birthDate) return null;
  const monthsBegun = differenceInCalendarMonths(toDeviceDate(date), toDeviceDate(birthDate));
  const months = plusMonths(birthDate, monthsBegun) <= date ? monthsBegun : monthsBegun - 1;
  return {
    months,
    days: daysBetween(plusMonths(birthDate, months), date),
    totalDays: daysBetween(birthDate, date),
  };
}

/** The due date is 40 weeks 0 days. Null before the pregnancy. */
export function pregnancyOn(dueDate, date) {
  const days = FULL_TERM_DAYS - daysBetween(date, dueDate);
  return days < 0 ? null : { weeks: Math.floor(days / 7), days: days % 7 };
}
