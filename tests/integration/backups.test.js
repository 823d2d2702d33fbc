import { fireEvent, screen } from '@testing-library/react-native';

import { advanceSeconds, doubleTapButton, pressButton } from '../utils/interactions';
import { createTestServices, launchApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';

const sessions = buildDailySessions('2027-01-21', 2);
const EXPORT_BUTTON_NAMES = ['Back up now', /^Export a spreadsheet/];

async function openBackups(services = createTestServices({ sessions })) {
  await launchApp(services);
  await pressButton('Settings');
  await pressButton(/^Backups/);
  return services;
}

test('the screen shows the session count', async () => {
  await openBackups();

  expect(screen.getByLabelText('2 sessions')).toBeOnTheScreen();
});

test('Back up now shares a versioned JSON file with the date in its name', async () => {
  const services = await openBackups();

  await pressButton('Back up now');

  const [{ name, text }] = services.files.state.sharedFiles;
  expect(name).toBe('glint-backup-2027-01-22.json');
  expect(JSON.parse(text)).toMatchObject({ format: 'glint-backup', version: 2, sessions });
});

test('Export a spreadsheet shares the sessions as a CSV file', async () => {
  const services = await openBackups();

  await pressButton(/^Export a spreadsheet/);

  const [{ name, text }] = services.files.state.sharedFiles;
  expect(name).toBe('glint-sessions-2027-01-22.csv');
  expect(text).toContain('\r\n2027-01-21,08:00,Morning,120,120,Yes,No,12,Guided timer');
});

test('the spreadsheet row is disabled when there are no sessions', async () => {
  await openBackups(createTestServices());

  expect(screen.getByRole('button', { name: /Ready after your first session/ })).toBeDisabled();
});

describe.each(EXPORT_BUTTON_NAMES)('the button %s', (buttonName) => {
  test('is busy before the file is shared', async () => {
    const services = await openBackups();

    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(screen.getByRole('button', { name: buttonName })).toBeBusy();
    expect(services.files.state.sharedFiles).toEqual([]);
  });

  test('shares one file on a double tap', async () => {
    const services = await openBackups();

    await doubleTapButton(buttonName);

    expect(services.files.state.sharedFiles).toHaveLength(1);
  });
});

describe('when shareFile rejects', () => {
  async function failFirstExport() {
    const services = await openBackups();
    services.crashReporter.reportError = jest.fn();
    jest.spyOn(services.files, 'shareFile').mockRejectedValueOnce(new Error('No space left'));
    await pressButton('Back up now');
  }

  test('the screen shows the export failure message', async () => {
    await failFirstExport();

    expect(screen.getByText(/Check that your iPhone has free storage/)).toBeOnTheScreen();
  });

  test('a successful retry removes the message', async () => {
    await failFirstExport();
    await advanceSeconds(1);

    await pressButton('Back up now');

    expect(screen.queryByText(/couldn’t make the file/)).toBeNull();
  });
});
