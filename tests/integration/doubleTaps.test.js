import { fireEvent, screen } from '@testing-library/react-native';

import { advanceSeconds } from '../utils/interactions';
import { openSettingsPage } from '../utils/settings';

async function tapButtonAt(name, position) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: position });
  await advanceSeconds(0.12);
}

async function openBackups() {
  await openSettingsPage('Backups');
  await advanceSeconds(1);
}

test('a second tap at the position of Back does not close the previous screen', async () => {
  await openBackups();

  await tapButtonAt('Back', { pageX: 38, pageY: 85 });
  await tapButtonAt('Back', { pageX: 41, pageY: 88 });

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a tap at another position 120 ms after Back is handled', async () => {
  await openBackups();

  await tapButtonAt('Back', { pageX: 38, pageY: 85 });
  await tapButtonAt(/^Sound,/, { pageX: 200, pageY: 400 });

  expect(screen.getByRole('heading', { name: 'Sound' })).toBeOnTheScreen();
});
