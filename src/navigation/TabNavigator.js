import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useCelebrationLauncher } from './useCelebrationLauncher';
import { AchievementsScreen } from '../screens/achievements/AchievementsScreen';
import { CareScreen } from '../screens/care/CareScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  useCelebrationLauncher();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Achievements" component={AchievementsScreen} />
      <Tab.Screen name="Care" component={CareScreen} />
    </Tab.Navigator>
  );
}
