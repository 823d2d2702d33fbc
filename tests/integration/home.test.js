import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { advanceSeconds, pressButton, returnToForeground } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions, buildSession } from '../utils/sessions';

describe('the streak header', () => {
  const plannedSessions = [buildSession('2027-01-22T08:00'), buildSession('2027-01-22T19:00')];

  test.each([
    ['there is no session', 'Let’s get started', {}],
    [
      'it is evening and today is not active',
      'Brush tonight to keep your 2-day streak.',
      { sessions: buildDailySessions('2027-01-21', 2) },
    ],
    [
      'the streak is 5',
      '2 days to a 7-day streak',
      { sessions: buildDailySessions('2027-01-22', 5) },
    ],
    [
      'every dot is filled and floss is not',
      'All brushed. Only floss is left!',
      { sessions: plannedSessions },
    ],
    [
      'every dot and floss are filled',
      'All brushed for today!',
      { sessions: plannedSessions, flossDates: ['2027-01-22'] },
    ],
    [
      'every dot is filled and flossGoal is none',
      'All brushed for today!',
      { sessions: plannedSessions, plan: { flossGoal: 'none' } },
    ],
  ])('when %s, shows "%s"', async (_, expectedText, scenario) => {
    await renderApp(scenario);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('after 3 missed days, shows activeDayCount and longestStreak instead of streak 0', async () => {
    await renderApp({
      sessions: [...buildDailySessions('2027-01-10', 5), ...buildDailySessions('2027-01-18', 3)],
    });

    expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
    expect(screen.getByText(/on 8 days, and your best streak is 5 days/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('0 day streak')).toBeNull();
  });

  test('on 20 January, shows streak 10 despite a session dated 1 March', async () => {
    setClock('2027-01-20T12:00');

    await renderApp({
      sessions: [...buildDailySessions('2027-01-20', 10), buildSession('2027-03-01T08:00')],
    });

    expect(screen.getByLabelText('10 day streak')).toBeOnTheScreen();
  });
});

describe('the gap card, on Friday after a 4-day streak that ended on Tuesday,', () => {
  const sessions = buildDailySessions('2027-01-19', 4);

  test('has a button for each missed day', async () => {
    await renderApp({ sessions });

    expect(screen.getByText('Your 4-day streak has a gap')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Wednesday' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Thursday' })).toBeOnTheScreen();
  });

  test('logs a missed day at the first of brushingTimes', async () => {
    await renderApp({ sessions, plan: { brushingTimes: ['afternoon', 'evening'] } });

    await pressButton('Add Wednesday');

    expect(screen.getByLabelText('Wednesday, Afternoon, done')).toBeOnTheScreen();
  });

  test('is replaced by a restored streak of 6 once both days are added', async () => {
    await renderApp({ sessions });
    await pressButton('Add Thursday');

    await pressButton('Add Wednesday');

    expect(screen.queryByText(/has a gap/)).toBeNull();
    expect(screen.getByLabelText('6 day streak')).toBeOnTheScreen();
    expect(screen.getByText('Streak restored: 6 days')).toBeOnTheScreen();
  });

  test('stays dismissed after a relaunch', async () => {
    const services = await renderApp({ sessions });
    await pressButton('I didn’t');

    await relaunchApp(services);

    expect(screen.queryByText(/has a gap/)).toBeNull();
  });

  test('is shown when dismissedGapDate belongs to an earlier gap', async () => {
    await renderApp({ sessions, installation: { dismissedGapDate: '2027-01-15' } });

    expect(screen.getByText(/has a gap/)).toBeOnTheScreen();
  });
});

describe('the 7-day grid', () => {
  function listLabels(pattern) {
    return screen.getAllByLabelText(pattern).map((cell) => cell.props.accessibilityLabel);
  }

  test('has a cell per element of brushingTimes, and one for floss', async () => {
    await renderApp({ sessions: [buildSession('2027-01-20T08:00', { flossed: true })] });

    expect(listLabels(/^Wednesday,/)).toEqual([
      'Wednesday, Morning, done',
      'Wednesday, Evening, missed',
      'Wednesday, Floss, done',
    ]);
  });

  test('has an Extra cell for a session outside brushingTimes', async () => {
    await renderApp({ sessions: [buildSession('2027-01-22T13:00')] });

    expect(listLabels(/, Extra,/)).toEqual(['Friday, Extra, done']);
  });

  test('marks no cell before the first session as missed', async () => {
    await renderApp({ sessions: [buildSession('2027-01-21T21:00')] });

    expect(listLabels(/, missed$/)).toEqual(['Thursday, Floss, missed', 'Friday, Morning, missed']);
  });
});

test('a filled dot shows a 24-hour time when uses24HourClock is true', async () => {
  await renderApp({
    sessions: [buildSession('2027-01-22T19:05')],
    fakeDevice: { uses24HourClock: true },
  });

  expect(screen.getByText('Done at 19:05')).toBeOnTheScreen();
});

describe('a change of date empties the dots and keeps the streak', () => {
  const sessions = [buildSession('2027-01-18T08:00')];

  test('while the app is in the foreground', async () => {
    setClock('2027-01-18T23:59:58');
    await renderApp({ sessions });

    await advanceSeconds(2);

    expect(screen.getByLabelText('Morning, Later, 7:30 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });

  test('on return to the foreground', async () => {
    setClock('2027-01-18T09:00');
    const services = await renderApp({ sessions });

    await returnToForeground(services, '2027-01-19T07:00');

    expect(screen.getByLabelText('Morning, Tap if done')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });
});
