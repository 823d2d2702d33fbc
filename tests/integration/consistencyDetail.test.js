import { screen } from '@testing-library/react-native';

import { pressButton } from '../utils/interactions';
import { buildRecurringSessions } from '../utils/periods';
import { buildDailySessions } from '../utils/sessions';
import { openStatDetail } from '../utils/stats';

test('shows the percentage and the active days of a pressed week', async () => {
  await openStatDetail('Consistency', { sessions: buildDailySessions('2027-01-13', 10) });

  await pressButton('Jan 11 – Jan 17: 43%');

  expect(screen.getByLabelText('43% Jan 11 – Jan 17')).toBeOnTheScreen();
  expect(screen.getByText('You brushed on 3 of the week’s 7 days.')).toBeOnTheScreen();
});

test('draws Saturday and Sunday as ahead, not as missed, on a Friday', async () => {
  await openStatDetail('Consistency', { sessions: buildDailySessions('2027-01-22', 5) });

  expect(screen.getAllByTestId('day-ahead', { includeHiddenElements: true })).toHaveLength(2);
  expect(screen.getByText('Every day so far')).toBeOnTheScreen();
});

test('shows how often each planned time was kept', async () => {
  await openStatDetail('Consistency', { sessions: buildDailySessions('2027-01-22', 5) });

  expect(screen.getByLabelText('Morning, 5 of 5 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Evening, 0 of 4 days')).toBeOnTheScreen();
});

test.each([
  [28, 'Sunday mornings slip most'],
  [21, 'No pattern yet'],
])(
  'with %i days of history and every Sunday missed, the insight is "%s"',
  async (dayCount, expectedText) => {
    const sessions = buildDailySessions('2027-01-22', dayCount).filter(
      ({ startedAt }) => new Date(startedAt).getDay() !== 0,
    );

    await openStatDetail('Consistency', { sessions, plan: { brushingTimes: ['morning'] } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  [[0], 'Sundays slip most'],
  [[6, 0], 'Saturdays and Sundays slip most'],
  [[2, 6, 0], 'No weekday stands out'],
])('with both times missed on weekdays %j, the insight is "%s"', async (weekdays, expectedText) => {
  const sessions = buildRecurringSessions('2026-11-30', '2027-01-21', ['08:00', '21:00']).filter(
    ({ startedAt }) => !weekdays.includes(new Date(startedAt).getDay()),
  );

  await openStatDetail('Consistency', { sessions });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a page before the first session', () => {
  async function openEarlierPage() {
    await openStatDetail('Consistency', {
      sessions: buildDailySessions('2027-01-22', 5),
      flossDates: ['2026-11-25'],
    });
    await pressButton('Earlier period, Consistency');
  }

  test('has no percentage', async () => {
    await openEarlierPage();

    expect(screen.getByText('No completed sessions in this period.')).toBeOnTheScreen();
  });

  test('describes no planned time as "Still to come"', async () => {
    await openEarlierPage();

    expect(screen.getByLabelText('Morning, –')).toBeOnTheScreen();
  });
});
