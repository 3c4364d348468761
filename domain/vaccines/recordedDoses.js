import { COURSES, courseCodeOf, doseKeyOf, vaccineOf } from './catalogue.js';
import { earliest, schoolYearOf } from './counting.js';

/** A row as the schedule sees it: with its `key`, and the `date` that it counts from. */
export function doseOf(record) {
  const { childId, vaccineCode, doseNo, name, plannedOn, doneOn } = record;
  const date = doneOn ?? plannedOn ?? null;
  const takesSeason = date && vaccineOf(vaccineCode)?.yearly;
  const season = record.season ?? (takesSeason ? schoolYearOf(date) : null);
  const key = doseKeyOf({ vaccineCode, doseNo, season });
  const isSkipped = !date;
  return {
    key,
    childId,
    vaccineCode,
    doseNo,
    season,
    name,
    plannedOn,
    doneOn,
    date,
    isSkipped,
    record,
  };
}

const weightOf = ({ doneOn, plannedOn }) => (doneOn ? 2 : Number(Boolean(plannedOn)));

const PLACES = new Map(COURSES.map(({ code }, at) => [code, at]));
const placeInList = ({ vaccineCode }) => PLACES.get(courseCodeOf(vaccineCode)) ?? PLACES.size;

/**
 * The doses that a child's rows stand for. A row that was emptied counts for nothing. Of two
 * products in one place, done beats planned beats skipped.
 */
export function recordedDoses(records) {
  const weakestFirst = records
    .filter(({ doneOn, plannedOn, skipped }) => doneOn || plannedOn || skipped)
    .map(doseOf)
    .sort((a, b) => weightOf(a) - weightOf(b) || (a.vaccineCode < b.vaccineCode ? -1 : 1));
  const standing = new Map(weakestFirst.map((dose) => [dose.key, dose]));
  return [...standing.values()].sort(
    (a, b) => placeInList(a) - placeInList(b) || a.doseNo - b.doseNo,
  );
}

/** `[{ date, doses }]`, soonest first, leaving out the doses that have no such date. */
export function groupedBy(dateName, doses) {
  const dates = [...new Set(doses.map((dose) => dose[dateName]))].filter(Boolean).sort();
  return dates.map((date) => ({ date, doses: doses.filter((dose) => dose[dateName] === date) }));
}

/** The clinic that these doses were booked at, if any names one. */
export const clinicIdOf = (doses) =>
  doses.map(({ record }) => record?.clinicId).find(Boolean) ?? null;

/** Doses that are planned for one day and not yet given: `[{ date, time, doses }]`. */
export function appointmentsOf(records) {
  const waiting = recordedDoses(records).filter(({ doneOn }) => !doneOn);
  return groupedBy('plannedOn', waiting).map(({ date, doses }) => ({
    date,
    time: earliest(doses.map(({ record }) => record.plannedTime)),
    doses,
  }));
}
