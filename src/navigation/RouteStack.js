import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

// Screens draw their own headers. The defaults give swipe back on iOS and system back on Android.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A stack of `routes`, each `{ name, component }`. The first route is the root. */
export function RouteStack({ routes }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName={routes[0].name}
      screenOptions={isMotionReduced ? { ...SCREEN_OPTIONS, animation: 'fade' } : SCREEN_OPTIONS}
    >
      {routes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
