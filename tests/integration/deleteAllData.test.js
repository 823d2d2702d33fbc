import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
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
  test('states that Apple Health and the subscription are unaffected', async () => {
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
    const services = await openConfirmation({ flossDates: ['2027-01-20'] });

    await pressButton('Delete everything');
    await relaunchApp(services);

    const collectionNames = ['sessions', 'flossDates', 'achievements', 'milestones', 'careRecords'];
    expect(collectionNames.flatMap((name) => readStoredCollection(services, name))).toEqual([]);
  });

  test('cancels all notifications', async () => {
    const { notifier } = await openConfirmation();
    expect(notifier.state.pendingNotifications).not.toEqual([]);

    await pressButton('Delete everything');

    expect(notifier.state.pendingNotifications).toEqual([]);
  });

  test('clears the widget snapshot in the App Group and in storage', async () => {
    const services = await openConfirmation();
    expect(services.widgets.state.snapshot).not.toBeNull();

    await pressButton('Delete everything');

    expect(services.widgets.state.snapshot).toBeNull();
    expect(readStoredCollection(services, 'widgetSnapshot').currentStreak).toBe(0);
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

  test('keeps the stored entitlement', async () => {
    const services = await openConfirmation(createProState(new Date()));

    await pressButton('Delete everything');

    expect(readStoredCollection(services, 'entitlement').pro).toBe(true);
  });

  test('shows the failure toast when a write fails', async () => {
    const services = await openConfirmation();
    services.storage.faults.shouldFailWrite = () => true;

    await pressButton('Delete everything');

    expect(screen.getByText('Glint couldn’t finish deleting your data.')).toBeOnTheScreen();
  });

  test('shows the failure toast when deleteCopies rejects', async () => {
    const services = await openConfirmation();
    services.crashReporter.reportError = jest.fn();
    jest.spyOn(services.files, 'deleteCopies').mockRejectedValue(new Error('Unable to delete'));

    await pressButton('Delete everything');

    expect(screen.getByText('Glint couldn’t finish deleting your data.')).toBeOnTheScreen();
  });
});
