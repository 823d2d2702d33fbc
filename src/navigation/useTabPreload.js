import { useEffect } from 'react';

const PRELOAD_INTERVAL_MS = 300;

// The slowest tabs to mount: a month of cells, and fifteen badges.
const PRELOADED_TAB_NAMES = ['History', 'Achievements'];

/** Mounts the slow tabs while the calling tab is idle, so that a tap finds them ready. */
export function useTabPreload(navigation) {
  useEffect(() => {
    const timeouts = PRELOADED_TAB_NAMES.map((tabName, tabIndex) =>
      setTimeout(
        () => {
          if (navigation.isFocused()) navigation.preload(tabName);
        },
        PRELOAD_INTERVAL_MS * (tabIndex + 1),
      ),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [navigation]);
}
