import { screen } from '@testing-library/react-native';

import { buildMilestone } from '../utils/achievements';
import { openTab, pressButton, pressControl } from '../utils/interactions';
import { buildRecurringSessions } from '../utils/periods';
import { buildDailySessions } from '../utils/sessions';
import { renderAppWithHistory } from '../utils/stats';

async function openMilestones(scenario) {
  await renderAppWithHistory(scenario);
  await openTab('Achievements');
  await pressControl('radio', 'Milestones');
}

describe('the Milestones page, with an ended run of 7 days and a current run of 5', () => {
  const sessions = [...buildDailySessions('2026-12-07', 7), ...buildDailySessions('2027-01-22', 5)];

  test('lists all seven milestones, each with its first date and count or its remaining days', async () => {
    await openMilestones({ sessions });

    const labels = screen
      .getAllByLabelText(/^\d+ day streak, /)
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual([
      '3 day streak, Unlocked Dec 3, 2026, 2 times',
      '7 day streak, Unlocked Dec 7, 2026',
      '14 day streak, Locked, 9 more days in a row',
      '30 day streak, Locked, 25 more days in a row',
      '60 day streak, Locked, 55 more days in a row',
      '100 day streak, Locked, 95 more days in a row',
      '365 day streak, Locked, 360 more days in a row',
    ]);
  });

  test('the Next up banner shows the progress toward 7 days, which was reached before', async () => {
    await openMilestones({ sessions });

    expect(
      screen.getByRole('button', { name: /^Next up: 7 day streak.*2 more days/ }),
    ).toBeOnTheScreen();
  });

  test('the detail of the locked 14 day milestone shows its progress', async () => {
    await openMilestones({ sessions });

    await pressButton(/^14 day streak/);

    expect(screen.getByLabelText('9 more days in a row, 5/14')).toBeOnTheScreen();
  });

  test('the detail of the 3-day milestone shows its count and first date', async () => {
    await openMilestones({ sessions });

    await pressButton(/^3 day streak/);

    expect(screen.getByText('Reached 2 times, first on Dec 3, 2026')).toBeOnTheScreen();
  });
});

test('a stored milestone whose sessions are deleted can be shared from its detail', async () => {
  await openMilestones({ sessions: [], milestones: [buildMilestone(60, '2026-10-01')] });
  await pressButton('60 day streak, Unlocked Oct 1, 2026');

  await pressButton('Share');

  expect(screen.getByText('Glint - 60 day streak.png')).toBeOnTheScreen();
  expect(screen.getByText('I’ve brushed my teeth 60 days in a row with Glint!')).toBeOnTheScreen();
});

describe('Your months, with a session on every day from 1 July to 29 September', () => {
  const sessions = buildRecurringSessions('2026-07-01', '2026-09-29', ['08:00']);

  test('marks August as a Perfect Month, and shows the active days of September', async () => {
    await openMilestones({ sessions });

    expect(screen.getByLabelText('August 2026, Perfect Month')).toBeOnTheScreen();
    expect(screen.getByLabelText('September 2026, 29 days')).toBeOnTheScreen();
  });

  test('counts the perfect months of all pages', async () => {
    await openMilestones({ sessions });

    expect(screen.getByText('2 perfect')).toBeOnTheScreen();
  });

  test('shows July on the previous page', async () => {
    await openMilestones({ sessions });

    await pressButton('Earlier period, Your months');

    expect(screen.getByLabelText('July 2026, Perfect Month')).toBeOnTheScreen();
  });

  test('opens the summary of a pressed month', async () => {
    await openMilestones({ sessions });

    await pressButton('September 2026, 29 days');

    expect(screen.getByRole('heading', { name: 'Your September' })).toBeOnTheScreen();
  });
});

test.each([
  [364, '1 day to a 365-day streak'],
  [365, 'A full year and counting'],
  [3650, '10 years and counting'],
])('with a streak of %i days, Home reads "%s"', async (dayCount, expectedText) => {
  await renderAppWithHistory({ sessions: buildDailySessions('2027-01-22', dayCount) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
