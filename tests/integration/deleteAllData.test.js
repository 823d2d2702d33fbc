import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { createHealthSample } from '../../dev/fakeHealth';
import { createUserScenario } from '../../dev/scenarios';
import { pressButton } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

const sessions = buildDailySessions('2027-01-21', 10);

async function openConfirmation(overrides) {
  const services = await renderApp({ ...createUserScenario(sessions, new Date()), ...overrides });
  await pressButton('Settings');
  await pressButton('Delete all data');
  return services;
}

describe('the confirmation', () => {
  test('says that Apple Health and the subscription are left alone', async () => {
    await openConfirmation();

    expect(screen.getByText(/Apple Health, your subscription .* are left alone/)).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back up first'])('keeps the data on %s', async (buttonName) => {
    const services = await openConfirmation();

    await pressButton(buttonName);

    expect(readStoredCollection(services, 'sessions')).toEqual(sessions);
  });

  test('opens Backups on Back up first', async () => {
    await openConfirmation();

    await pressButton('Back up first');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('returns to the welcome screen and reports success', async () => {
    await openConfirmation();

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Make my plan' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('All your data was deleted.');
  });

  test('leaves no record after a relaunch', async () => {
    const services = await openConfirmation();

    await pressButton('Delete everything');
    await relaunchApp(services);

    const collectionNames = ['sessions', 'achievements', 'careRecords'];
    expect(collectionNames.flatMap((name) => readStoredCollection(services, name))).toEqual([]);
  });

  test('cancels all notifications', async () => {
    const { notifier } = await openConfirmation();
    expect(notifier.state.pendingNotifications).not.toEqual([]);

    await pressButton('Delete everything');

    expect(notifier.state.pendingNotifications).toEqual([]);
  });

  test('clears the widgets', async () => {
    const { widgets } = await openConfirmation();
    expect(widgets.state.snapshot).not.toBeNull();

    await pressButton('Delete everything');

    expect(widgets.state.snapshot).toBeNull();
  });

  test('removes the copies of exported and picked files', async () => {
    const { files } = await openConfirmation();
    await files.shareFile({ name: 'glint-backup.json', text: '{}' });

    await pressButton('Delete everything');

    expect(files.state.copyNames).toEqual([]);
  });

  test('removes the backup keys of corrupt values', async () => {
    const { storage } = await openConfirmation();
    storage.items.set('glint.backup.sessions.1', 'corrupt');

    await pressButton('Delete everything');

    expect(storage.items.has('glint.backup.sessions.1')).toBe(false);
  });

  test('keeps the samples that the app wrote to Apple Health', async () => {
    const sample = {
      ...createHealthSample(new Date(sessions[0].startedAt)),
      syncId: sessions[0].id,
    };
    const { healthStore } = await openConfirmation({
      ...createProState(new Date()),
      preferences: { healthSyncEnabled: true },
      sessions: [{ ...sessions[0], healthSampleId: sample.id }],
      fakeHealth: { samples: [sample] },
    });

    await pressButton('Delete everything');

    expect(healthStore.state.samples).toEqual([sample]);
  });

  test('keeps the subscription', async () => {
    const services = await openConfirmation(createProState(new Date()));

    await pressButton('Delete everything');

    expect(readStoredCollection(services, 'entitlement').pro).toBe(true);
  });

  test('reports no success when a write fails', async () => {
    const services = await openConfirmation();
    services.storage.faults.shouldFailWrite = () => true;

    await pressButton('Delete everything');

    expect(screen.getByText('Glint couldn’t finish deleting your data.')).toBeOnTheScreen();
  });

  test('reports no success when a file copy remains', async () => {
    const services = await openConfirmation();
    services.crashReporter.reportError = jest.fn();
    jest.spyOn(services.files, 'deleteCopies').mockRejectedValue(new Error('Unable to delete'));

    await pressButton('Delete everything');

    expect(screen.getByText('Glint couldn’t finish deleting your data.')).toBeOnTheScreen();
  });
});
