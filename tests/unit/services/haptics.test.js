import { impactAsync } from 'expo-haptics';

import { createHaptics } from '../../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test.each([
  ['light', 'light'],
  ['strong', 'heavy'],
])('playPulse converts strength %s to one %s impact', (strength, expectedStyle) => {
  createHaptics().playPulse(strength);

  expect(impactAsync.mock.calls).toEqual([[expectedStyle]]);
});

test.each([
  [100, ['heavy']],
  [300, ['heavy', 'heavy']],
])(
  '%i ms after playDoublePulse with strength strong, the impacts are %j',
  (elapsedMs, expectedStyles) => {
    createHaptics().playDoublePulse('strong');

    jest.advanceTimersByTime(elapsedMs);

    expect(impactAsync.mock.calls.flat()).toEqual(expectedStyles);
  },
);
