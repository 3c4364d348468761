import { MINUTE_MS } from '@hibinoki/domain';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useNow } from './useClock.js';
import { usePreference, useServices } from './useServices.js';

/** This phone's notifications. `shouldAsk` once there is something to remind of. */
export function useReminders() {
  const { reminders, device } = useServices();
  const permission = useStore(reminders.store, (state) => state.permission);
  const hasWaiting = useStore(reminders.store, ({ waiting }) => waiting.length > 0);
  const [muted, setMuted] = usePreference('mutedReminders');
  return {
    permission,
    shouldAsk: permission === 'unasked' && hasWaiting,
    askPermission: reminders.askPermission,
    openSettings: device.openSettings,
    isOn: (source) => !muted.includes(source),
    turn: (source, isOn) =>
      setMuted(isOn ? muted.filter((name) => name !== source) : [...muted, source]),
  };
}

/** The day on which this phone will next show a reminder that `matches`, if it will. */
export function useNextReminderOn(matches) {
  const { permission, waiting } = useStore(useServices().reminders.store);
  const endOfMinute = useNow() + MINUTE_MS;
  const coming = waiting.filter(({ at }) => Date.parse(at) >= endOfMinute);
  return permission === 'granted' ? coming.find(matches)?.on : undefined;
}

/** Permission, the date and the phone's zone can all change without a word to the app. */
export function useReminderRefresh() {
  const { reminders } = useServices();
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    reminders.refresh();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') reminders.refresh();
    });
    return () => appState.remove();
  }, [reminders, timeZone]);
}
