import { fireEvent, screen } from '@testing-library/react-native';

import { buildBackupText } from '../utils/backups';
import { createHealthServices } from '../utils/health';
import { advanceSeconds, pressButton } from '../utils/interactions';
import { createTestServices, launchApp } from '../utils/renderApp';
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
  test('the preview shows the export time, session count and date range', async () => {
    await chooseFile(await openFromSettings());

    expect(screen.getByText('Saved Jan 22, 2027 at 8:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 sessions')).toBeOnTheScreen();
    expect(screen.getByText('Sessions from Jan 19, 2027 to Jan 21, 2027')).toBeOnTheScreen();
  });

  test('the preview shows addedCount, existingCount and that settings are replaced', async () => {
    await chooseFile(await openFromSettings());

    expect(screen.getByText('2 sessions are added')).toBeOnTheScreen();
    expect(screen.getByText('1 is already on this iPhone')).toBeOnTheScreen();
    expect(screen.getByText('Your settings are replaced')).toBeOnTheScreen();
  });

  test('the preview states that Health sync must be enabled again', async () => {
    await chooseFile(await openFromSettings());

    expect(screen.getByText(/Apple Health, turn that on again/)).toBeOnTheScreen();
  });

  test('the preview replaces the date range when sessions is empty', async () => {
    await chooseFile(await openFromSettings(), buildBackupText());

    expect(screen.getByText('This backup has no sessions.')).toBeOnTheScreen();
  });

  test('the stored sessions are unchanged', async () => {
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
  ])('shows the title "%s" and leaves storage unchanged', async (expectedTitle, buildText) => {
    const services = await openFromSettings();
    const expectedItems = new Map(services.storage.items);

    await chooseFile(services, buildText());

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(services.storage.items).toEqual(expectedItems);
  });

  test.each([
    [
      'Damaged part: Brushing sessions, entry 4',
      { sessions: [...sessions, { ...sessions[0], startedAt: 'invalid' }] },
    ],
    ['Damaged part: Your plan', { plan: {} }],
    ['The damage is in the file’s date or version.', { exportedAt: 'invalid' }],
  ])('describes invalidPath as "%s"', async (expectedText, changes) => {
    const text = JSON.stringify({ ...JSON.parse(buildBackupText()), ...changes });

    await chooseFile(await openFromSettings(), text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the unreadable failure when pickFile rejects', async () => {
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
  test('marks the button as busy before the restore runs', async () => {
    await chooseFile(await openFromSettings());

    fireEvent.press(screen.getByRole('button', { name: 'Restore this backup' }));

    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeBusy();
  });

  test('returns to Backups with a toast that states addedCount', async () => {
    await chooseFile(await openFromSettings());

    await pressButton('Restore this backup');

    expect(screen.getByRole('alert')).toHaveTextContent('Backup restored. 2 sessions added.');
    expect(screen.getByRole('heading', { name: 'Backups' })).toBeOnTheScreen();
  });

  test.each([
    [false, 'Backup restored. 1 session added. Turn Apple Health sync on again in Settings.'],
    [true, 'Backup restored. 1 session added.'],
  ])(
    'a synced history with healthSyncEnabled %s shows "%s"',
    async (healthSyncEnabled, expectedText) => {
      const services = createHealthServices({ preferences: { healthSyncEnabled } });
      const text = buildBackupText({ sessions: [{ ...sessions[0], healthSampleId: 'sample' }] });
      await chooseFile(await openFromSettings(services), text);

      await pressButton('Restore this backup');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    },
  );

  test('shows the save failure and no success toast when the write fails', async () => {
    const services = await openFromSettings();
    await chooseFile(services);
    services.storage.faults.shouldFailWrite = () => true;

    await pressButton('Restore this backup');

    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
    expect(screen.queryByText(/Backup restored/)).toBeNull();
  });
});
