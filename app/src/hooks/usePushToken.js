import { useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';
import { useReminders } from './useReminders.js';
import { useDevice } from './useServices.js';

/** Gives the server this phone's token once a launch. A failure is retried on a return to the app. */
export function usePushToken() {
  const { userId, api } = useAccount();
  const { notifications } = useDevice();
  useQuery({
    queryKey: [userId, 'pushToken'],
    queryFn: async () =>
      api('post', '/me/push-token', { body: { pushToken: await notifications.pushToken() } }),
    enabled: useReminders().permission === 'granted',
    staleTime: Infinity,
  });
}
