import { useCallback } from 'react';

import { useAppStore, useServices } from '../context/RuntimeContext';

/** Returns `playPulse(strength)`. `strength` defaults to the preference, and 'off' plays nothing. */
export function useHaptics() {
  const { haptics } = useServices();
  const preferredStrength = useAppStore((state) => state.preferences.haptics);
  return useCallback(
    (strength = preferredStrength) => {
      if (strength !== 'off') haptics.playPulse(strength);
    },
    [haptics, preferredStrength],
  );
}
