import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { openSettingsPage } from '../utils/settings';
import { readStoredCollection } from '../utils/store';

test('a first launch uses the first supported device language', async () => {
  await renderApp({
    preferences: { onboarded: false },
    fakeDevice: { languageCodes: ['it', 'fr', 'en'] },
  });

  expect(screen.getByText('Français')).toBeOnTheScreen();
});

test('the language button on Welcome opens the Language screen', async () => {
  await renderApp({ preferences: { onboarded: false } });

  await pressButton('Language, English');

  expect(screen.getByRole('radio', { name: 'Same as iPhone, English' })).toBeChecked();
});

test.each([
  ['Deutsch', 'de'],
  ['Français', 'fr'],
  ['Español', 'es'],
  ['简体中文', 'zh'],
  ['हिन्दी', 'hi'],
])(
  'choosing %s stores language %s and keeps the screen open',
  async (nativeName, expectedLanguage) => {
    const services = await openSettingsPage(/^Language/);

    await pressControl('radio', nativeName);

    expect(readStoredCollection(services, 'preferences').language).toBe(expectedLanguage);
    expect(screen.getByRole('radio', { name: nativeName })).toBeChecked();
  },
);

test('"Same as iPhone" clears the stored language', async () => {
  const services = await openSettingsPage(/^Language/, { preferences: { language: 'en' } });

  await pressControl('radio', /^Same as iPhone/);

  expect(readStoredCollection(services, 'preferences').language).toBeNull();
});
