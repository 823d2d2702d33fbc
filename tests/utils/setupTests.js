import 'react-native-gesture-handler/jestSetup';

import { DEFAULT_NOW, DEFAULT_TIME_ZONE, setClock } from './clock';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const reanimated = require('react-native-reanimated/mock');
  return {
    ...reanimated,
    // The library's mock lacks these hooks, and its shared values change identity on each render.
    useReducedMotion: jest.fn(() => false),
    useSharedValue: (initialValue) => useState(reanimated.useSharedValue(initialValue))[0],
  };
});
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 393, height: 852 }),
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Also applies to the dates that a test file creates at module level.
global.setTimeZone(DEFAULT_TIME_ZONE);

let loggedErrors;

beforeEach(() => {
  jest.useFakeTimers();
  setClock(DEFAULT_NOW);
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => loggedErrors.push(values));
});

// A React warning or a reported error fails the test, unless the test has replaced the logger.
afterEach(() => {
  expect(loggedErrors).toEqual([]);
});
