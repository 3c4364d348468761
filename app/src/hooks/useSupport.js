import { useRef } from 'react';
import { useAccount } from './useAccount.js';
import { useDevice } from './useServices.js';

/** `send({ topic, message })`. The same words keep their key, so a retry is not mailed twice. */
export function useSupport() {
  const { api } = useAccount();
  const { newId, appVersion } = useDevice();
  const keys = useRef({});
  return (input) => {
    const key = (keys.current[JSON.stringify(input)] ??= newId());
    return api('post', '/support', { body: { ...input, appVersion }, key });
  };
}
