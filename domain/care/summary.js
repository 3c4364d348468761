import { instantsOfDates } from '../time/index.js';
import { SIDES, minutesOn } from './nursing.js';
import { sumKnown, totalsByDay } from './totals.js';

const FIGURES = ['feeds', 'amountMl', 'diapers', 'wet', 'dirty', 'sleepMinutes'];

function nursingMinutes(events, range) {
  const { from, to } = instantsOfDates(range);
  const within = events.filter(({ startAt }) => startAt >= from && startAt <= to);
  return sumKnown(within.flatMap((event) => SIDES.map((side) => minutesOn(side, event))));
}

/**
 * `{ days, totals, averages }` for a run of dates. A day with no feed, diaper or sleep is a day
 * that nobody logged, so the averages skip it; with no logged day they are null.
 */
export function summariseCare(events, range) {
  const days = totalsByDay(events, range);
  const sums = [
    ...FIGURES.map((name) => [name, sumKnown(days.map((day) => day[name]))]),
    ['nursingMinutes', nursingMinutes(events, range)],
  ];
  const loggedDays = days.filter((day) => day.feeds + day.diapers + day.sleepMinutes > 0).length;
  const means = sums.map(([name, sum]) => [name, sum === null ? null : sum / loggedDays]);
  return {
    days,
    totals: Object.fromEntries(sums),
    averages: loggedDays > 0 ? { ...Object.fromEntries(means), loggedDays } : null,
  };
}
