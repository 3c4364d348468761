import { useQueries, useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';

const POLL_MS = 3000;

/** Asks which families are ours: at launch and on each return to the app. */
export function useFamiliesPull({ keepAsking = false } = {}) {
  const { userId, pullFamilies } = useAccount();
  return useQuery({
    queryKey: [userId, 'pull', 'families'],
    queryFn: pullFamilies,
    refetchInterval: keepAsking && POLL_MS,
  });
}

/** Keeps the open family current while the app is in front, and the others on each return. */
export function usePolling({ families, family: openFamily, child: openChild }) {
  const { userId, pullChild } = useAccount();
  // A family with no child has no changes list to poll.
  useFamiliesPull({ keepAsking: Boolean(openFamily && !openChild) });

  const known = families.flatMap(({ children }) => children).filter(({ version }) => version > 0);
  useQueries({
    queries: known.map(({ id, familyId }) => ({
      queryKey: [userId, 'pull', id],
      queryFn: () => pullChild(id).then(() => null),
      refetchInterval: familyId === openFamily.id && POLL_MS,
      notifyOnChangeProps: [],
    })),
  });
}
