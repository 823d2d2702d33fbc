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
  test('Honey is selected and the other 4 icons are locked', async () => {
    await renderApp();

    await openIconPage();

    expect(screen.getByRole('radio', { name: 'Honey' })).toBeChecked();
    expect(screen.getAllByRole('button', { name: /unlock with Glint Pro/ })).toHaveLength(4);
  });

  test('a press on a locked icon opens the Paywall and does not set the icon', async () => {
    const services = await renderApp();
    await openIconPage();

    await pressButton('Mint, unlock with Glint Pro');

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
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

  test('the App icon row in Settings shows the name of the stored iconId', async () => {
    await renderProApp({ iconId: 'midnight' });

    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'App icon, Midnight' })).toBeOnTheScreen();
  });

  test('a relaunch does not call setIconId for the icon that is already set', async () => {
    const services = await renderProApp({ iconId: 'mint' });

    await relaunchApp(services);

    expect(services.appIcon.state.alertCount).toBe(1);
  });
});

test('the expiry of Pro sets the icon honey', async () => {
  const services = await renderProApp({ iconId: 'mint' });

  await returnToForeground(services, AFTER_PRO_EXPIRY);

  expect(services.appIcon.state).toMatchObject({ iconId: 'honey', alertCount: 2 });
});

test('the expiry of Pro keeps the stored iconId', async () => {
  const services = await renderProApp({ iconId: 'mint' });

  await returnToForeground(services, AFTER_PRO_EXPIRY);

  expect(readStoredCollection(services, 'preferences').iconId).toBe('mint');
});

describe('a setIconId call that rejects', () => {
  async function chooseIconInBackground() {
    const services = await renderProApp();
    await openIconPage();
    services.appIcon.state.isInBackground = true;
    await pressControl('radio', 'Mint');
    return services;
  }

  test('shows a failure notice', async () => {
    await chooseIconInBackground();

    expect(screen.getByText(/The icon hasn’t changed yet/)).toBeOnTheScreen();
  });

  test('is retried on return to the foreground', async () => {
    const services = await chooseIconInBackground();
    services.appIcon.state.isInBackground = false;

    await returnToForeground(services);

    expect(services.appIcon.state.iconId).toBe('mint');
  });
});
