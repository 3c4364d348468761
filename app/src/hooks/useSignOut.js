import { useTranslation } from 'react-i18next';
import { useAttempt } from './useAttempt.js';
import { useAuth } from './useAuth.js';
import { useOutbox } from './useOutbox.js';

export function useUnsentCount() {
  const { waiting, refused } = useOutbox();
  return waiting.length + refused.length;
}

/** Asks first, and says how many writes would be lost. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const attempt = useAttempt();
  const count = useUnsentCount();

  return () =>
    attempt(signOut, {
      title: t('more.signOutQuestion'),
      message: count > 0 ? t('more.signOutUnsent', { count }) : t('more.signOutMessage'),
      action: t('more.signOut'),
      isDestructive: true,
    });
}
