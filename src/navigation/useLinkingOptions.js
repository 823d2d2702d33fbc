import { useMemo } from 'react';

import { useActions, useAppStore, useServices } from '../context/RuntimeContext';
import { selectAppPhase } from '../store/selectors';

const URL_PREFIX = 'glint://';

const LINKING_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { Timer: 'timer', Tabs: { screens: { Home: 'home', Care: 'care' } } },
};

/** Returns the `linking` options that open the screen which a widget or a notification requests. */
export function useLinkingOptions(navigationRef, isNavigationReady) {
  const { device, notifier } = useServices();
  const { updateInstallation } = useActions();
  const isMainPhase = useAppStore(selectAppPhase) === 'main';

  return useMemo(
    () => ({
      prefixes: [URL_PREFIX],
      config: LINKING_CONFIG,
      getInitialURL: device.consumeLaunchUrl,
      filter: () => isMainPhase && navigationRef.current?.getCurrentRoute()?.name !== 'Timer',
      // Without an action, a link resets the stack. iOS would keep an open sheet above the Timer.
      getActionFromState: () => undefined,
      subscribe(openUrl) {
        // The notifier holds the press that launched the app until it has a listener.
        if (!isNavigationReady) return undefined;
        const removeUrlListener = device.addUrlListener(openUrl);
        const removePressListener = notifier.addPressListener(({ id, routeName, isDoneButton }) => {
          openUrl(URL_PREFIX + (isDoneButton ? 'home' : routeName.toLowerCase()));
          // Not a URL parameter, because any app can open a URL.
          if (isDoneButton) {
            updateInstallation({ donePress: { id, pressedAt: new Date().toISOString() } });
          }
        });
        return () => {
          removeUrlListener();
          removePressListener();
        };
      },
    }),
    [device, isMainPhase, isNavigationReady, navigationRef, notifier, updateInstallation],
  );
}
