import packageJson from '../package.json';
import { createEmitter } from './createEmitter';

export function createFakeDevice(initialState) {
  const state = {
    firstWeekday: 1,
    uses24HourClock: false,
    languageCodes: ['en'],
    timeZone: 'Europe/Berlin',
    launchUrl: null,
    reloadCount: 0,
    theme: 'system',
    isScreenAwake: false,
    isScreenReaderEnabled: false,
    announcements: [],
    openedUrls: [],
    ...initialState,
  };
  const foregroundEmitter = createEmitter();
  const urlEmitter = createEmitter();

  async function openUrl(url) {
    state.openedUrls.push(url);
  }

  return {
    getSettings() {
      const { firstWeekday, uses24HourClock, timeZone, languageCodes } = state;
      return { firstWeekday, uses24HourClock, timeZone, languageCodes };
    },
    getAppVersion: () => packageJson.version,
    addForegroundListener: foregroundEmitter.addListener,
    async consumeLaunchUrl() {
      const { launchUrl } = state;
      state.launchUrl = null;
      return launchUrl;
    },
    async reloadApp() {
      state.reloadCount += 1;
    },
    addUrlListener: urlEmitter.addListener,
    setTheme(theme) {
      state.theme = theme;
    },
    setScreenAwake(isAwake) {
      state.isScreenAwake = isAwake;
    },
    isScreenReaderEnabled: async () => state.isScreenReaderEnabled,
    queueAnnouncement: (message) => state.announcements.push(message),
    hideSplashScreen() {},
    openSettings: () => openUrl('app-settings:'),
    openUrl,

    // Test controls
    state,
    emitForeground: foregroundEmitter.emitEvent,
    emitUrl: urlEmitter.emitEvent,
  };
}
