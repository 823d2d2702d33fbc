import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';

import { createDevice } from '../../../src/services/device';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: true }],
  getLocales: () => [{ languageCode: 'sv' }, { languageCode: 'de' }],
}));

test('the settings number Sunday as weekday 0', () => {
  expect(createDevice().getSettings()).toEqual({
    firstWeekday: 0,
    uses24HourClock: true,
    languageCodes: ['sv', 'de'],
  });
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('theme %s sets the colour scheme %s', (theme, expectedScheme) => {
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

test('a URL listener receives the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('glint://timer');

  const url = await new Promise((resolve) => createDevice().addUrlListener(resolve));

  expect(url).toBe('glint://timer');
});

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('setScreenAwake(%s) calls expo-keep-awake', (isAwake, expectedFunction) => {
  createDevice().setScreenAwake(isAwake);

  expect(expectedFunction).toHaveBeenCalledWith();
});

test('the link that launched the app is delivered once', () => {
  Linking.getInitialURL.mockResolvedValue('glint://timer');
  const device = createDevice();

  device.addUrlListener(jest.fn());
  device.addUrlListener(jest.fn());

  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
});

test('an announcement waits for VoiceOver to finish speaking', () => {
  createDevice().queueAnnouncement('Session added');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Session added',
    { queue: true },
  );
});
