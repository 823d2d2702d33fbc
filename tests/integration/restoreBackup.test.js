import { fireEvent, screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { createUserScenario } from '../../dev/scenarios';
import { DEFAULT_REMINDERS } from '../../src/domain/reminders';
import { buildBackupText } from '../utils/backups';
import { advanceSeconds, doubleTapButton, pressButton } from '../utils/interactions';
import { createTestServices, launchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

const sessions = buildDailySessions('2027-01-21', 3);

async function openFromSettings(services = createTestServices({ sessions: [sessions[0]] })) {
  await launchApp(services);
  await pressButton('Settings');
  await pressButton(/^Backups/);
  await pressButton(/^Restore a backup/);
  return services;
}

async function chooseFile(services, text = buildBackupText({ sessions })) {
  services.files.state.fileToPick = { name: 'backup.json', text };
  await pressButton(/^Choose (a|another) file/);
}

describe('before confirming', () => {
  test('the screen shows what the file holds', async () => {
    await chooseFile(await openFromSettings());

    expect(screen.getByText('Saved Jan 22, 2027 at 8:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 sessions')).toBeOnTheScreen();
    expect(screen.getByText('Sessions from Jan 19, 2027 to Jan 21, 2027')).toBeOnTheScreen();
  });

  test('the screen shows what restoring changes', async () => {
    await chooseFile(await openFromSettings());

    expect(screen.getByText('2 sessions are added')).toBeOnTheScreen();
    expect(screen.getByText('1 is already on this iPhone')).toBeOnTheScreen();
    expect(screen.getByText('Your settings are replaced')).toBeOnTheScreen();
  });

  test('a backup without sessions says so', async () => {
    await chooseFile(await openFromSettings(), buildBackupText());

    expect(screen.getByText('This backup has no sessions.')).toBeOnTheScreen();
  });

  test('nothing is stored', async () => {
    const services = await openFromSettings();

    await chooseFile(services);

    expect(readStoredCollection(services, 'sessions')).toEqual([sessions[0]]);
  });

  test('cancelling the picker keeps the chosen file', async () => {
    const services = await openFromSettings();
    await chooseFile(services);
    await advanceSeconds(1);
    services.files.state.fileToPick = null;

    await pressButton('Choose another file');

    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeEnabled();
  });
});

describe('a rejected file', () => {
  test.each([
    ['This file is empty', () => ''],
    ['This backup is incomplete', () => buildBackupText({ sessions }).slice(0, -50)],
    ['This isn’t a Glint backup', () => '{"habits":[]}'],
    ['Update Glint first', () => '{"format":"glint-backup","version":3}'],
    ['This backup is damaged', () => buildBackupText({ sessions: [...sessions, { id: 'a' }] })],
    ['This file is too large', () => buildBackupText({ sessions }).padEnd(20_000_001)],
  ])('gets "%s" and changes nothing', async (expectedTitle, buildText) => {
    const services = await openFromSettings();
    const expectedItems = new Map(services.storage.items);

    await chooseFile(services, buildText());

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(services.storage.items).toEqual(expectedItems);
  });

  test('is named as unreadable when the picker fails', async () => {
    const services = await openFromSettings();
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('Move failed'));

    await chooseFile(services);

    expect(screen.getByText('This file couldn’t be opened')).toBeOnTheScreen();
  });

  test('can be replaced by a valid one', async () => {
    const services = await openFromSettings();
    await chooseFile(services, '');
    await advanceSeconds(1);

    await chooseFile(services);

    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  test('shows progress at once', async () => {
    await chooseFile(await openFromSettings());

    fireEvent.press(screen.getByRole('button', { name: 'Restore this backup' }));

    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeBusy();
  });

  test('reports the number of added sessions', async () => {
    await chooseFile(await openFromSettings());

    await pressButton('Restore this backup');

    expect(screen.getByRole('alert')).toHaveTextContent('Backup restored. 2 sessions added.');
  });

  test('with a double tap restores once and closes one screen', async () => {
    const services = await openFromSettings();
    await chooseFile(services);

    await doubleTapButton('Restore this backup');

    expect(readStoredCollection(services, 'sessions')).toEqual(sessions);
    expect(screen.getByRole('heading', { name: 'Backups' })).toBeOnTheScreen();
  });

  test('makes no call to Apple Health while sync is on', async () => {
    const scenario = { ...createProState(new Date()), preferences: { healthSyncEnabled: true } };
    const services = await openFromSettings(createTestServices(scenario));
    await chooseFile(services);

    await pressButton('Restore this backup');

    expect(services.healthStore.state.calls).toEqual([]);
  });

  test('reports no success when the write fails', async () => {
    const services = await openFromSettings();
    await chooseFile(services);
    services.storage.faults.shouldFailWrite = () => true;

    await pressButton('Restore this backup');

    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
    expect(screen.queryByText(/Backup restored/)).toBeNull();
  });

  test('removes the failure message once the write is retried', async () => {
    const services = await openFromSettings();
    await chooseFile(services);
    services.storage.faults.shouldFailWrite = () => true;
    await pressButton('Restore this backup');
    services.storage.faults.shouldFailWrite = () => false;

    await pressButton('Try again');

    expect(screen.queryByText(/isn’t saved yet/)).toBeNull();
    expect(readStoredCollection(services, 'sessions')).toEqual(sessions);
  });
});

describe('from the welcome screen', () => {
  async function restoreOnFreshInstall(collections) {
    const services = await renderApp({ preferences: { onboarded: false } });
    await pressButton('Restore a backup');
    await chooseFile(services, buildBackupText(collections));
    await pressButton('Restore this backup');
    return services;
  }

  test('a restore opens Home with the streak', async () => {
    const history = buildDailySessions('2027-01-21', 10);
    const { achievements } = createUserScenario(history, new Date());

    await restoreOnFreshInstall({ sessions: history, achievements });
    await advanceSeconds(2);

    expect(screen.getByLabelText('10 day streak')).toBeOnTheScreen();
  });

  test('a restore celebrates no badge again', async () => {
    const history = buildDailySessions('2027-01-21', 10);
    const { achievements } = createUserScenario(history, new Date());

    await restoreOnFreshInstall({ sessions: history, achievements });
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: 'Achievements' })).toBeOnTheScreen();
  });

  test('an enabled reminder asks for permission and is scheduled', async () => {
    const morning = { ...DEFAULT_REMINDERS.morning, enabled: true, time: '06:45' };

    const { notifier } = await restoreOnFreshInstall({
      reminders: { ...DEFAULT_REMINDERS, morning },
    });

    expect(notifier.state).toMatchObject({
      promptCount: 1,
      pendingNotifications: [{ timestampMs: Date.parse('2027-01-23T06:45') }],
    });
  });

  test('without an enabled reminder, permission is not requested', async () => {
    const { notifier } = await restoreOnFreshInstall({ sessions });

    expect(notifier.state.promptCount).toBe(0);
  });
});
