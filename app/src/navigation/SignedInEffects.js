import { useFamily } from '../hooks/useFamily.js';
import { usePendingInvite } from '../hooks/usePendingInvite.js';
import { usePolling } from '../hooks/usePolling.js';
import { useWakeSignals } from '../hooks/useWakeSignals.js';

/** What runs while someone is signed in. It draws nothing, so its updates redraw nothing. */
export const SignedInEffects = () => {
  usePolling(useFamily());
  useWakeSignals();
  usePendingInvite();
  return null;
};
