import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MAIN_ROUTES, ONBOARDING_ROUTES, SHARED_ROUTES } from './routes';
import { renderGuardedScreen } from './TransitionGuard';
import { useAppStore } from '../context/RuntimeContext';
import { selectHasUnreadData } from '../store/selectors';

const Stack = createNativeStackNavigator();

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
