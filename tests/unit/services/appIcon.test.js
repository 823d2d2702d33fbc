import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import { createAppIcon } from '../../../src/services/appIcon';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

describe.each([
  ['honey', null],
  ['mint', 'Mint'],
  ['midnight', 'Midnight'],
  ['berry', 'Berry'],
  ['charcoal', 'Charcoal'],
])('iconId %s with the native name %p', (iconId, nativeName) => {
  test('setIconId passes the native name', () => {
    createAppIcon().setIconId(iconId);

    expect(setAlternateAppIcon).toHaveBeenCalledWith(nativeName);
  });

  test('getIconId converts the native name to the iconId', () => {
    getAppIconName.mockReturnValue(nativeName);

    expect(createAppIcon().getIconId()).toBe(iconId);
  });
});
