import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createProState } from '../../dev/createProState';
import { openTab, pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';

const sessions = buildDailySessions('2027-01-22', 3, { flossed: true });

function buildPins(...statIds) {
  return statIds.map((statId, position) => ({ statId, position }));
}

test.each([
  ['Current streak', 'Current streak: 3 days'],
  ['Longest streak', 'Longest streak: 3 days'],
  ['Activity', 'This week: 3 sessions'],
  ['Your year', 'Your year: 3 active days'],
  ['Consistency', 'Consistency: 43% This week'],
  ['Time of day', 'Time of day: 100% Morning'],
  ['Flossing', 'Flossing: 3 days in a row'],
  ['Average duration', 'Average duration: 2:00 of 2:00 target'],
])('pinning %s shows "%s" on Home', async (title, expectedLabel) => {
  await renderApp({ sessions, pinnedStats: [], ...createProState(new Date()) });
  await openTab('Stats');

  await pressControl('checkbox', `Pin to Home: ${title}`);

  await openTab('Home');
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('unpinning a statistic removes its tile from Home', async () => {
  await renderApp({ sessions });
  await openTab('Stats');

  await pressControl('checkbox', 'Pin to Home: Longest streak');

  await openTab('Home');
  expect(screen.queryByText('Longest streak')).toBeNull();
});

test('a fifth pin is rejected with a toast that names the limit of 4', async () => {
  await renderApp({
    sessions,
    pinnedStats: buildPins('activity', 'heatmap', 'flossing', 'longestStreak'),
  });
  await openTab('Stats');

  await pressControl('checkbox', 'Pin to Home: Current streak');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 4 cards/);
  expect(screen.getByRole('checkbox', { name: 'Pin to Home: Current streak' })).not.toBeChecked();
});

test('without Pro, the tile of a pinned Pro statistic is locked', async () => {
  await renderApp({ sessions, pinnedStats: buildPins('flossing') });

  expect(screen.getByRole('button', { name: 'Flossing: Pro Locked' })).toBeOnTheScreen();
});

test.each([
  ['timeOfDay', 'Time of day: – Nothing lately'],
  ['averageDuration', 'Average duration: – Nothing lately'],
])(
  'without a session in the last 8 weeks, the %s tile reads "%s"',
  async (statId, expectedLabel) => {
    await renderApp({
      sessions: buildDailySessions('2026-11-29', 2),
      pinnedStats: buildPins(statId),
      ...createProState(new Date()),
    });

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  },
);

describe('pressing a tile', () => {
  function layOutAnchor(statId, y) {
    fireEvent(screen.getByTestId(`anchor-${statId}`), 'layout', { nativeEvent: { layout: { y } } });
  }

  test('scrolls Stats to the card of that statistic', async () => {
    await renderApp({ sessions, pinnedStats: buildPins('heatmap') });

    await pressButton(/^Your year/);
    layOutAnchor('heatmap', 508);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
  });

  test('returns the Activity card from an earlier page to the current week', async () => {
    await renderApp({ sessions: buildDailySessions('2027-01-22', 6) });
    await openTab('Stats');
    await pressButton('Earlier period, Activity');
    await openTab('Home');

    await pressButton(/^This week/);
    layOutAnchor('activity', 120);

    expect(screen.getByText('Jan 18 – Jan 24')).toBeOnTheScreen();
  });
});
