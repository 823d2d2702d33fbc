import { fireEvent, screen } from '@testing-library/react-native';

import { addPastSession, openSessionForm } from '../utils/history';
import { doubleTapButton, openTab, pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

function typeDuration(text) {
  fireEvent.changeText(screen.getByLabelText('Duration in seconds'), text);
}

test('a past session takes the current target and the UTC offset of its own date', async () => {
  const services = await renderApp({ plan: { targetSec: 150 } });

  await addPastSession('2026-07-01T08:30', { flossed: true });

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    {
      source: 'manual',
      startedAt: '2026-07-01T06:30:00.000Z',
      utcOffsetMin: 120,
      targetSec: 150,
      durationSec: 150,
      completed: true,
      flossed: true,
    },
  ]);
});

test('an empty calendar day opens the form on that day', async () => {
  await renderApp({ sessions: [buildSession('2027-01-22T08:00')] });
  await openTab('History');
  await pressButton(/January 10, 2027/);

  await pressButton(/^Add a session/);
  await pressButton('Save');

  expect(screen.getByLabelText(/January 10, 2027, 1 session/)).toBeOnTheScreen();
});

test('the floss check on Home opens the form with floss set', async () => {
  await renderApp();
  await pressControl('checkbox', 'Floss');

  await pressButton('Add past session');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Floss' })).toBeChecked();
});

test('a double tap on Save stores one session', async () => {
  const services = await renderApp();
  await openSessionForm('2027-01-20T08:00');

  await doubleTapButton('Save');

  expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
});

test('a start in the future shows an error and cannot be saved', async () => {
  await renderApp();

  await openSessionForm('2027-01-22T20:01');

  expect(screen.getByText(/That time is still ahead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a duration out of range shows an error and stays as typed', async () => {
  await renderApp();
  await openSessionForm('2027-01-20T08:00');

  typeDuration('601');

  expect(screen.getByText('Enter a duration from 10 to 600 seconds.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('601')).toBeOnTheScreen();
});

test('a duration under 80% of the target is announced as incomplete', async () => {
  await renderApp();
  await openSessionForm('2027-01-20T08:00');

  typeDuration('95');

  expect(screen.getByText(/Sessions under 1:36 are incomplete/)).toBeOnTheScreen();
});

test('a time before the late day boundary names the day that it counts toward', async () => {
  await renderApp({ preferences: { dayStartHour: 4 } });

  await openSessionForm('2027-01-20T00:30');

  expect(screen.getByText('This counts toward the night before (Tue, Jan 19).')).toBeOnTheScreen();
});

test('a time that already has a session says so', async () => {
  await renderApp({ sessions: [buildSession('2027-01-20T08:00:40')] });

  await openSessionForm('2027-01-20T08:00');

  expect(screen.getByText('You already have a session at this time.')).toBeOnTheScreen();
});

test('closing an edited form asks first', async () => {
  await renderApp();
  await openSessionForm('2027-01-20T08:00');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
