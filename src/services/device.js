import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, Linking, Settings } from 'react-native';

// A key in UserDefaults, which unlike a JavaScript variable survives reloadApp.
const RELOAD_KEY = 'glint.isReloading';

/** System settings and app lifecycle. Each `add…Listener` returns a function that removes it. */
export function createDevice() {
  SplashScreen.preventAutoHideAsync();
  // Linking.getInitialURL returns the launch URL for the life of the process.
  let isLaunchUrlConsumed = Boolean(Settings.get(RELOAD_KEY));
  Settings.set({ [RELOAD_KEY]: false });

  return {
    /** `firstWeekday` is 0 (Sunday) to 6, and `languageCodes` is in order of preference. */
    getSettings() {
      const [calendar] = getCalendars();
      return {
        // iOS numbers the weekdays from 1 (Sunday).
        firstWeekday: calendar.firstWeekday - 1,
        uses24HourClock: calendar.uses24hourClock,
        timeZone: calendar.timeZone,
        languageCodes: getLocales().map((locale) => locale.languageCode),
      };
    },

    getAppVersion: () => Constants.expoConfig.version,

    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener();
      });
      return () => subscription.remove();
    },

    /** Resolves to the deep link that launched the process on the first call, and otherwise to null. */
    async consumeLaunchUrl() {
      if (isLaunchUrlConsumed) return null;
      isLaunchUrlConsumed = true;
      return Linking.getInitialURL();
    },

    /** Restarts JavaScript, which resets the time zone that Hermes caches. */
    reloadApp() {
      Settings.set({ [RELOAD_KEY]: true });
      return reloadAppAsync();
    },

    addUrlListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },

    /** `theme` is 'system', 'light' or 'dark'. */
    setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

    setScreenAwake: (isAwake) => (isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),

    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

    /** Has VoiceOver read `message` once it has finished speaking. */
    queueAnnouncement: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

    hideSplashScreen: () => SplashScreen.hide(),

    openSettings: () => Linking.openSettings(),

    openUrl: (url) => Linking.openURL(url),
  };
}
