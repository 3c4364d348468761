import { handbookOf } from '@hibinoki/domain';
import { useCallback } from 'react';
import { useToday } from './useClock.js';
import { useFamily } from './useFamily.js';
import { useRecords } from './useRecords.js';

/** A query for the pages of the open child's handbook. */
export function useHandbook() {
  const { child } = useFamily();
  const today = useToday();
  const select = useCallback((records) => handbookOf(child, records, today), [child, today]);
  return useRecords({ type: 'handbookRecord', parentId: child.id }, { select });
}
