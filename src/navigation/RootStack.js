import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabNavigator } from './TabNavigator';
import { renderGuardedScreen } from './TransitionGuard';
import { useAppStore } from '../context/RuntimeContext';
import { ACHIEVEMENT_ROUTES } from '../screens/achievements/routes';
import { APP_ICON_ROUTES } from '../screens/appIcon/routes';
import { BACKUP_ROUTES } from '../screens/backup/routes';
import { CARE_ROUTES } from '../screens/care/routes';
import { HEALTH_ROUTES } from '../screens/health/routes';
import { HISTORY_ROUTES } from '../screens/history/routes';
import { ONBOARDING_ROUTES } from '../screens/onboarding/routes';
import { PRO_ROUTES } from '../screens/pro/routes';
import { REMINDER_ROUTES } from '../screens/reminders/routes';
import { LANGUAGE_ROUTES, SETTINGS_ROUTES } from '../screens/settings/routes';
import { TIMER_ROUTES } from '../screens/timer/routes';
import { WIDGET_ROUTES } from '../screens/widgets/routes';
import { selectHasUnreadData } from '../store/selectors';

const Stack = createNativeStackNavigator();

const MAIN_ROUTES = [
  { name: 'Tabs', component: TabNavigator, options: { animation: 'fade' } },
  ...TIMER_ROUTES,
  ...HISTORY_ROUTES,
  ...ACHIEVEMENT_ROUTES,
  ...CARE_ROUTES,
  ...REMINDER_ROUTES,
  ...SETTINGS_ROUTES,
  ...PRO_ROUTES,
  ...HEALTH_ROUTES,
  ...APP_ICON_ROUTES,
  ...WIDGET_ROUTES,
];

// Reachable both before and after onboarding.
const SHARED_ROUTES = [...LANGUAGE_ROUTES, ...BACKUP_ROUTES];

function renderRoute(route) {
  return <Stack.Screen key={route.name} {...route} />;
}

export function RootStack() {
  // Unread preferences look like a first launch, and onboarding would replace the stored plan.
  const isOnboarded = useAppStore(
    (state) => state.preferences.onboarded || selectHasUnreadData(state),
  );
  return (
    <Stack.Navigator screenLayout={renderGuardedScreen} screenOptions={{ headerShown: false }}>
      {(isOnboarded ? MAIN_ROUTES : ONBOARDING_ROUTES).map(renderRoute)}
      {/* A change of navigationKey closes the shared screens too. */}
      <Stack.Group navigationKey={isOnboarded ? 'main' : 'onboarding'}>
        {SHARED_ROUTES.map(renderRoute)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
