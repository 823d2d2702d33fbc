import { impactAsync } from 'expo-haptics';

import { createHaptics } from '../../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test.each([
  ['light', 'light'],
  ['strong', 'heavy'],
])('a %s pulse is a %s impact', (strength, expectedStyle) => {
  createHaptics().playPulse(strength);

  expect(impactAsync).toHaveBeenCalledWith(expectedStyle);
});
