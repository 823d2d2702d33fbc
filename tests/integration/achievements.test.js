import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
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

  // The 21st joins the run to today, so adding it last leaves all celebrations until the end.
  for (const day of [16, 17, 18, 19, 20, 22, 21])
    await addPastSession(`2027-01-${day}T08:00`, { flossed: true });

  await pressButton('Skip all');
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

test('the screen counts the unlocked badges', async () => {
  await renderApp({ achievements: [buildAchievement('nightOwl')] });

  await openTab('Achievements');

  expect(screen.getByText('1 of 15')).toBeOnTheScreen();
});

test('the nearest badge opens a detail that says what is left and has no Share', async () => {
  await renderApp({ sessions: buildDailySessions('2027-01-22', 5) });
  await openTab('Achievements');

  await pressButton(/^Next up: On a Roll/);

  expect(screen.getByText('2 more days in a row')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

describe('sharing', () => {
  test('shows no message after a cancellation', async () => {
    await openNightOwl();
    await pressButton('Share');

    await pressButton('Close share sheet');

    expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('says when it fails', async () => {
    const services = await openNightOwl();
    services.imageSharing.state.shouldFail = true;

    await pressButton('Share');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const services = await openNightOwl();
    services.imageSharing.state.shouldFail = true;
    await pressButton('Share');
    await advanceSeconds(1);
    services.imageSharing.state.shouldFail = false;

    await pressButton('Try again');

    expect(screen.getByText('Glint - Night Owl.png')).toBeOnTheScreen();
  });
});
