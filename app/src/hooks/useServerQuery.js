import { useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';

/** Reads something that is kept off the phone, and so needs a connection. */
export function useServerQuery(path, options) {
  const { userId, api } = useAccount();
  return useQuery({
    queryKey: [userId, 'server', path],
    queryFn: () => api('get', path),
    gcTime: 0,
    ...options,
  });
}
