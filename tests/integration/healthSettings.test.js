import { act, screen } from '@testing-library/react-native';

import { buildHealthSamples, createHealthServices } from '../utils/health';
import { advanceSeconds, doubleTapButton, pressButton, toggleSwitch } from '../utils/interactions';
import { launchApp, relaunchApp, renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { completeSession } from '../utils/timer';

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
  test('without Pro, the row opens the Paywall', async () => {
    await renderApp();

    await openHealthSettings();

    expect(screen.getByText('See more with Glint Pro')).toBeOnTheScreen();
  });

  test('losing Pro locks the open screen', async () => {
    const { billing } = await renderHealthSettings();

    await act(async () => billing.refundPurchase());

    expect(screen.getByRole('button', { name: 'See Glint Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import history' })).not.toBeOnTheScreen();
  });
});

describe('the sync switch', () => {
  test('turns on when access is granted', async () => {
    const services = await renderHealthSettings();

    await toggleSwitch('Sync sessions');

    expect(screen.getByText('Sync is on')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'preferences').healthSyncEnabled).toBe(true);
  });

  test('turns off', async () => {
    const services = await renderHealthSettings({}, { preferences: { healthSyncEnabled: true } });

    await toggleSwitch('Sync sessions');

    expect(readStoredCollection(services, 'preferences').healthSyncEnabled).toBe(false);
  });

  test.each([
    ['is denied', { isWriteAllowed: false }, /isn’t allowed to write to Health/],
    ['fails', { failingMethods: ['requestAccess'] }, /isn’t available right now/],
  ])(
    'reverts with a message when the request %s',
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

describe('a timer session', () => {
  test('becomes a sample', async () => {
    const services = createHealthServices();
    await launchApp(services);

    await completeSession(services);

    expect(services.healthStore.state.samples).toHaveLength(1);
  });

  test('whose write failed is shown as waiting', async () => {
    const services = createHealthServices({ fakeHealth: { failingMethods: ['writeBrushing'] } });
    await launchApp(services);
    await completeSession(services);
    await pressButton('Done');

    await openHealthSettings();

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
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
  test('shows its date', async () => {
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

  test('shows progress while reads are slow', async () => {
    const samples = buildHealthSamples('2025-02-01T08:00', '2027-01-10T08:00');
    await renderHealthSettings({ samples, delaysMs: { readBrushing: 1000 } });
    await pressButton('Import history');

    await advanceSeconds(1);

    expect(screen.getByText('1 session found so far')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importing…' })).toBeDisabled();
  });

  test('fails when a read times out', async () => {
    await renderHealthSettings({ delaysMs: { readBrushing: 60_000 } });
    await pressButton('Import history');

    await advanceSeconds(20);

    expect(screen.getByText(/nothing was imported/)).toBeOnTheScreen();
  });

  test('succeeds on a retry', async () => {
    const { healthStore } = await renderHealthSettings({ failingMethods: ['readBrushing'] });
    await pressButton('Import history');
    await advanceSeconds(1);
    healthStore.state.failingMethods = [];

    await pressButton('Try again');

    expect(screen.getByText('3 added, 0 already here')).toBeOnTheScreen();
  });

  test('that finds nothing explains how to check read access', async () => {
    await renderHealthSettings({ isReadAllowed: false });

    await pressButton('Import history');

    expect(screen.getByText(/allowed to read Toothbrushing/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Health' })).toBeOnTheScreen();
  });
});
