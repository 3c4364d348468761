import { Refusal, withoutPhoto } from '@hibinoki/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { unsentPhotos } from '../services/photos/openPhotos.js';
import { useAccount, useIsOnline } from './useAccount.js';

// A write that goes straight through should not flash a warning.
const GRACE_MS = 1500;

/** Takes the photo out of its record too, or the family would go on waiting for it. */
async function discardPhoto({ localCopy, photos, write }, photo) {
  const { type, id } = photo.record;
  const record = await localCopy.read((records) => records.get(type, id));
  await write({ type, op: 'update', id, fields: withoutPhoto(type, record, photo.key) }).catch(
    (error) => {
      // The record is gone, or the photo was all that it held.
      if (!(error instanceof Refusal)) throw error;
    },
  );
  await photos.forget(photo);
}

/** All that the family has not received. An entry has a `write`, or else it is a photo. */
export function useOutbox() {
  const account = useAccount();
  const { outbox, photos, send, resend } = account;
  const writes = useStore(outbox.store, (state) => state.entries);
  const held = useStore(photos.held.store, (state) => state.entries);
  const entries = [...writes, ...unsentPhotos(held, writes)];
  return {
    waiting: entries.filter(({ refusal }) => !refusal),
    refused: entries.filter(({ refusal }) => refusal),
    send,
    resend: (entry) => (entry.write ? resend(entry) : photos.resend(entry)),
    discard: (entry) => (entry.write ? outbox.remove(entry) : discardPhoto(account, entry)),
  };
}

/** What there is to say about syncing, as `[{ state, count }]`. Empty when all is well. */
export function useSyncStatus() {
  const { waiting, refused } = useOutbox();
  const isOnline = useIsOnline();
  const isCatchingUp = useStore(useAccount().connection, (state) => state.isCatchingUp);

  const oldestKey = waiting[0]?.key;
  const [lateKey, setLateKey] = useState(null);
  useEffect(() => {
    const timer = oldestKey && setTimeout(() => setLateKey(oldestKey), GRACE_MS);
    return () => clearTimeout(timer);
  }, [oldestKey]);

  const unsent = !isOnline || lateKey === oldestKey ? waiting.length : 0;
  return [
    refused.length > 0 && { state: 'refused', count: refused.length },
    unsent > 0 && { state: 'unsent', count: unsent },
    unsent === 0 && !isOnline && { state: 'offline' },
    isOnline && isCatchingUp && { state: 'catchingUp' },
  ].filter(Boolean);
}
