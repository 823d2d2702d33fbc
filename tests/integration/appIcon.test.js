import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { pressButton, pressControl, returnToForeground } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';

const AFTER_PRO_EXPIRY = '2028-01-22T20:00';

function renderProApp(preferences) {
  return renderApp({ ...createProState(new Date()), preferences });
}

async function openIconPage() {
  await pressButton('Settings');
  await pressButton(/^App icon/);
}

describe('without Pro', () => {
  test('one icon is available and four are locked', async () => {
    await renderApp();

    await openIconPage();

    expect(screen.getByRole('radio', { name: 'Honey' })).toBeChecked();
    expect(screen.getAllByRole('button', { name: /unlock with Glint Pro/ })).toHaveLength(4);
  });

  test('a locked icon opens the Paywall instead of being set', async () => {
    const services = await renderApp();
    await openIconPage();

    await pressButton('Mint, unlock with Glint Pro');

    expect(screen.getByText('See more with Glint Pro')).toBeOnTheScreen();
    expect(services.appIcon.state.iconId).toBe('honey');
  });
});

describe('with Pro', () => {
  test('choosing an icon sets it on the Home Screen', async () => {
    const services = await renderProApp();
    await openIconPage();

    await pressControl('radio', 'Berry');

    expect(screen.getByRole('radio', { name: 'Berry' })).toBeChecked();
    expect(services.appIcon.state.iconId).toBe('berry');
  });

  test('Settings names the chosen icon', async () => {
    await renderProApp({ iconId: 'midnight' });

    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'App icon, Midnight' })).toBeOnTheScreen();
  });

  test('an icon that is already set causes no further system alert', async () => {
    const services = await renderProApp({ iconId: 'mint' });

    await relaunchApp(services);
    await returnToForeground(services);

    expect(services.appIcon.state.alertCount).toBe(1);
  });
});

test('losing Pro restores the default icon', async () => {
  const services = await renderProApp({ iconId: 'mint' });

  await returnToForeground(services, AFTER_PRO_EXPIRY);

  expect(services.appIcon.state).toMatchObject({ iconId: 'honey', alertCount: 2 });
});

test('losing Pro keeps the stored choice of icon', async () => {
  const services = await renderProApp({ iconId: 'mint' });

  await returnToForeground(services, AFTER_PRO_EXPIRY);

  expect(readStoredCollection(services, 'preferences').iconId).toBe('mint');
});

describe('a change that iOS refuses', () => {
  async function chooseRefusedIcon() {
    const services = await renderProApp();
    services.crashReporter.reportError = jest.fn();
    await openIconPage();
    services.appIcon.state.isInBackground = true;
    await pressControl('radio', 'Mint');
    return services;
  }

  test('is shown', async () => {
    await chooseRefusedIcon();

    expect(screen.getByText(/The icon hasn’t changed yet/)).toBeOnTheScreen();
  });

  test('is repeated on return to the foreground', async () => {
    const services = await chooseRefusedIcon();

    services.appIcon.state.isInBackground = false;
    await returnToForeground(services);

    expect(services.appIcon.state.iconId).toBe('mint');
  });
});
