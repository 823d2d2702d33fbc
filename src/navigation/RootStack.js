import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ROUTES_BY_PHASE, SHARED_ROUTES } from './routes';
import { useAppStore } from '../context/RuntimeContext';
import { selectAppPhase } from '../store/selectors';

const Stack = createNativeStackNavigator();

function renderRoute(route) {
  return <Stack.Screen key={route.name} {...route} />;
}

export function RootStack() {
  const appPhase = useAppStore(selectAppPhase);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {ROUTES_BY_PHASE[appPhase].map(renderRoute)}
      {/* A change of navigationKey closes the shared screens too. */}
      <Stack.Group navigationKey={appPhase}>{SHARED_ROUTES.map(renderRoute)}</Stack.Group>
    </Stack.Navigator>
  );
}
