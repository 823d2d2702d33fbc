import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useCelebrationLauncher } from './useCelebrationLauncher';
import { useTimeZoneReload } from './useTimeZoneReload';

const Tab = createBottomTabNavigator();

const TAB_LOADERS = {
  Home: () => require('../screens/home/HomeScreen').HomeScreen,
  History: () => require('../screens/history/HistoryScreen').HistoryScreen,
  Stats: () => require('../screens/stats/StatsScreen').StatsScreen,
  Achievements: () => require('../screens/achievements/AchievementsScreen').AchievementsScreen,
  Care: () => require('../screens/care/CareScreen').CareScreen,
};

export function TabNavigator() {
  useCelebrationLauncher();
  useTimeZoneReload();
  // freezeOnBlur stays off: in react-native-screens 4.26 it can leave the wrong tab visible.
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries(TAB_LOADERS).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
