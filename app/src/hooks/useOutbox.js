import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useIsOnline } from './useAccount.js';

// A write that goes straight through should not flash a warning.
const GRACE_MS = 1500;

export function useOutbox() {
  const { outbox, send, resend } = useAccount();
  const entries = useStore(outbox.store, (state) => state.entries);
  return {
    waiting: entries.filter(({ refusal }) => !refusal),
    refused: entries.filter(({ refusal }) => refusal),
    send,
    resend,
    discard: outbox.remove,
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
