import { withPageToggled, withPagesSwapped } from '@hibinoki/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { readDiaryPhotos, readLostKeys } from '../services/readPhotobook.js';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';
import { useFamily } from './useFamily.js';
import { useLocalQuery } from './useRecords.js';
import { useDevice } from './useServices.js';

const ENTRIES_AT_A_TIME = 40;

/** The open family's diary photos, newest first. `showMore` lengthens the list. */
export function useDiaryPhotos() {
  const [limit, setLimit] = useState(ENTRIES_AT_A_TIME);
  const filter = { familyId: useFamily().family.id, limit };
  const query = useLocalQuery({
    key: ['diaryPhotos', filter],
    types: ['entry', 'media', 'child'],
    keepPrevious: true,
    read: (records) => readDiaryPhotos(records, filter),
  });
  return { query, showMore: () => query.data.hasMore && setLimit(limit + ENTRIES_AT_A_TIME) };
}

/** The book being made on this phone: its `pages`, and the `book` to order. */
export function useBookDraft() {
  const { drafts } = useAccount();
  const { newId } = useDevice();
  const attempt = useAttempt();
  const familyId = useFamily().family.id;
  const name = `order/${familyId}`;
  const draft = useStore(drafts.store, (all) => all[name]);

  const picked = draft?.values.pages ?? [];
  const { data: lostKeys = [] } = useLocalQuery({
    key: ['lostPages', picked],
    types: ['entry', 'child'],
    keepPrevious: true,
    read: (records) => readLostKeys(records, picked),
  });
  const pagesOf = (kept) => kept?.values.pages.filter(({ key }) => !lostKeys.includes(key)) ?? [];
  const pages = pagesOf(draft);

  function change(edit) {
    // Read afresh, as a second tap can land before the screen has redrawn.
    const values = { pages: edit(pagesOf(drafts.store.getState()[name])) };
    // The id stays only while the pages do, so a retry is one order and never an outdated one.
    const target = { type: 'order', op: 'create', id: newId() };
    attempt(() => drafts.keep({ name, familyId, target, values }));
  }

  return {
    pages,
    book: { id: draft?.target.id, familyId, photoKeys: pages.map(({ key }) => key) },
    toggle: ({ key, entryId, date }) =>
      change((latest) => withPageToggled(latest, { key, entryId, date })),
    swap: (one, other) => change((latest) => withPagesSwapped(latest, one, other)),
  };
}
