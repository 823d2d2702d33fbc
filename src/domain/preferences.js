export const LANGUAGES = ['en', 'de', 'fr', 'es', 'zh', 'hi'];
export const THEMES = ['system', 'light', 'dark'];
export const HAPTIC_STRENGTHS = ['off', 'light', 'strong'];
export const SOUND_IDS = ['chime', 'marimba', 'bubbles', 'harp', 'kalimba', 'bowl'];
export const ICON_IDS = ['honey', 'mint', 'midnight', 'berry', 'charcoal'];

export const DEFAULT_PREFERENCES = {
  theme: 'system',
  // null follows the device language.
  language: null,
  soundId: 'chime',
  haptics: 'light',
  spokenGuidance: false,
  iconId: 'honey',
  dayStartHour: 0,
  healthSyncEnabled: false,
  lastHealthImportAt: null,
  onboarded: false,
};

/** Returns the first supported language in the device's ordered `languageCodes`, or English. */
export function findSupportedLanguage(languageCodes) {
  return languageCodes.find((languageCode) => LANGUAGES.includes(languageCode)) ?? 'en';
}
