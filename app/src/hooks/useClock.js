import { MINUTE_MS, dateIn } from '@hibinoki/domain';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useFamily } from './useFamily.js';

/** Timers stand still in the background, so coming back to the app is a tick too. */
function onEvery(stepMs, tick) {
  let timer;
  const wait = () => {
    timer = setTimeout(() => (wait(), tick()), stepMs - (Date.now() % stepMs));
  };
  wait();
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** The time in epoch milliseconds, rounded down to `stepMs`. The caller redraws at each step. */
export function useNow(stepMs = MINUTE_MS) {
  const subscribe = useCallback((tick) => onEvery(stepMs, tick), [stepMs]);
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs) * stepMs);
}

/** Today's date in the family's time zone. It moves on at midnight. */
export function useToday() {
  const { timeZone } = useFamily();
  // Every zone's midnight falls on a quarter of an hour.
  const now = useNow(15 * MINUTE_MS);
  return useMemo(() => dateIn(now, timeZone), [now, timeZone]);
}
