import { gone, isShareOpen, mayRevoke, toInstant } from '@hibinoki/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from './useAccount.js';
import { useNow } from './useClock.js';
import { useFamily } from './useFamily.js';
import { useRecords } from './useRecords.js';
import { useDevice } from './useServices.js';

/** An entry's links that have not expired, and sending and revoking them, which need a connection. */
export function useShares(entry) {
  const { api, localCopy } = useAccount();
  const { newId } = useDevice();
  const actor = useFamily();
  const locale = useTranslation().i18n.language;
  const now = toInstant(useNow());
  const shares = useRecords({ type: 'share', parentId: entry.id }).data ?? [];
  // A list of addresses keeps its key until it is answered, so a retry mails nobody twice.
  const unanswered = useRef({});

  async function ask(...request) {
    const { share, changes } = await api(...request);
    await localCopy.storeChanges(changes);
    return share;
  }

  return {
    shares: shares.filter(({ expiresAt }) => expiresAt > now),
    isShared: shares.some((share) => isShareOpen(share, now)),
    mayRevoke: (share) => mayRevoke(actor, share, entry),
    revoke: ({ id }) => ask('delete', `/shares/${id}`),

    async send(recipients) {
      const list = recipients.join();
      unanswered.current[list] ??= newId();
      const request = { body: { recipients, locale }, key: unanswered.current[list] };
      const share = await ask('post', `/entries/${entry.id}/share`, request);
      delete unanswered.current[list];
      if (!share) throw gone();
      return share;
    },
  };
}
