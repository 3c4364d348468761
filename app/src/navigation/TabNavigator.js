import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFamily } from '../hooks/useFamily.js';
import { NoChildScreen } from '../screens/family/index.js';
import { TABS, tabScreens } from '../screens/index.js';
import { ScreenStack } from './ScreenStack.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

/** Every tab can push every tab screen, so "back" always returns to where one came from. */
export const TabNavigator = () => {
  const hasChild = Boolean(useFamily().child);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, icon, Badge, screen, needsNoChild }) => (
        <Tab.Screen key={name} name={name} options={{ icon, Badge }}>
          {() => (
            <ScreenStack
              screens={{ Root: hasChild || needsNoChild ? screen : NoChildScreen, ...tabScreens }}
            />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};
