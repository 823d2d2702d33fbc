import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import { ICON_IDS } from '../domain/preferences';

// The names that app.config.js registers. iOS has no name for the primary icon.
const NATIVE_NAMES = {
  honey: null,
  mint: 'Mint',
  midnight: 'Midnight',
  berry: 'Berry',
  charcoal: 'Charcoal',
};

/** The app's icon on the Home Screen. An `iconId` is one of ICON_IDS. */
export function createAppIcon() {
  return {
    getIconId() {
      const nativeName = getAppIconName();
      return ICON_IDS.find((iconId) => NATIVE_NAMES[iconId] === nativeName);
    },

    /** Has iOS show an alert. Rejects while the app is in the background. */
    setIconId: (iconId) => setAlternateAppIcon(NATIVE_NAMES[iconId]),
  };
}
