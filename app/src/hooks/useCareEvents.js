import { instantsOfDates, isOpenSleep, totalsByDay } from '@hibinoki/domain';
import { useFamily } from './useFamily.js';
import { useLocalQuery } from './useRecords.js';

const types = ['careEvent'];

/** The open child's `{ events, days }` from one date to another: newest first, and their totals. */
export function useCareEvents({ from, to }) {
  const { child, timeZone } = useFamily();
  const range = { from, to, timeZone };
  return useLocalQuery({
    key: ['care', child.id, range],
    types,
    keepPrevious: true,
    async read(records) {
      const filter = { type: 'careEvent', parentId: child.id, newestFirst: true };
      const events = await records.list({ ...filter, ...instantsOfDates(range) });
      return { events, days: totalsByDay(events, range), openSleep: events.find(isOpenSleep) };
    },
  });
}
