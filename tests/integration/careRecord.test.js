import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBrushRecord,
  buildReminders,
  buildVisitRecord,
  listPendingTriggers,
} from '../utils/care';
import { doubleTapButton, openTab, pressButton, setPickerValue } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';

async function openForm(buttonName, careRecords = []) {
  const services = await renderApp({
    careRecords,
    reminders: buildReminders(['brush_replace', 'dentist']),
    fakeNotifier: { permission: 'granted' },
  });
  await openTab('Care');
  await pressButton(buttonName);
  return services;
}

function queryNoteField() {
  return screen.queryByLabelText('Note (optional)');
}

function typeNote(note) {
  fireEvent.changeText(queryNoteField(), note);
}

test('acceptance: Replacement reminder for a brush started 89 days ago is tomorrow at 10:00', async () => {
  const services = await openForm('Started, Jan 22, 2027', [buildBrushRecord('2027-01-22')]);
  await pressButton('Date, Jan 22, 2027');
  await setPickerValue('date', '2026-10-25T12:00');

  await pressButton('Save');

  expect(listPendingTriggers(services)).toEqual(['2027-01-23T10:00']);
});

describe('Log visit', () => {
  test.each([
    [' No cavities ', 'No cavities'],
    ['  ', null],
  ])('stores the date, and the note %j as %j', async (typedNote, expectedNote) => {
    const services = await openForm('Log visit');
    await setPickerValue('date', '2027-01-15T12:00');
    typeNote(typedNote);

    await pressButton('Save');

    expect(readStoredCollection(services, 'careRecords')).toMatchObject([
      { kind: 'dentist_visit', date: '2027-01-15', note: expectedNote },
    ]);
  });

  test('replaces the pending follow-up with the next checkup', async () => {
    const services = await openForm('Log visit', [buildVisitRecord('2026-07-20')]);
    expect(listPendingTriggers(services)).toEqual(['2027-01-27T10:00']);

    await pressButton('Save');

    expect(listPendingTriggers(services)).toEqual(['2027-07-22T10:00', '2027-07-29T10:00']);
  });

  test('adds one record and stays on Care on a double tap', async () => {
    const services = await openForm('Log visit');

    await doubleTapButton('Save');

    expect(readStoredCollection(services, 'careRecords')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Care' })).toBeSelected();
  });

  test('offers no date after today', async () => {
    await openForm('Log visit');

    expect(screen.getByTestId('date-picker')).toHaveProp(
      'maximumDate',
      new Date('2027-01-22T12:00'),
    );
  });

  test('refuses a second visit on one day', async () => {
    await openForm('Log visit', [buildVisitRecord('2027-01-22')]);

    expect(screen.getByText(/already have a record for this day/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a date before the latest record', () => {
  async function pickOlderDate() {
    const services = await openForm('Replaced on another day', [
      buildBrushRecord('2027-01-22', 'Green'),
    ]);
    await setPickerValue('date', '2026-10-25T12:00');
    return services;
  }

  test('is saved without changing the due date', async () => {
    await pickOlderDate();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Added to your past records.');
    expect(screen.getByLabelText('Replace by, Apr 22, 2027')).toBeOnTheScreen();
  });

  test('can correct that record instead', async () => {
    const services = await pickOlderDate();

    await pressButton('Move that record to this date');

    expect(readStoredCollection(services, 'careRecords')).toMatchObject([
      { date: '2026-10-25', note: 'Green' },
    ]);
  });
});

describe('Delete record', () => {
  const careRecords = [buildBrushRecord('2026-10-31'), buildBrushRecord('2027-01-20')];

  test('returns the reminder to the previous record', async () => {
    const services = await openForm('New toothbrush, Jan 20, 2027', careRecords);
    await pressButton('Delete record');

    await pressButton('Delete');

    expect(listPendingTriggers(services)).toEqual(['2027-01-29T10:00']);
  });

  test('can be cancelled', async () => {
    const services = await openForm('New toothbrush, Jan 20, 2027', careRecords);
    await pressButton('Delete record');

    await pressButton('Cancel');

    expect(readStoredCollection(services, 'careRecords')).toEqual(careRecords);
  });
});

test('the form shows the due date that its date leads to', async () => {
  await openForm('Log visit');

  await setPickerValue('date', '2027-01-05T12:00');

  expect(screen.getByText('Jul 5, 2027')).toBeOnTheScreen();
});

describe('closing the form', () => {
  async function closeWithNote() {
    const services = await openForm('Log visit');
    typeNote('No cavities');
    await pressButton('Close');
    return services;
  }

  test('keeps a typed note when the question is cancelled', async () => {
    await closeWithNote();

    await pressButton('Cancel');

    expect(queryNoteField()).toHaveDisplayValue('No cavities');
  });

  test('stores nothing after Discard', async () => {
    const services = await closeWithNote();

    await pressButton('Discard');

    expect(queryNoteField()).toBeNull();
    expect(readStoredCollection(services, 'careRecords')).toEqual([]);
  });

  test('does not ask when the note is unchanged', async () => {
    await openForm('Last visit, Nov 3, 2026', [buildVisitRecord('2026-11-03', 'No cavities')]);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Log visit' })).toBeOnTheScreen();
  });

  test('by a notification tap opens the Timer', async () => {
    const services = await openForm('Log visit');

    await act(async () => services.notifier.emitPress({ routeName: 'Timer' }));

    expect(screen.getByRole('button', { name: 'Tap to start now' })).toBeOnTheScreen();
  });

  test('by a notification tap starts no timer while a typed note is kept', async () => {
    const services = await openForm('Log visit');
    typeNote('No cavities');
    await act(async () => services.notifier.emitPress({ routeName: 'Timer' }));

    await pressButton('Cancel');

    expect(queryNoteField()).toHaveDisplayValue('No cavities');
  });

  test('does not ask after Save', async () => {
    await openForm('Log visit');
    typeNote('No cavities');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /No cavities/ })).toBeOnTheScreen();
  });
});
