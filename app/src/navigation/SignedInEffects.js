import { useFamily } from '../hooks/useFamily.js';
import { usePendingInvite } from '../hooks/usePendingInvite.js';
import { usePolling } from '../hooks/usePolling.js';
import { usePushToken } from '../hooks/usePushToken.js';
import { useWakeSignals } from '../hooks/useWakeSignals.js';
import { ReminderEffects } from '../screens/reminders/index.js';

/** What runs while someone is signed in. It sits beside the screens, so its updates redraw none. */
export const SignedInEffects = () => {
  usePolling(useFamily());
  useWakeSignals();
  usePendingInvite();
  usePushToken();
  return <ReminderEffects />;
};
