import { ScreenFrame } from '../components/index.js';
import { PromptHost } from '../components/PromptHost.js';
import { AccountContext } from '../hooks/useAccount.js';
import { useAuth } from '../hooks/useAuth.js';
import { useInviteLinks } from '../hooks/useInviteLinks.js';
import { UnreadableScreen, welcomeScreens } from '../screens/welcome/index.js';
import { NavigationRoot } from './NavigationRoot.js';
import { ScreenStack } from './ScreenStack.js';
import { SignedInNavigator } from './SignedInNavigator.js';

export const RootNavigator = () => {
  const { status, account, restore } = useAuth();
  useInviteLinks();
  return (
    <>
      {status === 'starting' && <ScreenFrame />}
      {status === 'unreadable' && <UnreadableScreen onRetry={restore} />}
      {status === 'signedOut' && (
        <NavigationRoot>
          <ScreenStack screens={welcomeScreens} />
        </NavigationRoot>
      )}
      {status === 'signedIn' && (
        <AccountContext value={account}>
          <SignedInNavigator />
        </AccountContext>
      )}
      <PromptHost />
    </>
  );
};
