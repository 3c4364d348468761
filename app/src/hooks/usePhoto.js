import { isPhotoFor } from '@hibinoki/domain';
import { useStore } from 'zustand';
import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';
import { useLocalQuery } from './useRecords.js';

/**
 * Where to draw a photo from. `source` is null while it is on its way from another phone. One that
 * is still on this phone has its `progress` while it uploads, or `hasFailed`.
 */
export function usePhoto(key, { purpose, size }) {
  const { photos } = useAccount();
  const familyId = useFamily().family?.id;
  const itsEntry = ({ entries }) => entries.find((one) => one.key === key);
  const held = useStore(photos.held.store, itsEntry);
  const kept = useStore(photos.kept.store, itsEntry);
  const progress = useStore(photos.progress, (fractions) => fractions[key]);
  const isOnPhone =
    held?.purpose === purpose || (Boolean(kept) && isPhotoFor(kept, { familyId, purpose }));

  const { data: source } = useLocalQuery({
    key: ['photo', key, { familyId, purpose, size, isOnPhone }],
    types: ['media'],
    keepPrevious: true,
    async read(records) {
      if (isOnPhone) return photos.localSource(key);
      const isServed = isPhotoFor(await records.get('media', key), { familyId, purpose });
      return isServed ? photos.servedSource(key, size) : null;
    },
  });
  return { source, progress, hasFailed: Boolean(held?.refusal) };
}
