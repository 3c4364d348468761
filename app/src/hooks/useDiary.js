import { excerptOf, plusDays, plusMonths, searchIndex } from '@hibinoki/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { readFeed, readMonths, readSearchIndex } from '../services/readDiary.js';
import { useToday } from './useClock.js';
import { useFamily } from './useFamily.js';
import { useLocalQuery, useRecords } from './useRecords.js';

const PAGE_SIZE = 20;

/** The open family's feed, narrowed by `{ childId, month, ids }`. `showMore` lengthens it. */
export function useFeed(narrowing) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filter = { ...narrowing, familyId: useFamily().family.id, limit };
  const query = useLocalQuery({
    key: ['feed', filter],
    types: ['entry', 'comment', 'share', 'child'],
    keepPrevious: true,
    read: (records) => readFeed(records, filter),
  });
  return { query, showMore: () => query.data.length === limit && setLimit(limit + PAGE_SIZE) };
}

/** Each YYYY-MM that has entries, newest first. */
export function useDiaryMonths(childId, options) {
  const filter = { familyId: useFamily().family.id, childId };
  return useLocalQuery({
    key: ['diaryMonths', filter],
    types: ['entry'],
    read: (records) => readMonths(records, filter),
    ...options,
  });
}

export function useYearAgoEntries(childId) {
  const date = plusMonths(useToday(), -12);
  const familyId = useFamily().family.id;
  // `after` bounds the family's index from below, which `from` would not.
  const span = { after: plusDays(date, -1), to: date };
  return useRecords({ type: 'entry', familyId, parentId: childId, ...span }).data ?? [];
}

/** `found` is the `{ entry }` of each match, and `excerpt(match)` the words that matched. */
export function useDiarySearch(typed) {
  const familyId = useFamily().family.id;
  const words = useDeferredValue(typed);
  const query = useLocalQuery({
    key: ['diaryIndex', familyId],
    types: ['entry', 'comment', 'child'],
    structuralSharing: false,
    read: (records) => readSearchIndex(records, familyId),
  });
  const found = useMemo(() => searchIndex(query.data ?? [], words), [query.data, words]);
  return { query, found, excerpt: (match) => excerptOf(match, words) };
}
