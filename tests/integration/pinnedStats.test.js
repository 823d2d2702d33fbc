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

test('unpinning removes the card from Home', async () => {
  await renderApp({ sessions });
  await openTab('Stats');

  await pressControl('checkbox', 'Pin to Home: Longest streak');

  await openTab('Home');
  expect(screen.queryByText('Longest streak')).toBeNull();
});

test('a fifth pin is refused with the reason', async () => {
  await renderApp({
    sessions,
    pinnedStats: buildPins('activity', 'heatmap', 'flossing', 'longestStreak'),
  });
  await openTab('Stats');

  await pressControl('checkbox', 'Pin to Home: Current streak');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 4 cards/);
  expect(screen.getByRole('checkbox', { name: 'Pin to Home: Current streak' })).not.toBeChecked();
});

test('a pinned Pro card shows no figure without Pro', async () => {
  await renderApp({ sessions, pinnedStats: buildPins('flossing') });

  expect(screen.getByRole('button', { name: 'Flossing: Pro Locked' })).toBeOnTheScreen();
});

test('a tap on a pinned card scrolls Stats to that card', async () => {
  await renderApp({ sessions, pinnedStats: buildPins('heatmap') });

  await pressButton(/^Your year/);
  fireEvent(screen.getByTestId('anchor-heatmap'), 'layout', {
    nativeEvent: { layout: { y: 508 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
});
