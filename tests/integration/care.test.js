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

describe('states', () => {
  test.each([
    ['On track', '101 days left', buildVisitRecord('2026-11-03')],
    ['Replace soon', '7 days left', buildBrushRecord('2026-10-31')],
    ['Checkup soon', '1 day left', buildVisitRecord('2026-07-23')],
    ['Due today', '0 days left', buildBrushRecord('2026-10-24')],
    ['Overdue', '12 days late', buildVisitRecord('2026-07-10')],
  ])('a card can say "%s" with %s', async (expectedStatus, expectedLabel, record) => {
    await openCare({ careRecords: [record] });

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('without a visit, Care asks for one', async () => {
    await openCare();

    expect(screen.getByText(/When was your last visit\?/)).toBeOnTheScreen();
  });

  test.each([
    ['2 turned on', ['morning', 'dentist'], 'granted'],
    ['All turned off', [], 'undetermined'],
    ['Notifications are off in system settings', ['morning'], 'denied'],
  ])('the Reminders row can say "%s"', async (expectedText, kinds, permission) => {
    await openCare({ reminders: buildReminders(kinds), fakeNotifier: { permission } });

    expect(screen.getByRole('button', { name: `Reminders, ${expectedText}` })).toBeOnTheScreen();
  });
});

describe('Replaced today', () => {
  const careRecords = [buildBrushRecord('2026-10-31')];

  test('restarts the countdown', async () => {
    await openCare({ careRecords });

    await pressButton('Replaced today');

    expect(screen.getByLabelText('Replace by, Apr 22, 2027')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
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

  test('is disabled for the rest of the day', async () => {
    await openCare({ careRecords: [buildBrushRecord('2027-01-22')] });

    expect(screen.getByRole('button', { name: 'Replaced today' })).toBeDisabled();
  });

  test('uses the calendar date after midnight with dayStartHour 4', async () => {
    setClock('2027-01-23T00:30');
    const services = await openCare({ preferences: { dayStartHour: 4 } });

    await pressButton('Replaced today');

    expect(readStoredCollection(services, 'careRecords')).toMatchObject([{ date: '2027-01-23' }]);
  });
});

describe('past records', () => {
  const careRecords = [1, 2, 3, 4, 5, 6].map((month) => buildVisitRecord(`2026-0${month}-01`));
  const listRows = () => screen.getAllByRole('button', { name: /^Dentist visit/ });

  test('start with the five newest', async () => {
    await openCare({ careRecords });

    expect(listRows()).toHaveLength(5);
    expect(listRows()[0]).toHaveTextContent(/Jun 1, 2026/);
  });

  test('can all be shown', async () => {
    await openCare({ careRecords });

    await pressButton('Show all records');

    expect(listRows()).toHaveLength(6);
  });
});

describe('the notice on Home', () => {
  test.each([
    ['Replace it in 7 days', buildBrushRecord('2026-10-31')],
    ['Checkup due today', buildVisitRecord('2026-07-22')],
    ['Checkup was due 12 days ago', buildVisitRecord('2026-07-10')],
  ])('can say "%s"', async (expectedText, record) => {
    await renderApp({ careRecords: [record] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is absent 8 days before the due date', async () => {
    await renderApp({ careRecords: [buildBrushRecord('2026-11-01')] });

    expect(screen.queryByText('Toothbrush')).toBeNull();
  });

  test('opens Care', async () => {
    await renderApp({ careRecords: [buildBrushRecord('2026-10-31')] });

    await pressButton('Toothbrush, Replace it in 7 days');

    expect(screen.getByRole('button', { name: 'Care' })).toBeSelected();
  });
});
