import { useEffect } from 'react';

import { useActions, useAppStore, useStoreApi } from '../context/RuntimeContext';

/** Dismisses a toast when the user leaves the screen on which it appeared. */
export function useToastDismissal(navigationRef, isNavigationReady) {
  const store = useStoreApi();
  const toast = useAppStore((state) => state.toast);
  const { dismissToast } = useActions();

  useEffect(() => {
    if (!toast || !isNavigationReady) return undefined;
    const getRouteKey = () => navigationRef.getCurrentRoute()?.key;
    const toastRouteKey = getRouteKey();
    return navigationRef.addListener('state', () => {
      // The new screen can show its own toast before this listener is removed.
      if (getRouteKey() !== toastRouteKey && store.getState().toast === toast) dismissToast();
    });
  }, [dismissToast, isNavigationReady, navigationRef, store, toast]);
}
