import { ScreenFrame } from '../components/index.js';
import { useDepartureNotice } from '../hooks/useDepartureNotice.js';
import { FamilyContext } from '../hooks/useFamily.js';
import { useOpenFamily } from '../hooks/useOpenFamily.js';
import { FirstFamilyScreen } from '../screens/family/index.js';
import { fullScreens } from '../screens/index.js';
import { UnreadableScreen } from '../screens/welcome/index.js';
import { NavigationRoot } from './NavigationRoot.js';
import { ScreenStack } from './ScreenStack.js';
import { SignedInEffects } from './SignedInEffects.js';
import { TabNavigator } from './TabNavigator.js';

const WITH_FAMILY = { Tabs: TabNavigator, ...fullScreens };
const ONBOARDING = { FirstFamily: FirstFamilyScreen, ...fullScreens };

export const SignedInNavigator = () => {
  const { query, open } = useOpenFamily();
  useDepartureNotice(open.families);
  if (query.data === undefined) {
    return query.isError ? <UnreadableScreen onRetry={query.refetch} /> : <ScreenFrame />;
  }

  return (
    <FamilyContext value={open}>
      {/* Starting afresh for each family closes any screen that was showing the last one's. */}
      <NavigationRoot key={`${open.family?.id} ${Boolean(open.child)}`}>
        <ScreenStack screens={open.family ? WITH_FAMILY : ONBOARDING} />
        <SignedInEffects />
      </NavigationRoot>
    </FamilyContext>
  );
};
