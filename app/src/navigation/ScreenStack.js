import { createStackNavigator } from '@react-navigation/stack';

const Stack = createStackNavigator();

// Without a bounded card, a pushed screen grows with its content instead of scrolling.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A stack of `screens`, `{ name: Component }`, that opens on the first. */
export const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={OPTIONS}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);
