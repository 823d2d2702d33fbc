import { useEffect, useEffectEvent } from 'react';

import { useAppStore, useServices } from '../context/RuntimeContext';

/** The deep link that the widgets open. */
export const TIMER_URL = 'glint://timer';

/** Opens the screen that a widget or a notification asks for, once navigation `isReady`. */
export function useExternalRoutes(navigationRef, isReady) {
  const { device, notifier } = useServices();
  const isOnboarded = useAppStore((state) => state.preferences.onboarded);

  /** `routeName` is 'Timer' or the name of a tab. */
  const openRoute = useEffectEvent((routeName) => {
    if (!isOnboarded || navigationRef.getCurrentRoute().name === 'Timer') return;

    // Returning to the tabs closes any sheet, which iOS would keep above the Timer.
    const isTimer = routeName === 'Timer';
    navigationRef.navigate('Tabs', { screen: isTimer ? 'Home' : routeName }, { pop: true });
    // A sheet with unsaved text stays open to ask first.
    if (isTimer && navigationRef.getRootState().index === 0) navigationRef.navigate('Timer');
  });

  useEffect(() => {
    if (!isReady) return undefined;
    const removePressListener = notifier.addPressListener(({ routeName }) => openRoute(routeName));
    const removeUrlListener = device.addUrlListener((url) => {
      if (url === TIMER_URL) openRoute('Timer');
    });
    return () => {
      removePressListener();
      removeUrlListener();
    };
  }, [device, notifier, isReady]);
}
