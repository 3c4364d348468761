import { calendarDays, instantsOfDates, periodOf } from '@hibinoki/domain';
import { useFamily } from './useFamily.js';
import { useBrowsingQuery } from './useRecords.js';

/** The open child's `calendarDays` for the month that holds `date`. */
export function useCalendarMonth(date) {
  const { child, timeZone } = useFamily();
  const dates = periodOf('month', date);
  const range = { ...dates, timeZone };
  const filters = {
    entry: dates,
    careEvent: instantsOfDates(range),
    handbookRecord: dates,
    measurement: dates,
    // These are few, and each can fall on two dates.
    visit: {},
    dose: {},
    tooth: {},
  };

  return useBrowsingQuery({
    key: ['calendar', child.id, range],
    types: Object.keys(filters),
    async read(reader) {
      const records = {};
      for (const [type, filter] of Object.entries(filters)) {
        records[type] = await reader.list({ type, parentId: child.id, ...filter });
      }
      return calendarDays(records, range);
    },
  });
}
