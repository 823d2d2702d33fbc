import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';

import { createDevice } from '../../../src/services/device';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  __esModule: true,
  default: { getConstants: () => ({ settings: {} }), setValues: jest.fn() },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: true, timeZone: 'Asia/Tokyo' }],
  getLocales: () => [{ languageCode: 'sv' }, { languageCode: 'de' }],
}));

test('getSettings converts the native calendar, where firstWeekday 1 (Sunday) becomes 0', () => {
  expect(createDevice().getSettings()).toEqual({
    firstWeekday: 0,
    uses24HourClock: true,
    timeZone: 'Asia/Tokyo',
    languageCodes: ['sv', 'de'],
  });
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('setTheme(%j) sets the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  createDevice().setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('app state %s calls a foreground listener %i times', (appState, expectedCount) => {
  const listener = jest.fn();
  createDevice().addForegroundListener(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(appState);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

describe('consumeLaunchUrl', () => {
  beforeEach(() => {
    Linking.getInitialURL.mockResolvedValue('glint://timer');
  });

  test('resolves to the launch URL on the first call only', async () => {
    const device = createDevice();

    const urls = [await device.consumeLaunchUrl(), await device.consumeLaunchUrl()];

    expect(urls).toEqual(['glint://timer', null]);
  });

  test('resolves to null after reloadApp', async () => {
    await createDevice().reloadApp();

    await expect(createDevice().consumeLaunchUrl()).resolves.toBeNull();
  });

  test('resolves to the launch URL in the launch that follows a reload', async () => {
    await createDevice().reloadApp();
    createDevice();

    await expect(createDevice().consumeLaunchUrl()).resolves.toBe('glint://timer');
  });
});

test('queueAnnouncement sets the queue option, so that VoiceOver is not interrupted', () => {
  createDevice().queueAnnouncement('Session added');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Session added',
    { queue: true },
  );
});
