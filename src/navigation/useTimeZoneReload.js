import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useActions, useAppStore, useServices } from '../context/RuntimeContext';
import { selectHasSaveFailed, selectIsTimeZoneStale } from '../store/selectors';

// Notifee emits the press that opened the app 1 s after the foreground event.
const RELOAD_DELAY_MS = 2500;

/** Reloads the app after a change of time zone, once the tabs are focused and nothing can be lost. */
export function useTimeZoneReload() {
  const { device } = useServices();
  const { saveCollections } = useActions();
  const isFocused = useIsFocused();
  const isReloadDue = useAppStore(
    (state) => selectIsTimeZoneStale(state) && !state.toast && !selectHasSaveFailed(state),
  );

  useEffect(() => {
    if (!isFocused || !isReloadDue) return undefined;
    let isCancelled = false;
    const timeout = setTimeout(async () => {
      const isSaved = await saveCollections();
      if (isSaved && !isCancelled) device.reloadApp();
    }, RELOAD_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeout);
    };
  }, [device, isFocused, isReloadDue, saveCollections]);
}
