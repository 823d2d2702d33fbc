import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, strong: ImpactFeedbackStyle.Heavy };

export function createHaptics() {
  return {
    /** `strength` is 'light' or 'strong'. */
    playPulse: (strength) => impactAsync(IMPACT_STYLES[strength]),
  };
}
