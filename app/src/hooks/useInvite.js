import { useEffect } from 'react';
import { useAccount } from './useAccount.js';
import { useNow } from './useClock.js';
import { useFamily } from './useFamily.js';
import { useServerQuery } from './useServerQuery.js';

export function useInvite() {
  const { api } = useAccount();
  const { id, members } = useFamily().family;
  const path = `/families/${id}/invite`;
  const query = useServerQuery(path);
  const { refetch } = query;
  const isExpired = Date.parse(query.data?.expiresAt) <= useNow();
  // The code ends when a member leaves.
  useEffect(() => void refetch(), [refetch, members.length]);
  return { query, isExpired, renew: () => api('post', path).then(() => refetch()) };
}
