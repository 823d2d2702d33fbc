import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../utils/backups';
import { pressButton } from '../utils/interactions';
import { createTestServices, launchApp, relaunchApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { corruptCollection, failNextRead, readStoredCollection } from '../utils/store';

const sessions = buildDailySessions('2027-01-21', 5);

async function launchWithSessionsText(text) {
  const services = createTestServices();
  corruptCollection(services, 'sessions', text);
  await launchApp(services);
  return services;
}

describe('with unreadable sessions', () => {
  async function launchWithFailedRead() {
    const services = createTestServices({ sessions, plan: { targetSec: 180 } });
    failNextRead(services, 'sessions');
    await launchApp(services);
    return services;
  }

  test('the recovery screen replaces Home and names the collection', async () => {
    await launchWithFailedRead();

    expect(screen.getByRole('heading', { name: 'Your data is untouched' })).toBeOnTheScreen();
    expect(screen.getByText('Brushing sessions')).toBeOnTheScreen();
  });

  test('a relaunch shows Home with the stored streak', async () => {
    const services = await launchWithFailedRead();

    await relaunchApp(services);

    expect(screen.getByLabelText('5 day streak')).toBeOnTheScreen();
  });

  test('cancelling the confirmation leaves the stored sessions', async () => {
    const services = await launchWithFailedRead();

    await pressButton('Start without this data');
    await pressButton('Cancel');

    expect(readStoredCollection(services, 'sessions')).toHaveLength(5);
  });

  test('confirming empties only that collection and opens Home', async () => {
    const services = await launchWithFailedRead();

    await pressButton('Start without this data');
    await pressButton('Erase and continue');

    expect(readStoredCollection(services, 'sessions')).toEqual([]);
    expect(screen.getByText('· 3:00')).toBeOnTheScreen();
  });
});

describe('with sessions that lack the final bracket', () => {
  const damagedText = JSON.stringify(sessions).slice(0, -1);

  test('the notice states how many records were kept', async () => {
    await launchWithSessionsText(damagedText);

    expect(screen.getByText('5 entries were kept. Others may be missing.')).toBeOnTheScreen();
  });

  test('the export shares the damaged text unchanged after a relaunch', async () => {
    const services = await launchWithSessionsText(damagedText);
    await relaunchApp(services);

    await pressButton(/^Export the damaged data/);

    expect(services.files.state.sharedFiles).toEqual([
      { name: 'glint-damaged-sessions-2027-01-22.txt', text: damagedText },
    ]);
  });

  test('the notice does not return after Continue and a relaunch', async () => {
    const services = await launchWithSessionsText(damagedText);

    await pressButton('Continue');
    await relaunchApp(services);

    expect(screen.getByLabelText('5 day streak')).toBeOnTheScreen();
  });
});

test.each([
  ['one invalid record', 'Kept 5 of 6 entries.', JSON.stringify([...sessions, {}])],
  ['no valid record', 'None of the entries could be read.', '\0\0\0'],
])('the notice for sessions with %s reads "%s"', async (_, expectedText, text) => {
  await launchWithSessionsText(text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('restoring a backup from the notice opens Home with the restored streak', async () => {
  const { files } = await launchWithSessionsText('\0\0\0');
  files.state.fileToPick = { name: 'backup.json', text: buildBackupText({ sessions }) };
  await pressButton('Restore a backup');
  await pressButton('Choose a file');

  await pressButton('Restore this backup');

  expect(screen.getByLabelText('5 day streak')).toBeOnTheScreen();
});

test('corrupt preferences with a stored 180 s plan open Home with that plan', async () => {
  const services = createTestServices({ plan: { targetSec: 180 } });
  corruptCollection(services, 'preferences', '\0\0\0');
  await launchApp(services);

  await pressButton('Continue');

  expect(screen.getByText('· 3:00')).toBeOnTheScreen();
});
