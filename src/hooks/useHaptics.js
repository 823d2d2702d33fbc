import { useAppStore, useServices } from '../context/RuntimeContext';

/** Returns `playPulse({ strength, isDouble })`. `strength` defaults to the preference, and can be 'off'. */
export function useHaptics() {
  const { haptics } = useServices();
  const preferredStrength = useAppStore((state) => state.preferences.haptics);

  return function playPulse({ strength = preferredStrength, isDouble } = {}) {
    if (strength === 'off') return;
    if (isDouble) haptics.playDoublePulse(strength);
    else haptics.playPulse(strength);
  };
}
