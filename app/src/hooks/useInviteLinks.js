import { inviteCodeIn } from '@hibinoki/domain';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from './useServices.js';

/** Keeps the code of an invite link that opens the app, until its person is signed in to use it. */
export function useInviteLinks() {
  const { preferences, started } = useServices();

  useEffect(() => {
    function keepCode(url) {
      const inviteCode = inviteCodeIn(url);
      // Once the preferences are loaded, or this would save the defaults over them.
      if (inviteCode) started.then(() => preferences.set({ inviteCode }));
    }
    started.then(() => Linking.getInitialURL()).then(keepCode);
    const links = Linking.addEventListener('url', ({ url }) => keepCode(url));
    return () => links.remove();
  }, [preferences, started]);
}
