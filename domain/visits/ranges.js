// Runs of dates, as `{ from, to }` with both ends included.
import { plusDays } from '../time/index.js';

const DAYS_AROUND_VISIT = 2;
const LEAD_UP_DAYS = 14;

export const lastDays = (count, today) => ({ from: plusDays(today, 1 - count), to: today });

export function daysAroundVisit({ date }, today) {
  const last = plusDays(date, DAYS_AROUND_VISIT);
  const isUnderWay = date <= today && today < last;
  return { from: plusDays(date, -DAYS_AROUND_VISIT), to: isUnderWay ? today : last };
}

/** The weeks before a range, which tell what is usual and when a fever began. */
export const leadUpTo = (range) => ({
  ...range,
  from: plusDays(range.from, -LEAD_UP_DAYS),
  to: plusDays(range.from, -1),
});

export const withLeadUp = (range) => ({ ...range, from: leadUpTo(range).from });
