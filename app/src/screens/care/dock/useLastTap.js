import { isMidFeed, minutesBetween } from '@hibinoki/domain';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { useNow } from '../../../hooks/useClock.js';
import { usePermission } from '../../../hooks/useWrites.js';

const STAYS_MINUTES = 10;

/**
 * What the strip shows, as `{ event, isWake }`: the last tap for a while, or else one's own
 * nursing timer, which comes from the record and so is back after the app was closed.
 */
export function useLastTap(latest) {
  const attempt = useAttempt();
  const may = usePermission('careEvent');
  const now = useNow();
  const [tap, setTap] = useState(null);
  const [closedId, setClosedId] = useState(null);

  const isRecent = tap && minutesBetween(tap.at, now) < STAYS_MINUTES;
  const tapped = isRecent && latest?.[tap.type].find(({ id }) => id === tap.id);
  const feed = latest?.feed[0];
  const isNursing = feed && isMidFeed(feed, now) && may('update', feed);
  const nursing = isNursing && (feed.timingSince || feed.id !== closedId) ? { event: feed } : null;

  return {
    shown: tapped ? { event: tapped, isWake: tap.isWake } : nursing,

    /** `write` resolves to the event. The phone only buzzes once that is safely stored. */
    save: (write, { isWake } = {}) =>
      attempt(async () => {
        const { id, type } = await write();
        setTap({ id, type, isWake, at: Date.now() });
        notificationAsync(NotificationFeedbackType.Success);
      }),

    close() {
      setClosedId(tapped && tapped.id !== feed?.id ? closedId : feed.id);
      setTap(null);
    },
  };
}
