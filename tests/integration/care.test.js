import { screen } from '@testing-library/react-native';

import { buildBrushRecord, buildReminders, buildVisitRecord } from '../utils/care';
import { setClock } from '../utils/clock';
import { doubleTapButton, openTab, pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';

async function openCare(scenario) {
  const services = await renderApp(scenario);
  await openTab('Care');
  return services;
}

describe('Care', () => {
  test.each([
    ['On track', '101 days left', buildVisitRecord('2026-11-03')],
    ['Replace soon', '7 days left', buildBrushRecord('2026-10-31')],
    ['Checkup soon', '1 day left', buildVisitRecord('2026-07-23')],
    ['Due today', '0 days left', buildBrushRecord('2026-10-24')],
    ['Overdue', '12 days late', buildVisitRecord('2026-07-10')],
  ])('shows the status "%s" with %s', async (expectedStatus, expectedLabel, record) => {
    await openCare({ careRecords: [record] });

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('asks for the last visit when there is no visit record', async () => {
    await openCare();

    expect(screen.getByText(/When was your last visit\?/)).toBeOnTheScreen();
  });

  test.each([
    ['2 turned on', ['morning', 'dentist'], 'granted'],
    ['All turned off', [], 'undetermined'],
    ['Notifications are off in system settings', ['morning'], 'denied'],
  ])(
    'shows "%s" in the Reminders row for the kinds %j and the permission %s',
    async (expectedText, kinds, permission) => {
      await openCare({ reminders: buildReminders(kinds), fakeNotifier: { permission } });

      expect(screen.getByRole('button', { name: `Reminders, ${expectedText}` })).toBeOnTheScreen();
    },
  );
});

describe('Replaced today', () => {
  const careRecords = [buildBrushRecord('2026-10-31')];

  test('moves the due date to 90 days from today', async () => {
    await openCare({ careRecords });

    await pressButton('Replaced today');

    expect(screen.getByLabelText('Replace by, Apr 22, 2027')).toBeOnTheScreen();
  });

  test('followed by Undo leaves careRecords unchanged', async () => {
    const services = await openCare({ careRecords });
    await pressButton('Replaced today');

    await pressButton('Undo');

    expect(readStoredCollection(services, 'careRecords')).toEqual(careRecords);
  });

  test('adds one record on a double tap', async () => {
    const services = await openCare();

    await doubleTapButton('Replaced today');

    expect(readStoredCollection(services, 'careRecords')).toHaveLength(1);
  });

  test('is disabled when the latest record is dated today', async () => {
    await openCare({ careRecords: [buildBrushRecord('2027-01-22')] });

    expect(screen.getByRole('button', { name: 'Replaced today' })).toBeDisabled();
  });

  test('stores the calendar date at 00:30 with dayStartHour 4', async () => {
    setClock('2027-01-23T00:30');
    const services = await openCare({ preferences: { dayStartHour: 4 } });

    await pressButton('Replaced today');

    expect(readStoredCollection(services, 'careRecords')).toMatchObject([{ date: '2027-01-23' }]);
  });
});

describe('with brushType electric', () => {
  const plan = { brushType: 'electric' };
  const careRecords = [buildBrushRecord('2026-10-31')];

  test('the card and its record say "brush head" instead of "toothbrush"', async () => {
    await openCare({ plan, careRecords });

    expect(screen.getByRole('heading', { name: 'Brush head' })).toBeOnTheScreen();
    expect(screen.getByText('New brush head')).toBeOnTheScreen();
    expect(screen.queryByText(/toothbrush/i)).toBeNull();
  });

  test.each([
    ['Replaced today', /^New brush head logged/],
    ['Replaced on another day', 'Log a new brush head'],
    ['Reminders, All turned off', 'New brush head'],
  ])('a press on "%s" shows %p', async (buttonName, expectedText) => {
    await openCare({ plan });

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the notice on Home has the title "Brush head"', async () => {
    await renderApp({ plan, careRecords });

    expect(screen.getByLabelText('Brush head, Replace it in 7 days')).toBeOnTheScreen();
  });
});

describe('past records', () => {
  const careRecords = [1, 2, 3, 4, 5, 6].map((month) => buildVisitRecord(`2026-0${month}-01`));
  const listRows = () => screen.getAllByRole('button', { name: /^Dentist visit/ });

  test('are limited to the 5 latest, in descending order of date', async () => {
    await openCare({ careRecords });

    expect(listRows()).toHaveLength(5);
    expect(listRows()[0]).toHaveTextContent(/Jun 1, 2026/);
  });

  test('are all listed after Show all records', async () => {
    await openCare({ careRecords });

    await pressButton('Show all records');

    expect(listRows()).toHaveLength(6);
  });
});

describe('the notice on Home', () => {
  test.each([
    ['Replace it in 7 days', '2026-10-31', buildBrushRecord],
    ['Checkup due today', '2026-07-22', buildVisitRecord],
    ['Checkup was due 12 days ago', '2026-07-10', buildVisitRecord],
  ])('is "%s" for a record dated %s', async (expectedText, date, buildRecord) => {
    await renderApp({ careRecords: [buildRecord(date)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is absent 8 days before the due date', async () => {
    await renderApp({ careRecords: [buildBrushRecord('2026-11-01')] });

    expect(screen.queryByText('Toothbrush')).toBeNull();
  });

  test('opens the Care tab on a press', async () => {
    await renderApp({ careRecords: [buildBrushRecord('2026-10-31')] });

    await pressButton('Toothbrush, Replace it in 7 days');

    expect(screen.getByRole('button', { name: 'Care' })).toBeSelected();
  });
});
