import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from './useAccount.js';

/** Polls only in the foreground, and sends at once when the app or the network comes back. */
export function useWakeSignals() {
  const { connection, send } = useAccount();

  useEffect(() => {
    // Our own requests tell whether the server is in reach, so netinfo need probe nobody's.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) connection.setState({ isOnline: false });
      else send();
    });
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      send();
    });
    return () => {
      stopNetInfo();
      appState.remove();
    };
  }, [connection, send]);
}
