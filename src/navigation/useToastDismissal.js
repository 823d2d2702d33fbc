import { useEffect } from 'react';

import { useActions, useAppStore } from '../context/RuntimeContext';

/** Dismisses a toast when the user leaves the screen on which it appeared. */
export function useToastDismissal(navigationRef) {
  const toast = useAppStore((state) => state.toast);
  const { dismissToast } = useActions();

  useEffect(() => {
    if (!toast) return undefined;
    const getRouteKey = () => navigationRef.getCurrentRoute()?.key;
    const toastRouteKey = getRouteKey();
    return navigationRef.addListener('state', () => {
      if (getRouteKey() !== toastRouteKey) dismissToast();
    });
  }, [dismissToast, navigationRef, toast]);
}
