import { screen } from '@testing-library/react-native';

import { DEFAULT_REMINDERS } from '../../src/domain/reminders';
import { setClock } from '../utils/clock';
import { setFormStart } from '../utils/history';
import { advanceSeconds, doubleTapButton, pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

const EMPTY_MORNING_DOT = 'Morning, Tap if done';

describe('an empty dot', () => {
  test.each([
    ['13:00', '7:30 AM'],
    ['06:50', '6:50 AM'],
  ])(
    'pressed at %s, with the reminder at 07:30, logs a session at %s',
    async (time, expectedTime) => {
      setClock(`2027-01-22T${time}`);
      await renderApp();

      await pressButton(EMPTY_MORNING_DOT);

      expect(screen.getByLabelText(`Morning, Done at ${expectedTime}`)).toBeOnTheScreen();
      expect(screen.getByRole('alert')).toHaveTextContent(`This morning logged at ${expectedTime}`);
    },
  );

  test('stores one session on a double tap', async () => {
    const services = await renderApp();

    await doubleTapButton(EMPTY_MORNING_DOT);

    expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
  });
});

describe("the evening dot and today's evening cell", () => {
  beforeEach(() => setClock('2027-01-22T17:59:58'));

  test('are disabled before 18:00', async () => {
    await renderApp();

    expect(screen.getByLabelText('Evening, Later, 9:30 PM')).toBeDisabled();
    expect(screen.getByLabelText('Friday, Evening, later')).toBeDisabled();
  });

  test('become enabled when the clock reaches 18:00', async () => {
    await renderApp();

    await advanceSeconds(2);

    expect(screen.getByLabelText('Evening, Tap if done')).toBeEnabled();
    expect(screen.getByLabelText('Friday, Evening, not logged')).toBeEnabled();
  });
});

describe("Tuesday's empty evening cell", () => {
  test.each([
    ['21:30', '2027-01-19T21:30'],
    ['00:30', '2027-01-20T00:30'],
  ])('with the reminder at %s is filled by a session at %s', async (time, expectedStart) => {
    const services = await renderApp({
      reminders: { evening: { ...DEFAULT_REMINDERS.evening, time } },
    });

    await pressButton('Tuesday, Evening, not logged');

    expect(screen.getByLabelText('Tuesday, Evening, done')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'sessions')).toMatchObject([
      { startedAt: new Date(expectedStart).toISOString() },
    ]);
  });
});

test.each([
  ['Morning, Done at 8:00 AM', 'This morning'],
  ['Tuesday, Evening, done', 'Tuesday evening'],
  ['Tuesday, Extra, done', 'Tuesday afternoon'],
])('pressing "%s" opens the session detail "%s"', async (label, expectedTitle) => {
  const startTimes = ['2027-01-19T13:00', '2027-01-19T21:00', '2027-01-22T08:00'];
  await renderApp({ sessions: startTimes.map((time) => buildSession(time)) });

  await pressButton(label);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('Edit in the toast changes the logged session, and Save returns to Home', async () => {
  await renderApp();
  await pressButton(EMPTY_MORNING_DOT);
  await pressButton('Edit');
  await setFormStart('2027-01-22T09:10');

  await pressButton('Save');

  expect(screen.getByLabelText('Morning, Done at 9:10 AM')).toBeOnTheScreen();
});

describe('a logged session that increases the streak from 2 to 3', () => {
  async function logThirdDay() {
    const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 2) });
    await pressButton(EMPTY_MORNING_DOT);
    return services;
  }

  test('leaves streak 2, no celebration and no stored milestone after Undo', async () => {
    const services = await logThirdDay();

    await pressButton('Undo');
    await advanceSeconds(7);

    expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();
    expect(screen.queryByText('Three in a row!')).toBeNull();
    expect(readStoredCollection(services, 'milestones')).toEqual([]);
  });

  test('is not celebrated while Undo is shown', async () => {
    await logThirdDay();

    await advanceSeconds(4);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(screen.queryByText('Three in a row!')).toBeNull();
  });

  test('is celebrated after the toast times out', async () => {
    await logThirdDay();

    await advanceSeconds(7);

    expect(screen.getByRole('heading', { name: 'Three in a row!' })).toBeOnTheScreen();
  });
});
