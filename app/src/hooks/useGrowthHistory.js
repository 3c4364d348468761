import { growthHistory } from '@hibinoki/domain';
import { useFamily } from './useFamily.js';
import { useLocalQuery } from './useRecords.js';

/** A query for the open child's measurements, with those in the handbook, newest first. */
export function useGrowthHistory() {
  const parentId = useFamily().child.id;
  return useLocalQuery({
    key: ['growthHistory', parentId],
    types: ['measurement', 'handbookRecord'],
    read: async (records) =>
      growthHistory(
        await records.list({ type: 'measurement', parentId }),
        await records.list({ type: 'handbookRecord', parentId }),
      ),
  });
}
