import { fireEvent, screen } from '@testing-library/react-native';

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

  test('replaces the pending follow-up with the triggers of the next checkup', async () => {
    const services = await openForm('Log visit', [buildVisitRecord('2026-07-20')]);

    await pressButton('Save');

    expect(listPendingTriggers(services)).toEqual(['2027-07-22T10:00', '2027-07-29T10:00']);
  });

  test('adds one record and stays on Care on a double tap', async () => {
    const services = await openForm('Log visit');

    await doubleTapButton('Save');

    expect(readStoredCollection(services, 'careRecords')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Care' })).toBeSelected();
  });

  test('has today as its maximumDate', async () => {
    await openForm('Log visit');

    expect(screen.getByTestId('date-picker')).toHaveProp(
      'maximumDate',
      new Date('2027-01-22T12:00'),
    );
  });

  test('disables Save when another visit has the same date', async () => {
    await openForm('Log visit', [buildVisitRecord('2027-01-22')]);

    expect(screen.getByText(/already have a record for this day/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a new record dated before the latest record', () => {
  const latestRecord = buildBrushRecord('2027-01-22', 'Green');

  async function pickEarlierDate() {
    const services = await openForm('Replaced on another day', [latestRecord]);
    await setPickerValue('date', '2026-10-25T12:00');
    return services;
  }

  test('shows a notice about the latest record, with no button that moves it', async () => {
    await pickEarlierDate();

    expect(screen.getByText(/^Your record from Jan 22, 2027 is newer/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Move/ })).toBeNull();
  });

  test('is stored as a past record, and leaves the latest record unchanged', async () => {
    const services = await pickEarlierDate();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Added to your past records.');
    expect(readStoredCollection(services, 'careRecords')).toMatchObject([
      latestRecord,
      { date: '2026-10-25' },
    ]);
  });
});

describe('Delete record', () => {
  const careRecords = [buildBrushRecord('2026-10-31'), buildBrushRecord('2027-01-20')];

  test('confirmed with Delete schedules the reminder from the previous record', async () => {
    const services = await openForm('New toothbrush, Jan 20, 2027', careRecords);
    await pressButton('Delete record');

    await pressButton('Delete');

    expect(listPendingTriggers(services)).toEqual(['2027-01-29T10:00']);
  });

  test('followed by Cancel leaves careRecords unchanged', async () => {
    const services = await openForm('New toothbrush, Jan 20, 2027', careRecords);
    await pressButton('Delete record');

    await pressButton('Cancel');

    expect(readStoredCollection(services, 'careRecords')).toEqual(careRecords);
  });
});

test('the form previews the due date 2027-07-05 for a visit on 2027-01-05', async () => {
  await openForm('Log visit');

  await setPickerValue('date', '2027-01-05T12:00');

  expect(screen.getByText('Jul 5, 2027')).toBeOnTheScreen();
});

test('the form of a sole record dated after today shows no invalid due date', async () => {
  await openForm('Dentist visit, Mar 1, 2027', [buildVisitRecord('2027-03-01')]);

  expect(screen.getByRole('button', { name: 'Delete record' })).toBeOnTheScreen();
  expect(screen.queryByText(/invalid/i)).not.toBeOnTheScreen();
});

describe('closing the form', () => {
  async function closeWithNote() {
    const services = await openForm('Log visit');
    typeNote('No cavities');
    await pressButton('Close');
    return services;
  }

  test('keeps a typed note when the discard alert is cancelled', async () => {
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

  test('shows no discard alert when the record is unchanged', async () => {
    await openForm('Last visit, Nov 3, 2026', [buildVisitRecord('2026-11-03', 'No cavities')]);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Log visit' })).toBeOnTheScreen();
  });

  test('shows the discard alert when only the date has changed', async () => {
    await openForm('Log visit');
    await setPickerValue('date', '2027-01-15T12:00');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('with Save shows no discard alert for a typed note', async () => {
    await openForm('Log visit');
    typeNote('No cavities');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /No cavities/ })).toBeOnTheScreen();
  });
});
