import { fireEvent, screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { setClock } from '../utils/clock';
import { openTab, pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildIncompleteSession } from '../utils/sessions';

async function openStats(scenario) {
  await renderApp({ sessions: buildDailySessions('2027-01-22', 6), ...scenario });
  await openTab('Stats');
  for (const plot of screen.queryAllByTestId('chart-plot', { includeHiddenElements: true })) {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 320, height: 140 } } });
  }
}

test('Stats without sessions asks for the first one', async () => {
  await openStats({ sessions: [] });

  expect(screen.getByText('Start your first session')).toBeOnTheScreen();
});

test('the streaks show their dates', async () => {
  await openStats({
    sessions: [...buildDailySessions('2026-12-05', 4), ...buildDailySessions('2027-01-22', 2)],
  });

  expect(screen.getByText('Jan 21 – Jan 22')).toBeOnTheScreen();
  expect(screen.getByText('Dec 2 – Dec 5, 2026')).toBeOnTheScreen();
});

describe('activity', () => {
  test('pages back until the first session', async () => {
    await openStats();

    await pressButton('Earlier period');

    expect(screen.getByLabelText('Sun, Jan 17: 1 session')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier period' })).toBeDisabled();
  });

  test.each([
    ['Weekly', 'Jan 18 – Jan 24: 5 sessions'],
    ['Monthly', 'January 2027: 6 sessions'],
  ])('has %s bars', async (name, expectedLabel) => {
    await openStats();

    await pressControl('radio', name);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('opens at this week from the pinned card', async () => {
    await openStats();
    await pressButton('Earlier period');
    await openTab('Home');

    await pressButton(/^This week/);

    expect(screen.getByText('Jan 18 – Jan 24')).toBeOnTheScreen();
  });

  test('shows the detail of a tapped bar', async () => {
    await openStats();

    await pressButton('Tue, Jan 19: 1 session');

    expect(screen.getByLabelText('2 minutes')).toBeOnTheScreen();
  });
});

test.each([
  [1, '1 session', '14%'],
  [0, '2 sessions', '29%'],
])(
  'with firstWeekday %i, Sunday and Monday give this week %s on every screen',
  async (firstWeekday, countText, percentText) => {
    setClock('2027-01-11T12:00');

    await openStats({
      sessions: buildDailySessions('2027-01-11', 2),
      fakeDevice: { firstWeekday },
      ...createProState(new Date()),
    });

    expect(screen.getByLabelText(countText)).toBeOnTheScreen();
    expect(screen.getByLabelText(new RegExp(`^This week, ${percentText}`))).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByLabelText(`This week: ${countText}`)).toBeOnTheScreen();
  },
);

test('acceptance: Free-tier gating opens the Paywall from the time-of-day chart, and a purchase shows it', async () => {
  await openStats();
  expect(screen.queryByRole('img', { name: /^Sessions by hour/ })).toBeNull();

  await pressButton(/^Time of day, Unlock with Pro/);
  await pressButton(/^Subscribe/);

  expect(
    screen.getByRole('img', { name: 'Sessions by hour, all time. 8 AM: 6' }),
  ).toBeOnTheScreen();
});

describe('with Pro', () => {
  test('a tapped ring explains its formula', async () => {
    await openStats(createProState(new Date()));

    await pressButton(/^January, 27%/);

    expect(screen.getByText(/6 ÷ 22 = 27%/)).toBeOnTheScreen();
  });

  test('the average duration is compared with the target', async () => {
    await openStats({ ...createProState(new Date()), plan: { targetSec: 130 } });

    expect(screen.getByText('10 seconds short')).toBeOnTheScreen();
  });

  test('cards without a completed session say what to do', async () => {
    await openStats({
      ...createProState(new Date()),
      sessions: [buildIncompleteSession('2027-01-22T08:00')],
    });

    expect(screen.getByText('Complete a session to see your pattern.')).toBeOnTheScreen();
    expect(screen.getByText(/^No completed sessions in the last 8 weeks/)).toBeOnTheScreen();
  });
});
