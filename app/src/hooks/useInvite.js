import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';
import { useServerQuery } from './useServerQuery.js';

export function useInvite() {
  const { api } = useAccount();
  const path = `/families/${useFamily().family.id}/invite`;
  const query = useServerQuery(path);
  return { query, renew: () => api('post', path).then(() => query.refetch()) };
}
