import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';
import { useCelebrationLauncher } from './useCelebrationLauncher';
import { useTimeZoneReload } from './useTimeZoneReload';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  useCelebrationLauncher();
  useTimeZoneReload();
  // freezeOnBlur stays off: in react-native-screens 4.26 it can leave the wrong tab visible.
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_ROUTES.map((route) => (
        <Tab.Screen key={route.name} {...route} />
      ))}
    </Tab.Navigator>
  );
}
