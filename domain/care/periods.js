import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { fromDeviceDate, toDeviceDate } from '../time/index.js';

const itself = (day) => day;

const EDGES = {
  day: [itself, itself],
  week: [startOfISOWeek, endOfISOWeek],
  month: [startOfMonth, endOfMonth],
};

export const SPANS = Object.keys(EDGES);

/** The first and last date of the day, the week (Monday to Sunday) or the month that holds `date`. */
export function periodOf(span, date) {
  const [from, to] = EDGES[span].map((edge) => fromDeviceDate(edge(toDeviceDate(date))));
  return { from, to };
}
