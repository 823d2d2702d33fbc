import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';

import { RootStack } from './RootStack';
import { useExternalRoutes } from './useExternalRoutes';
import { useServices } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';

export function AppNavigator() {
  const { colors, colorScheme } = useTheme();
  const { crashReporter } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useExternalRoutes(navigationRef, isReady);

  const isDark = colorScheme === 'dark';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      onStateChange={() => crashReporter.recordRoute(navigationRef.getCurrentRoute().name)}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootStack />
    </NavigationContainer>
  );
}
