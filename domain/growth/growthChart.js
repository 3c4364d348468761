import percentiles from '../data/growth.json' with { type: 'json' };
import { daysBetween } from '../time/index.js';

const DAYS_IN_MONTH = 365.25 / 12;

/** The survey's rows up to an age. The band is cut there, and never drawn past its last row. */
function bandUpTo(rows, months) {
  const within = rows.filter((row) => row.months <= months);
  const [last, next] = [within.at(-1), rows[within.length]];
  if (!next) return within;
  const share = (months - last.months) / (next.months - last.months);
  const atEdge = (name) => last[name] + (next[name] - last[name]) * share;
  return [...within, { months, p3: atEdge('p3'), p97: atEdge('p97') }];
}

/**
 * One measure of a `growthHistory` against age: its `points`, oldest first, and the national
 * `band`, over `spanMonths`, which is half a year or else whole years.
 */
export function growthChart({ birthDate, sex }, history, name) {
  const points = history
    .filter((one) => one[name] && one.date >= birthDate)
    .map(({ date, [name]: value }) => ({
      date,
      value,
      months: daysBetween(birthDate, date) / DAYS_IN_MONTH,
    }))
    .reverse();
  const oldest = points.at(-1)?.months ?? 0;
  const spanMonths = oldest <= 6 ? 6 : Math.ceil(oldest / 12) * 12;
  return { points, spanMonths, band: sex ? bandUpTo(percentiles[name][sex], spanMonths) : [] };
}
