import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';

/**
 * Runs `read(records)` on the local copy, and again whenever a record of one of `types` changes.
 * `key` must hold every value that `read` depends on.
 */
export function useLocalQuery({ key, types, read, keepPrevious, ...options }) {
  const { userId, localCopy } = useAccount();
  return useQuery({
    queryKey: [userId, 'local', ...key],
    queryFn: () => localCopy.read(read),
    meta: { types },
    staleTime: Infinity,
    // Reading again is quick, and an editor must never start from a remembered record.
    gcTime: 0,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

/**
 * For a screen that steps through many records. It keeps the last result while reading the next,
 * and rests while it is hidden, so that it costs a tap on another tab nothing.
 */
export const useBrowsingQuery = (options) =>
  useLocalQuery({ ...options, keepPrevious: true, enabled: useIsFocused() });

/** `filter` is `{ type, familyId, parentId, kind, from, to, after, newestFirst, limit }`. */
export const useRecords = (filter, options) =>
  useLocalQuery({
    key: ['list', filter],
    types: [filter.type],
    read: (records) => records.list(filter),
    ...options,
  });

/** Its data is null when there is no such record. */
export const useRecord = (type, id, options) =>
  useLocalQuery({
    key: [type, id],
    types: [type],
    read: (records) => records.get(type, id),
    ...options,
  });
