import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { setClock } from '../utils/clock';
import { openTab, pressButton, pressControl, returnToForeground } from '../utils/interactions';
import { buildRecurringSessions } from '../utils/periods';
import { buildDailySessions, buildIncompleteSession } from '../utils/sessions';
import { countDashedShapes, layOutLastChart, openStats } from '../utils/stats';

const sessions = buildDailySessions('2027-01-22', 6);

test('without sessions, Stats shows the empty state', async () => {
  await openStats({ sessions: [] });

  expect(screen.getByText('Start your first session')).toBeOnTheScreen();
});

test('the streak cards show the date ranges of the current and the longest run', async () => {
  await openStats({
    sessions: [...buildDailySessions('2026-12-05', 4), ...buildDailySessions('2027-01-22', 2)],
  });

  expect(screen.getByText('Jan 21 – Jan 22')).toBeOnTheScreen();
  expect(screen.getByText('Dec 2 – Dec 5, 2026')).toBeOnTheScreen();
});

describe('the Activity chart', () => {
  test('pages back as far as the week of the first session', async () => {
    await openStats({ sessions });

    await pressButton('Earlier period, Activity');

    expect(screen.getByLabelText('Sun, Jan 17: 1 session')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier period, Activity' })).toBeDisabled();
  });

  test.each([
    ['Weekly', 'Jan 18 – Jan 24: 5 sessions'],
    ['Monthly', 'January 2027: 6 sessions'],
  ])('with %s selected, has the bar "%s"', async (name, expectedLabel) => {
    await openStats({ sessions });

    await pressControl('radio', name);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('shows the minutes of a pressed bar', async () => {
    await openStats({ sessions });

    await pressButton('Tue, Jan 19: 1 session');

    expect(screen.getByLabelText('2 minutes')).toBeOnTheScreen();
  });

  test('has one dashed bar in a week with four finished days and a running one', async () => {
    await openStats({ sessions });

    expect(countDashedShapes(layOutLastChart())).toBe(1);
  });

  test('dashes the running week when its sessions already exceed the planned count', async () => {
    await openStats({
      sessions: buildRecurringSessions('2027-01-11', '2027-01-21', ['07:30', '21:30']),
      plan: { brushingTimes: ['morning'] },
    });

    await pressControl('radio', 'Weekly');

    expect(countDashedShapes(layOutLastChart())).toBe(1);
  });

  test('returns to the latest page when the day changes', async () => {
    const services = await openStats({ sessions });
    await pressButton('Earlier period, Activity');

    await returnToForeground(services, '2027-01-25T07:00');

    expect(screen.getByText('Jan 25 – Jan 31')).toBeOnTheScreen();
  });
});

describe('the Activity totals', () => {
  test.each([
    ['Daily', '5 sessions this week', 'vs. this time last week'],
    ['Weekly', '54 sessions in 8 weeks', 'vs. this time 8 weeks ago'],
    ['Monthly', '175 sessions in 6 months', 'vs. this time 6 months ago'],
  ])('with %s selected, read "%s" and "%s"', async (name, expectedTotal, expectedBaseline) => {
    await openStats({ sessions: buildDailySessions('2027-01-22', 400) });

    await pressControl('radio', name);

    expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen();
    expect(screen.getByText(expectedBaseline)).toBeOnTheScreen();
  });

  test('compare a finished week of 5 sessions with the 7 of the week before', async () => {
    await openStats({ sessions: buildRecurringSessions('2027-01-04', '2027-01-15', ['08:00']) });

    await pressButton('Earlier period, Activity');

    expect(screen.getByText('2 fewer')).toBeOnTheScreen();
    expect(screen.getByText('vs. the week before')).toBeOnTheScreen();
  });

  describe('for two sessions a day from 26 December to 3 January and firstWeekday 0', () => {
    beforeEach(async () => {
      setClock('2027-01-03T22:00');
      await openStats({
        sessions: buildRecurringSessions('2026-12-26', '2027-01-03', ['07:30', '21:30']),
        fakeDevice: { firstWeekday: 0 },
      });
    });

    test('have a weekly average of 14', async () => {
      await pressControl('radio', 'Weekly');

      expect(screen.getByText('Average 14 a week')).toBeOnTheScreen();
    });

    test('have a total since the first session, and no monthly average', async () => {
      await pressControl('radio', 'Monthly');

      expect(screen.getByLabelText('18 sessions since Dec 26, 2026')).toBeOnTheScreen();
      expect(screen.queryByText(/^Average .* a month$/)).toBeNull();
    });
  });
});

test.each([
  [1, '1 session', '14%'],
  [0, '2 sessions', '29%'],
])(
  'with firstWeekday %i and sessions on Sunday and Monday, Stats and Home count %s this week',
  async (firstWeekday, countText, percentText) => {
    setClock('2027-01-11T12:00');

    await openStats({
      sessions: buildDailySessions('2027-01-11', 2),
      fakeDevice: { firstWeekday },
      ...createProState(new Date()),
    });

    expect(screen.getByLabelText(`${countText} this week`)).toBeOnTheScreen();
    expect(screen.getByLabelText(new RegExp(`^This week, ${percentText}`))).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByLabelText(`This week: ${countText}`)).toBeOnTheScreen();
  },
);

describe('the year card', () => {
  function listMonthLabels() {
    return screen
      .getAllByLabelText(/^\w+ \d{4}, \d+ days?$/)
      .map(({ props }) => props.accessibilityLabel);
  }

  test('shows the twelve months that end with the current month', async () => {
    await openStats({ sessions });

    const labels = listMonthLabels();
    expect(labels).toHaveLength(12);
    expect([labels[0], labels[11]]).toEqual(['February 2026, 0 days', 'January 2027, 6 days']);
  });

  test('pages back by twelve months, as far as the first session', async () => {
    await openStats({ sessions: buildDailySessions('2025-02-10', 4) });

    await pressButton('Earlier period, Your year');

    expect(listMonthLabels()[0]).toBe('February 2025, 4 days');
    expect(screen.getByRole('button', { name: 'Earlier period, Your year' })).toBeDisabled();
  });

  test('disables a month that precedes the first record', async () => {
    await openStats({ sessions });

    expect(screen.getByRole('button', { name: 'December 2026, 0 days' })).toBeDisabled();
  });
});

test('acceptance: Free-tier gating opens the Paywall from the time-of-day chart, and a purchase shows it', async () => {
  const chartName = 'between 8 and 9 AM: 6 sessions';
  await openStats({ sessions });
  expect(screen.queryByRole('img', { name: chartName })).toBeNull();

  await pressButton(/^Time of day, Unlock with Pro/);
  await pressButton(/^Subscribe/);

  expect(screen.getByRole('img', { name: chartName })).toBeOnTheScreen();
});

describe('with Pro', () => {
  test('the Consistency card divides by 7 for the week, and by the elapsed days for the month', async () => {
    await openStats({ sessions, ...createProState(new Date()) });

    expect(screen.getByLabelText('This week, 71%, 5 of 7 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('January, 27%, 6 of 22 days')).toBeOnTheScreen();
  });

  test('without a completed session, Time of day and Average duration show the empty text', async () => {
    await openStats({
      sessions: [buildIncompleteSession('2027-01-22T08:00')],
      ...createProState(new Date()),
    });

    expect(screen.getAllByText('No completed sessions in this period.')).toHaveLength(2);
  });
});
