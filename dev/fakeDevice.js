import packageJson from '../package.json';
import { createEmitter } from './createEmitter';

export function createFakeDevice(initialState) {
  const state = {
    firstWeekday: 1,
    uses24HourClock: false,
    languageCodes: ['en'],
    launchUrl: null,
    theme: 'system',
    isScreenAwake: false,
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
      const { firstWeekday, uses24HourClock, languageCodes } = state;
      return { firstWeekday, uses24HourClock, languageCodes };
    },
    getAppVersion: () => packageJson.version,
    addForegroundListener: foregroundEmitter.addListener,
    addUrlListener(listener) {
      if (state.launchUrl) Promise.resolve(state.launchUrl).then(listener);
      return urlEmitter.addListener(listener);
    },
    setTheme(theme) {
      state.theme = theme;
    },
    setScreenAwake(isAwake) {
      state.isScreenAwake = isAwake;
    },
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
