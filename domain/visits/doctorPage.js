import { sumKnown, totalsBetween, totalsByDay } from '../care/totals.js';
import { growthHistory } from '../growth/index.js';
import { DAY_MS, MINUTE_MS, toInstant } from '../time/index.js';
import { groupedBy, recordedDoses } from '../vaccines/recordedDoses.js';
import { leadUpTo } from './ranges.js';

/** How many days the page can cover, today included. */
export const DOCTOR_SPANS = [3, 7];
export const RECENT_VISITS = 3;

const RECENT_VACCINATION_DAYS = 2;
const FIGURES = ['feeds', 'amountMl', 'wet', 'diapers', 'sleepMinutes'];

const eachFigure = (valueOf) => Object.fromEntries(FIGURES.map((name) => [name, valueOf(name)]));

// A log cannot tell "none" from "nobody wrote it down", and a doctor would act on a 0.
const recorded = (totals) => eachFigure((name) => totals[name] || null);

function meanOfKnown(values) {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? sumKnown(known) / known.length : null;
}

/** Feeds, diapers and sleep up to the end of the minute `now`. What nobody logged is null. */
export function dailyLife(events, range, now) {
  const usualDays = totalsByDay(events, leadUpTo(range)).map(recorded);
  const end = now + MINUTE_MS;
  return {
    lastDay: recorded(totalsBetween(events, toInstant(end - DAY_MS), toInstant(end))),
    days: totalsByDay(events, range).map((day) => ({ date: day.date, ...recorded(day) })),
    usual: eachFigure((name) => meanOfKnown(usualDays.map((day) => day[name]))),
  };
}

export const latestWeighing = (measurements, handbookRecords) =>
  growthHistory(measurements, handbookRecords).find(({ weightKg }) => weightKg) ?? null;

/** `[{ date, doses }]`, newest first. */
export const recentVaccinations = (doses) =>
  groupedBy('doneOn', recordedDoses(doses)).slice(-RECENT_VACCINATION_DAYS).reverse();
