// Mocks the native libraries, so that every adapter in src/services runs unchanged.
import { createServices } from '../../src/services/createServices';

let mockNativeState;

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const addListener = () => ({ remove() {} });
  const localModules = {
    AudioInterruptions: { addListener },
    StoreBilling: {
      addListener,
      getProducts: async (ids) => ids.map((id) => ({ id, price: 9.99, displayPrice: '$9.99' })),
      getCurrentEntitlements: async () => mockNativeState.subscriptions,
      async purchaseProduct(productId) {
        const subscription = { productId, expiresAt: '2028-01-22T19:00:00Z' };
        mockNativeState.subscriptions.push(subscription);
        return { status: 'purchased', subscription };
      },
    },
  };
  return {
    ...expo,
    requireNativeModule: (name) => localModules[name] ?? expo.requireNativeModule(name),
  };
});

jest.mock('@notifee/react-native', () => {
  // The library requires its native module at import. Its enums are the real ones.
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
  };
  const library = jest.requireActual('@notifee/react-native');
  const { AUTHORIZED, NOT_DETERMINED } = library.AuthorizationStatus;
  const notifee = {
    onBackgroundEvent() {},
    onForegroundEvent() {},
    setNotificationCategories: async () => {},
    getDisplayedNotifications: async () => [],
    getTriggerNotifications: async () => [...mockNativeState.notificationRequests.values()],
    getNotificationSettings: async () => ({
      authorizationStatus: mockNativeState.isNotificationAllowed ? AUTHORIZED : NOT_DETERMINED,
    }),
    async requestPermission() {
      mockNativeState.isNotificationAllowed = true;
      return { authorizationStatus: AUTHORIZED };
    },
    async createTriggerNotification(notification, trigger) {
      mockNativeState.notificationRequests.set(notification.id, { notification, trigger });
    },
    async cancelTriggerNotifications(ids) {
      ids.forEach((id) => mockNativeState.notificationRequests.delete(id));
    },
  };
  return { ...library, __esModule: true, default: notifee };
});

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingAuthorized: 2 },
  authorizationStatusFor: (type) => (mockNativeState.sharedHealthTypes.includes(type) ? 2 : 0),
  async requestAuthorization({ toShare }) {
    mockNativeState.sharedHealthTypes = toShare;
  },
  async saveCategorySample(_type, _value, startDate, endDate) {
    const sample = { uuid: `sample-${mockNativeState.healthSamples.length}`, startDate, endDate };
    mockNativeState.healthSamples.push(sample);
    return sample;
  },
}));

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: class {
    static reloadWidget() {}
    set = (key, value) => mockNativeState.appGroupValues.set(key, value);
    remove = (key) => mockNativeState.appGroupValues.delete(key);
  },
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ currentTime: 0, play() {}, pause() {} }),
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: false, timeZone: 'Europe/Berlin' }],
  getLocales: () => [{ languageCode: 'en', regionCode: 'DE' }],
}));

jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  __esModule: true,
  default: { getConstants: () => ({ settings: {} }), setValues() {} },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// setupTests.js fails a test that calls console.error.
jest.mock('@sentry/react-native', () => ({
  addBreadcrumb() {},
  captureException: (error) => console.error(error),
}));

jest.mock('expo-alternate-app-icons', () => ({ getAppIconName: () => null }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

/** Resolves to the `services` of a new installation, and the `nativeState` that the mocks write. */
export async function createRealServices() {
  mockNativeState = {
    appGroupValues: new Map(),
    healthSamples: [],
    isNotificationAllowed: false,
    notificationRequests: new Map(),
    sharedHealthTypes: [],
    subscriptions: [],
  };
  const services = createServices();
  await services.storage.clear();
  return { services, nativeState: mockNativeState };
}
