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
])('icon %s, named %p on iOS', (iconId, nativeName) => {
  test('is set by that name', () => {
    createAppIcon().setIconId(iconId);

    expect(setAlternateAppIcon).toHaveBeenCalledWith(nativeName);
  });

  test('is read from that name', () => {
    getAppIconName.mockReturnValue(nativeName);

    expect(createAppIcon().getIconId()).toBe(iconId);
  });
});

test('a refusal by iOS rejects setIconId', async () => {
  setAlternateAppIcon.mockRejectedValueOnce(new Error('The operation was cancelled.'));

  await expect(createAppIcon().setIconId('mint')).rejects.toThrow('cancelled');
});
