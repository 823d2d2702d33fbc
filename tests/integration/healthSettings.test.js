import { act, screen } from '@testing-library/react-native';

import { buildHealthSamples, buildOwnHealthSample, createHealthServices } from '../utils/health';
import {
  advanceSeconds,
  doubleTapButton,
  pressButton,
  returnToForeground,
  toggleSwitch,
} from '../utils/interactions';
import { launchApp, relaunchApp, renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

const SYNC_ON = { preferences: { healthSyncEnabled: true } };
const SAMPLES = buildHealthSamples('2027-01-10T08:00', '2027-01-12T08:00', '2027-01-14T08:00');

async function openHealthSettings() {
  await pressButton('Settings');
  await pressButton(/^Apple Health/);
}

async function renderHealthSettings(fakeHealth, scenario) {
  const services = createHealthServices({
    preferences: { healthSyncEnabled: false },
    fakeHealth: { samples: SAMPLES, ...fakeHealth },
    ...scenario,
  });
  await launchApp(services);
  await openHealthSettings();
  return services;
}

describe('access to the screen', () => {
  test('without Pro, the row opens the Paywall on the Health example', async () => {
    await renderApp();

    await openHealthSettings();

    expect(screen.getByText('Sync with Apple Health')).toBeOnTheScreen();
  });

  test('a refund replaces the open screen with its locked state', async () => {
    const { billing } = await renderHealthSettings();

    await act(async () => billing.refundPurchase());
    await advanceSeconds(0);

    expect(screen.getByRole('button', { name: 'See Glint Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import history' })).not.toBeOnTheScreen();
  });
});

describe('the sync switch', () => {
  test('stores healthSyncEnabled true when access is granted', async () => {
    const services = await renderHealthSettings();

    await toggleSwitch('Sync sessions');

    expect(screen.getByText('Sync is on')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'preferences').healthSyncEnabled).toBe(true);
  });

  test('stores healthSyncEnabled false when turned off', async () => {
    const services = await renderHealthSettings({}, SYNC_ON);

    await toggleSwitch('Sync sessions');

    expect(readStoredCollection(services, 'preferences').healthSyncEnabled).toBe(false);
  });

  test.each([
    ['resolves to false', { isWriteAllowed: false }, /isn’t allowed to write to Health/],
    ['rejects', { failingMethods: ['requestAccess'] }, /isn’t available right now/],
  ])(
    'reverts with a message when requestAccess %s',
    async (_description, fakeHealth, expectedText) => {
      await renderHealthSettings(fakeHealth);

      await toggleSwitch('Sync sessions');

      expect(screen.getByRole('switch', { name: 'Sync sessions' })).not.toBeChecked();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('links to the Health app after a denial', async () => {
    const { device } = await renderHealthSettings({ isWriteAllowed: false });
    await toggleSwitch('Sync sessions');

    await pressButton('Open Health');

    expect(device.state.openedUrls).toEqual(['x-apple-health://']);
  });

  test('clears the denial message once access is granted', async () => {
    await renderHealthSettings({}, { healthAccess: { isDenied: true } });

    await toggleSwitch('Sync sessions');

    expect(screen.queryByText(/isn’t allowed to write to Health/)).not.toBeOnTheScreen();
  });
});

test('a session whose writeBrushing rejects is shown as waiting', async () => {
  await renderHealthSettings(
    { failingMethods: ['writeBrushing'] },
    { ...SYNC_ON, sessions: [buildSession('2027-01-22T08:00')] },
  );

  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
});

describe('revoked write access', () => {
  test('shows sync as off on return to the foreground, with no session to write', async () => {
    const services = await renderHealthSettings({}, SYNC_ON);
    services.healthStore.state.isWriteAllowed = false;

    await returnToForeground(services);

    expect(screen.getByText('Sync is off')).toBeOnTheScreen();
    expect(screen.getByText(/isn’t allowed to write to Health/)).toBeOnTheScreen();
  });

  test('shows a toast on Home when it is detected before navigation is ready', async () => {
    const services = createHealthServices({ fakeHealth: { isWriteAllowed: false } });
    services.device.consumeLaunchUrl = () => new Promise((resolve) => setTimeout(resolve, 50));

    await launchApp(services);
    await advanceSeconds(1);

    expect(screen.getByRole('alert')).toHaveTextContent(/Glint no longer has access/);
  });
});

test('acceptance: Health import adds the 2 of 3 events that match no session', async () => {
  const services = await renderHealthSettings(
    {},
    { sessions: [buildSession('2027-01-12T08:00:30')] },
  );

  await pressButton('Import history');

  expect(screen.getByText('2 added, 1 already here')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { source: 'app' },
    { source: 'health', startedAt: '2027-01-10T07:00:00.000Z', completed: true, flossed: false },
    { source: 'health', startedAt: '2027-01-14T07:00:00.000Z', completed: true, flossed: false },
  ]);
});

describe('an import', () => {
  test('shows the date and time of lastHealthImportAt', async () => {
    await renderHealthSettings();

    await pressButton('Import history');

    expect(screen.getByText('Last import: Jan 22, 2027 at 8:00 PM')).toBeOnTheScreen();
  });

  test('adds nothing when it is repeated after a relaunch', async () => {
    const services = await renderHealthSettings();
    await pressButton('Import history');
    await relaunchApp(services);
    await openHealthSettings();

    await pressButton('Import history');

    expect(screen.getByText('0 added, 3 already here')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'sessions')).toHaveLength(3);
  });

  test('runs once on a double tap', async () => {
    const services = await renderHealthSettings();

    await doubleTapButton('Import history');

    expect(screen.getByText('3 added, 0 already here')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'sessions')).toHaveLength(3);
  });

  test('shows the sample count and disables the button while reads are pending', async () => {
    const samples = buildHealthSamples('2025-02-01T08:00', '2027-01-10T08:00');
    await renderHealthSettings({ samples, delaysMs: { readBrushing: 1000 } });
    await pressButton('Import history');

    await advanceSeconds(1);

    expect(screen.getByText('1 session found so far')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importing…' })).toBeDisabled();
  });

  test('shows the failure message when a read exceeds the 20 s timeout', async () => {
    await renderHealthSettings({ delaysMs: { readBrushing: 60_000 } });
    await pressButton('Import history');

    await advanceSeconds(20);

    expect(screen.getByText(/nothing was imported/)).toBeOnTheScreen();
  });

  test('adds the samples on Try again after a read has rejected', async () => {
    const { healthStore } = await renderHealthSettings({ failingMethods: ['readBrushing'] });
    await pressButton('Import history');
    await advanceSeconds(1);
    healthStore.state.failingMethods = [];

    await pressButton('Try again');

    expect(screen.getByText('3 added, 0 already here')).toBeOnTheScreen();
  });

  test.each([
    ['no sample', []],
    ['an earlier sample', [buildOwnHealthSample('2026-06-01T08:00')]],
  ])('without read access and with %s of this app shows the access hint', async (_, ownSamples) => {
    await renderHealthSettings({ isReadAllowed: false, samples: [...SAMPLES, ...ownSamples] });

    await pressButton('Import history');

    expect(screen.getByText(/allowed to read Toothbrushing/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Health' })).toBeOnTheScreen();
  });
});
