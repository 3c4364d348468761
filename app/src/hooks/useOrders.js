import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { useAccount, useIsOnline } from './useAccount.js';
import { useAttempt } from './useAttempt.js';
import { useFamily } from './useFamily.js';
import { useOneAtATime } from './useOneAtATime.js';
import { useRecords } from './useRecords.js';
import { useServerQuery } from './useServerQuery.js';

export const useOrders = () =>
  useRecords({ type: 'order', familyId: useFamily().family.id, newestFirst: true });

/** The partner's `price`, or the `obstacle` to ordering. It is asked again on reconnecting. */
export function useOffer() {
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useServerQuery('/photobook', { enabled: isOnline });
  const obstacle = (data?.price === null && 'noPartner') || (!isOnline && 'offline');
  return { price: data?.price, obstacle, retry: isError && (() => refetch()) };
}

function useOrderRequest() {
  const { api, drafts, localCopy } = useAccount();
  return async (...request) => {
    const reply = await api(...request);
    await localCopy.storeChanges(reply.changes);
    await drafts.removeWhere(({ target }) => target.id === reply.changes[0].id);
    return reply;
  };
}

export function useDeleteOrder() {
  const ask = useOrderRequest();
  return ({ id }) => ask('delete', `/orders/${id}`);
}

// The picker has checked count and size, so a refused page is one whose photo has left the diary.
function explain(error) {
  throw error.fields?.photoKeys ? Object.assign(error, { code: 'pageGone' }) : error;
}

/** Orders a book, unless that is done already, and opens the partner's checkout if it is unpaid. */
export function useCheckout({ id, familyId, photoKeys }, onOrdered) {
  const ask = useOrderRequest();
  const attempt = useAttempt();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => ask('post', '/orders', { body: { id, familyId, photoKeys } }).catch(explain),
  });

  async function checkOut() {
    const { order, checkoutUrl } = await mutateAsync();
    onOrdered?.(order);
    if (checkoutUrl) await openBrowserAsync(checkoutUrl);
  }

  return { checkOut: useOneAtATime(() => attempt(checkOut)), isBusy: isPending };
}
