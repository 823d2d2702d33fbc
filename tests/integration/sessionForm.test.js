import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { addPastSession, openSessionForm, renderHistory, typeFormDuration } from '../utils/history';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  returnToForeground,
  setPickerValue,
} from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

async function renderSessionForm(scenario) {
  const services = await renderHistory(scenario);
  await pressButton('Add past session');
  return services;
}

describe('Save', () => {
  test("stores the plan's targetSec, and the utcOffsetMin of the session's date", async () => {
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

  test("selects the session's day in History, in an earlier month too", async () => {
    await renderApp();

    await addPastSession('2026-07-01T08:30');

    expect(screen.getByLabelText(/July 1, 2026, 1 session/)).toBeSelected();
    expect(screen.getByRole('button', { name: /^8:30 AM/ })).toBeOnTheScreen();
  });

  test("leaves History on the session's month when that selection is cleared", async () => {
    await renderApp();
    await addPastSession('2026-07-01T08:30');

    await pressButton(/July 1, 2026/);

    expect(screen.getByText('July 2026')).toBeOnTheScreen();
  });

  test('selects the previous day for a 00:30 session when dayStartHour is 4', async () => {
    await renderApp({ preferences: { dayStartHour: 4 } });
    await openSessionForm('2027-01-20T00:30');

    await pressButton('Save');

    expect(screen.getByLabelText(/January 19, 2027, 1 session/)).toBeSelected();
  });

  test('stores one session on a double tap', async () => {
    const services = await renderSessionForm();

    await doubleTapButton('Save');

    expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
  });
});

describe('the start', () => {
  test('"Just now" uses the time of the press, not the time at which the form opened', async () => {
    const services = await renderSessionForm();
    await returnToForeground(services, '2027-01-23T08:10');

    await pressControl('radio', 'Just now');
    await pressButton('Save');

    expect(readStoredCollection(services, 'sessions')).toMatchObject([
      { startedAt: '2027-01-23T07:10:00.000Z' },
    ]);
  });

  test('"Last night" stays in that night when its time is set to 00:30', async () => {
    const services = await renderSessionForm();
    await pressControl('radio', 'Last night');

    await pressButton(/^Time,/);
    await setPickerValue('time', '2027-01-21T00:30');
    await pressButton('Save');

    expect(readStoredCollection(services, 'sessions')).toMatchObject([
      { startedAt: '2027-01-21T23:30:00.000Z', dayStartHour: 4 },
    ]);
  });

  test('defaults to the "Just now" preset', async () => {
    await renderSessionForm();

    expect(screen.getByRole('radio', { name: 'Just now' })).toBeChecked();
    expect(screen.getByLabelText('Time, 8:00 PM')).toBeOnTheScreen();
  });

  test('defaults to the calendar date at 00:30 when dayStartHour is 4', async () => {
    setClock('2027-01-23T00:30');

    await renderSessionForm({ preferences: { dayStartHour: 4 } });

    expect(screen.getByLabelText('Date, Jan 23, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time, 12:30 AM')).toBeOnTheScreen();
  });

  test('defaults to the first planned time of the day that is selected in the calendar', async () => {
    await renderHistory({ sessions: [buildSession('2027-01-22T08:00')] });
    await pressButton(/January 10, 2027/);

    await pressButton(/^Add a session/);

    expect(screen.getByLabelText('Date, Jan 10, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time, 7:30 AM')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-22T07:30', 'This morning'],
    ['2027-01-21T21:30', 'Last night'],
  ])('is stored as %s with the preset "%s"', async (expectedStart, presetName) => {
    const services = await renderSessionForm();
    await pressControl('radio', presetName);

    await pressButton('Save');

    expect(readStoredCollection(services, 'sessions')).toMatchObject([
      { startedAt: new Date(expectedStart).toISOString() },
    ]);
  });

  test('one minute after now shows an error and disables Save', async () => {
    await renderApp();

    await openSessionForm('2027-01-22T20:01');

    expect(screen.getByText(/That time is still ahead/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('at 00:30 with dayStartHour 4 shows the day that it counts toward', async () => {
    await renderApp({ preferences: { dayStartHour: 4 } });

    await openSessionForm('2027-01-20T00:30');

    expect(
      screen.getByText('This counts toward the night before (Tue, Jan 19).'),
    ).toBeOnTheScreen();
  });

  test('in the same minute as a stored session shows the duplicate notice', async () => {
    await renderApp({ sessions: [buildSession('2027-01-20T08:00:40')] });

    await openSessionForm('2027-01-20T08:00');

    expect(screen.getByText('You already have a session at this time.')).toBeOnTheScreen();
  });

  test('on the missed day after a 4-day run shows the resulting streak of 5', async () => {
    await renderApp({ sessions: buildDailySessions('2027-01-20', 4) });

    await openSessionForm('2027-01-21T08:00');

    expect(screen.getByText('This brings your streak to 5 days.')).toBeOnTheScreen();
  });
});

describe('the duration', () => {
  test('typed as 3:05 is stored as durationSec 185', async () => {
    const services = await renderSessionForm();
    typeFormDuration('3:05');

    await pressButton('Save');

    expect(readStoredCollection(services, 'sessions')).toMatchObject([{ durationSec: 185 }]);
  });

  test('steps from 2:00 down to 1:50', async () => {
    await renderSessionForm();

    await pressButton('Decrease: Duration');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1');
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('50');
  });

  test('typed as 10:01 shows an error, keeps the text and disables Save', async () => {
    await renderSessionForm();

    typeFormDuration('10:01');

    expect(screen.getByText('Enter a duration from 0:10 to 10:00.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('01');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('typed as 1:35, below 80% of targetSec, shows the incomplete notice and no streak', async () => {
    await renderSessionForm();

    typeFormDuration('1:35');

    expect(screen.getByText(/Sessions under 1:36 are incomplete/)).toBeOnTheScreen();
    expect(screen.queryByText('This starts a new streak.')).toBeNull();
  });
});

describe('Close', () => {
  test('asks for confirmation when a field has changed', async () => {
    await renderSessionForm();
    typeFormDuration('3:00');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes the form without confirmation when no field has changed', async () => {
    await renderSessionForm();

    await pressButton('Close');

    expect(screen.getByText('Start your first session')).toBeOnTheScreen();
  });
});

test('Decrease changes a typed duration of 11:00 to the maximum, 10:00', async () => {
  const services = await renderSessionForm();
  typeFormDuration('11:00');

  await pressButton(/^Decrease/);
  await pressButton('Save');

  expect(readStoredCollection(services, 'sessions')).toMatchObject([{ durationSec: 600 }]);
});
