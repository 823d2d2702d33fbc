import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';

import { RootStack } from './RootStack';
import { useLinkingOptions } from './useLinkingOptions';
import { useToastDismissal } from './useToastDismissal';
import { useServices } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';

export function AppNavigator() {
  const { colors, colorScheme } = useTheme();
  const { crashReporter, device } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const linkingOptions = useLinkingOptions(navigationRef, isReady);
  useToastDismissal(navigationRef, isReady);

  const isDark = colorScheme === 'dark';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  function handleReady() {
    setIsReady(true);
    device.hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linkingOptions}
      onReady={handleReady}
      onStateChange={() => crashReporter.recordRoute(navigationRef.getCurrentRoute().name)}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootStack />
    </NavigationContainer>
  );
}
