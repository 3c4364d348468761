import { useFamily } from '../hooks/useFamily.js';
import { usePendingInvite } from '../hooks/usePendingInvite.js';
import { usePolling } from '../hooks/usePolling.js';
import { useProfileSync } from '../hooks/useProfile.js';
import { usePushToken } from '../hooks/usePushToken.js';
import { useReminderRefresh } from '../hooks/useReminders.js';
import { useTappedReminder } from '../hooks/useTappedReminder.js';
import { useWakeSignals } from '../hooks/useWakeSignals.js';

/** What runs while someone is signed in. It sits beside the screens, so its updates redraw none. */
export const SignedInEffects = () => {
  usePolling(useFamily());
  useWakeSignals();
  usePendingInvite();
  usePushToken();
  useProfileSync();
  useReminderRefresh();
  useTappedReminder();
  return null;
};
