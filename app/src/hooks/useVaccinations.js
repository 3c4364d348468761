import { doseWarnings, vaccinationsOf } from '@hibinoki/domain';
import { useMemo } from 'react';
import { useToday } from './useClock.js';
import { useFamily } from './useFamily.js';
import { useRecords } from './useRecords.js';
import { useWrites } from './useWrites.js';

/** The open child with the rows stored for their doses, and the query behind those. */
export function useDoseRecords() {
  const { child } = useFamily();
  const query = useRecords({ type: 'dose', parentId: child.id });
  return { child, query, records: query.data ?? [] };
}

/** The open child's `vaccinations`, which are undefined until `query` has been read. */
export function useVaccinations() {
  const { child, query } = useDoseRecords();
  const today = useToday();
  const { data } = query;
  const vaccinations = useMemo(
    () => data && vaccinationsOf(child, data, today),
    [child, data, today],
  );
  return { query, vaccinations };
}

/** Warnings, by dose key, about giving these doses on this date. */
export function useDoseWarnings(doses, date) {
  const { child, records } = useDoseRecords();
  return date ? doseWarnings(child, records, { doses, date }) : {};
}

/** Saves a list of posts in one go, so that nothing is drawn or reminded from half of them. */
export function useSaveDoses() {
  const { create } = useWrites('dose');
  return (posts) => Promise.all(posts.map((fields) => create(fields)));
}
