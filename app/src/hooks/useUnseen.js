import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { readUnseen } from '../services/readDiary.js';
import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';
import { useLocalQuery } from './useRecords.js';

const NONE = [];

/** The entries and comments that are new to this phone, and the ids of the entries that hold them. */
export function useUnseen() {
  const familyId = useFamily().family.id;
  const { data: unseen = NONE } = useLocalQuery({
    key: ['unseen', familyId],
    types: ['entry', 'comment', 'child', 'unseen'],
    read: (records) => readUnseen(records, familyId),
  });
  const entryIds = useMemo(() => [...new Set(unseen.map(({ entryId }) => entryId))], [unseen]);
  return { unseen, entryIds, markSeen: useAccount().localCopy.markSeen };
}

/** Marks an open entry and its comments as seen. Gives the ids that were new during this visit. */
export function useReading(entryId) {
  const { unseen, markSeen } = useUnseen();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState(NONE);
  const here = useMemo(() => unseen.filter((one) => one.entryId === entryId), [unseen, entryId]);
  const arrived = here.filter(({ id }) => !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);

  useEffect(() => {
    // If this fails, they only stay marked as new.
    if (isFocused && here.length > 0) markSeen(here).catch(() => {});
  }, [isFocused, here, markSeen]);
  return newIds;
}
