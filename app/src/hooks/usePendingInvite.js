import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePreference } from './useServices.js';

/** A code that was entered before signing in opens the join screen afterwards. */
export function usePendingInvite() {
  const navigation = useNavigation();
  const [code] = usePreference('inviteCode');
  useEffect(() => {
    if (code) navigation.navigate('JoinFamily', { code });
  }, [code, navigation]);
}
