import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, strong: ImpactFeedbackStyle.Heavy };

const DOUBLE_PULSE_INTERVAL_MS = 160;

export function createHaptics() {
  return {
    /** `strength` is 'light' or 'strong'. */
    playPulse: (strength) => impactAsync(IMPACT_STYLES[strength]),

    playDoublePulse(strength) {
      impactAsync(IMPACT_STYLES[strength]);
      setTimeout(() => impactAsync(IMPACT_STYLES[strength]), DOUBLE_PULSE_INTERVAL_MS);
    },
  };
}
