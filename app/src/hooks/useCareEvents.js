import { instantsOfDates, summariseCare } from '@hibinoki/domain';
import { useFamily } from './useFamily.js';
import { useBrowsingQuery, useLocalQuery, useRecords } from './useRecords.js';

const types = ['careEvent'];

// Far enough back to find the last side and amount, and any wake time that is still worth asking about.
const LATEST = { feed: 30, diaper: 5, sleep: 5, bath: 5, temp: 5 };

/** The open child's `events` between two dates, newest first, with their `range` and summary. */
export function useCareEvents(dates) {
  const { child, timeZone } = useFamily();
  const range = { ...dates, timeZone };
  return useBrowsingQuery({
    key: ['care', child.id, range],
    types,
    async read(records) {
      const filter = { type: 'careEvent', parentId: child.id, newestFirst: true };
      const events = await records.list({ ...filter, ...instantsOfDates(range) });
      return { range, events, ...summariseCare(events, range) };
    },
  });
}

/** The medicines that the open child was last given, newest first. */
export function useRecentMedicines() {
  const filter = { type: 'careEvent', parentId: useFamily().child.id, kind: 'medicine' };
  return useRecords({ ...filter, newestFirst: true, limit: 30 }).data ?? [];
}

/** The open child's latest few events of each type, newest first, however long ago they were. */
export function useLatestCare() {
  const parentId = useFamily().child.id;
  return useLocalQuery({
    key: ['latestCare', parentId],
    types,
    async read(records) {
      const latest = {};
      for (const [kind, limit] of Object.entries(LATEST)) {
        latest[kind] = await records.list({
          type: 'careEvent',
          parentId,
          kind,
          limit,
          newestFirst: true,
        });
      }
      return latest;
    },
  }).data;
}
