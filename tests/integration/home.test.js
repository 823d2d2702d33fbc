import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { advanceSeconds, pressControl, returnToForeground } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildIncompleteSession, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

function listFlossFlags(services) {
  return readStoredCollection(services, 'sessions').map((session) => session.flossed);
}

describe('states', () => {
  test.each([
    ['Your first session starts your streak', []],
    ['Brush today to start a new streak', buildDailySessions('2027-01-19', 2)],
    ['Brush tonight to keep your 2-day streak.', buildDailySessions('2027-01-21', 2)],
    ['2 more days to reach 7', buildDailySessions('2027-01-22', 5)],
    [
      'All brushed for today!',
      [buildSession('2027-01-22T08:00'), buildSession('2027-01-22T19:00')],
    ],
    ['1 extra session today', [buildSession('2027-01-22T13:00')]],
  ])('Home can say "%s"', async (expectedText, sessions) => {
    await renderApp({ sessions });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the grid has a row per planned time and one for floss', async () => {
    await renderApp({ sessions: buildDailySessions('2027-01-21', 3, { flossed: true }) });

    expect(
      screen.getByLabelText('Last 7 days. Morning: 3 days. Evening: 0 days. Floss: 3 days'),
    ).toBeOnTheScreen();
  });

  test('times follow the 24 hour setting of the device', async () => {
    await renderApp({
      sessions: [buildSession('2027-01-22T19:05')],
      fakeDevice: { uses24HourClock: true },
    });

    expect(screen.getByText('Done at 19:05')).toBeOnTheScreen();
  });
});

describe('a new day empties the dots and keeps the streak', () => {
  const sessions = [buildSession('2027-01-18T08:00')];

  test('while the app stays open', async () => {
    setClock('2027-01-18T23:59:58');
    await renderApp({ sessions });

    await advanceSeconds(2);

    expect(screen.getByLabelText('Morning, Up next')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });

  test('on return to the foreground', async () => {
    setClock('2027-01-18T09:00');
    const services = await renderApp({ sessions });

    await returnToForeground(services, '2027-01-19T07:00');

    expect(screen.getByLabelText('Morning, Up next')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });
});

describe('the floss check', () => {
  test('marks the latest completed session of today', async () => {
    const services = await renderApp({
      sessions: [
        buildSession('2027-01-22T13:00'),
        buildSession('2027-01-22T08:00'),
        buildIncompleteSession('2027-01-22T19:00'),
      ],
    });

    await pressControl('checkbox', 'Floss');

    expect(listFlossFlags(services)).toEqual([true, false, false]);
  });

  test('clears every session of today and no other', async () => {
    const startTimes = ['2027-01-21T21:00', '2027-01-22T08:00', '2027-01-22T13:00'];
    const services = await renderApp({
      sessions: startTimes.map((time) => buildSession(time, { flossed: true })),
    });

    await pressControl('checkbox', 'Floss');

    expect(listFlossFlags(services)).toEqual([true, false, false]);
  });

  test('offers to create a session when today has none', async () => {
    await renderApp();

    await pressControl('checkbox', 'Floss');

    expect(screen.getByText('No session today yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add past session' })).toBeOnTheScreen();
  });

  test.each([
    ['daily', 1],
    ['none', 0],
  ])('with flossGoal %s has %i prompts', async (flossGoal, expectedCount) => {
    await renderApp({ plan: { flossGoal } });

    expect(screen.queryAllByText('Your goal: floss once today')).toHaveLength(expectedCount);
  });
});
