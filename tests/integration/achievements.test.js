import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { BADGES } from '../../src/domain/badges';
import { buildAchievement } from '../utils/achievements';
import { addPastSession } from '../utils/history';
import { advanceSeconds, openTab, pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';

async function openNightOwl() {
  const services = await renderApp({ achievements: [buildAchievement('nightOwl')] });
  await openTab('Achievements');
  await pressButton('Night Owl, Unlocked Jan 12, 2027');
  return services;
}

test('acceptance: Floss streak shows 7 and unlocks its badge after seven manual floss days', async () => {
  await renderApp(createProState(new Date()));

  // 21 January is last, so that no earlier save reaches a milestone in the current run.
  for (const day of [16, 17, 18, 19, 20, 22, 21])
    await addPastSession(`2027-01-${day}T08:00`, { flossed: true });

  await pressButton('Continue');
  await openTab('Stats');
  expect(screen.getByLabelText('7 days in a row')).toBeOnTheScreen();
  await openTab('Achievements');
  expect(screen.getByLabelText('Floss Starter, Unlocked Jan 22, 2027')).toBeOnTheScreen();
});

test('acceptance: Early Bird unlocks from a manual session at 06:30, and Share opens the share sheet', async () => {
  await renderApp();

  await addPastSession('2027-01-22T06:30');
  await pressButton('Share');

  expect(screen.getByText('Glint - Early Bird.png')).toBeOnTheScreen();
  expect(
    screen.getByText('I earned the Early Bird badge in Glint! Brushed before 7 AM.'),
  ).toBeOnTheScreen();
});

test('with one stored achievement, the first page counts 1 of 15 badges', async () => {
  await renderApp({ achievements: [buildAchievement('nightOwl')] });

  await openTab('Achievements');

  expect(screen.getByText('1 of 15')).toBeOnTheScreen();
});

test('with a streak of 5, Next up opens the locked detail of streak7, which has no Share button', async () => {
  await renderApp({ sessions: buildDailySessions('2027-01-22', 5) });
  await openTab('Achievements');

  await pressButton(/^Next up: On a Roll/);

  expect(screen.getByText('2 more days in a row')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('with all 15 achievements stored, a notice replaces the Next up banner', async () => {
  await renderApp({ achievements: BADGES.map(({ id }) => buildAchievement(id)) });

  await openTab('Achievements');

  expect(screen.getByText(/^You have earned every badge/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Next up/)).toBeNull();
});

describe('sharing an achievement', () => {
  test('shows no error and leaves Share enabled when the share sheet is cancelled', async () => {
    await openNightOwl();
    await pressButton('Share');

    await pressButton('Close share sheet');

    expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('shows an error when shareImage rejects', async () => {
    const services = await openNightOwl();
    services.imageSharing.state.shouldFail = true;

    await pressButton('Share');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('opens the share sheet on a second press after shareImage rejected', async () => {
    const services = await openNightOwl();
    services.imageSharing.state.shouldFail = true;
    await pressButton('Share');
    await advanceSeconds(1);
    services.imageSharing.state.shouldFail = false;

    await pressButton('Share');

    expect(screen.getByText('Glint - Night Owl.png')).toBeOnTheScreen();
  });
});
