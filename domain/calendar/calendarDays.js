import { datesBetween, instantsOfDates } from '../time/index.js';
import { appointmentsOf } from '../vaccines/index.js';

/** What puts each dot on a day. Teeth and measurements are pages of the handbook. */
export const CALENDAR_DOTS = {
  diary: ['entries'],
  care: ['careEvents'],
  visit: ['visits', 'followUps'],
  vaccine: ['appointments', 'doses'],
  handbook: ['handbookRecords', 'teeth', 'measurements'],
};

/** For each date of the range, one child's records of that day and its `dots`. `records` is by type. */
export function calendarDays(records, { from, to, timeZone }) {
  const appointments = appointmentsOf(records.dose);

  return datesBetween(from, to).map((date) => {
    const dated = (all, ...names) => all.filter((one) => names.some((name) => one[name] === date));
    const bounds = instantsOfDates({ from: date, to: date, timeZone });
    const day = {
      date,
      entries: dated(records.entry, 'date'),
      careEvents: records.careEvent.filter(
        ({ startAt, endAt }) => startAt <= bounds.to && (endAt ?? startAt) >= bounds.from,
      ),
      visits: dated(records.visit, 'date'),
      followUps: dated(records.visit, 'followUpOn'),
      appointments: dated(appointments, 'date'),
      doses: dated(records.dose, 'doneOn'),
      handbookRecords: dated(records.handbookRecord, 'achievedOn'),
      teeth: dated(records.tooth, 'eruptedOn', 'replacedOn'),
      measurements: dated(records.measurement, 'date'),
    };
    const dots = Object.keys(CALENDAR_DOTS).filter((dot) =>
      CALENDAR_DOTS[dot].some((kind) => day[kind].length > 0),
    );
    return { ...day, dots };
  });
}
