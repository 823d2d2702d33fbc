import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';

/** System settings and app lifecycle. Each `add…Listener` returns a function that removes it. */
export function createDevice() {
  SplashScreen.preventAutoHideAsync();
  let isLaunchUrlDelivered = false;

  return {
    /** `firstWeekday` is 0 (Sunday) to 6, and `languageCodes` is in order of preference. */
    getSettings() {
      const [calendar] = getCalendars();
      return {
        // iOS numbers the weekdays from 1 (Sunday).
        firstWeekday: calendar.firstWeekday - 1,
        uses24HourClock: calendar.uses24hourClock,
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

    /** Calls `listener(url)` for the deep link that launched the app, and for each later one. */
    addUrlListener(listener) {
      // getInitialURL keeps returning the launch URL for the life of the process.
      if (!isLaunchUrlDelivered) Linking.getInitialURL().then((url) => url && listener(url));
      isLaunchUrlDelivered = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },

    /** `theme` is 'system', 'light' or 'dark'. */
    setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

    setScreenAwake: (isAwake) => (isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),

    /** Has VoiceOver read `message` once it has finished speaking. */
    queueAnnouncement: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

    hideSplashScreen: () => SplashScreen.hide(),

    openSettings: () => Linking.openSettings(),

    openUrl: (url) => Linking.openURL(url),
  };
}
