import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildAchievement, buildMilestone } from '../utils/achievements';
import { queryConfetti } from '../utils/confetti';
import { addPastSession } from '../utils/history';
import { advanceSeconds, openTab, pressButton, pressControl } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { renderAppWithHistory } from '../utils/stats';
import { readStoredCollection } from '../utils/store';
import { startBrushing } from '../utils/timer';

const LAUNCH_DELAY_SEC = 0.6;

function queryContinueButton() {
  return screen.queryByRole('button', { name: 'Continue' });
}

afterEach(() => useReducedMotion.mockReturnValue(false));

describe('the celebration of three unseen achievements', () => {
  const achievements = ['earlyBird', 'nightOwl', 'floss7'].map((id) =>
    buildAchievement(id, { seen: false }),
  );

  async function openCelebration(scenario) {
    const services = await renderApp({ achievements, ...scenario });
    // Jest ends a native-driver animation after 16 ms, so a longer delay would unmount the confetti.
    await advanceSeconds(LAUNCH_DELAY_SEC);
    return services;
  }

  test('is one screen with three items, of which the first is selected', async () => {
    await openCelebration();

    expect(screen.getByText('3 achievements unlocked')).toBeOnTheScreen();
    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.getByRole('radio', { name: 'Early Bird' })).toBeChecked();
  });

  test('shows the title of a pressed item', async () => {
    await openCelebration();

    await pressControl('radio', 'Night Owl');

    expect(screen.getByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
  });

  test('shares the selected item', async () => {
    await openCelebration();
    await pressControl('radio', 'Floss Starter');

    await pressButton('Share');

    expect(screen.getByText('Glint - Floss Starter.png')).toBeOnTheScreen();
  });

  test('announces the selected item to VoiceOver', async () => {
    const services = await openCelebration();

    expect(services.device.state.announcements).toEqual(['Achievement unlocked: Early Bird']);
  });

  test('closes to Home after one press of Continue', async () => {
    await openCelebration();

    await pressButton('Continue');
    await advanceSeconds(1);

    expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  });

  test('opens again after a relaunch before Continue', async () => {
    const services = await openCelebration();

    await relaunchApp(services);
    await advanceSeconds(1);

    expect(screen.getByText('3 achievements unlocked')).toBeOnTheScreen();
  });

  test('does not open after Continue and a relaunch', async () => {
    const services = await openCelebration();
    await pressButton('Continue');

    await relaunchApp(services);
    await advanceSeconds(1);

    expect(queryContinueButton()).not.toBeOnTheScreen();
  });

  test('does not open while the timer runs', async () => {
    await renderApp({ achievements });

    await startBrushing(3);

    expect(screen.getByText('Area 1 of 12')).toBeOnTheScreen();
    expect(queryContinueButton()).not.toBeOnTheScreen();
  });

  test.each([
    ['strong', ['strong']],
    ['off', []],
  ])('with haptics %s, plays the pulses %j', async (haptics, expectedPulses) => {
    const services = await openCelebration({ preferences: { haptics } });

    expect(services.haptics.pulses).toEqual(expectedPulses);
  });

  test.each([
    [false, true],
    [true, false],
  ])('with Reduce Motion %s, mounts the confetti cannon: %s', async (isMotionReduced, expected) => {
    useReducedMotion.mockReturnValue(isMotionReduced);

    await openCelebration();

    expect(queryConfetti() !== null).toBe(expected);
  });
});

describe('a manual session', () => {
  test('that extends the current run to 3 days opens the celebration of that milestone', async () => {
    await renderApp({ sessions: buildDailySessions('2027-01-22', 2) });

    await addPastSession('2027-01-20T08:00');

    expect(screen.getByRole('heading', { name: 'Three in a row!' })).toBeOnTheScreen();
  });

  test('that joins two ended runs into 7 days opens the celebration of streak7', async () => {
    await renderAppWithHistory({
      sessions: [...buildDailySessions('2027-01-03', 3), ...buildDailySessions('2027-01-07', 3)],
    });

    await addPastSession('2027-01-04T08:00');

    expect(screen.getByRole('heading', { name: 'On a Roll' })).toBeOnTheScreen();
  });

  test('that replaces the deleted third day of a celebrated streak opens no celebration', async () => {
    await renderAppWithHistory({ sessions: buildDailySessions('2027-01-21', 2) });
    await addPastSession('2027-01-22T09:15');
    await pressButton('Continue');
    await pressButton(/^9:15 AM/);
    await pressButton('Delete session');
    await advanceSeconds(1);

    await addPastSession('2027-01-22T09:30');

    expect(queryContinueButton()).not.toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
  });

  test('for yesterday after a run of 45 days shows "Streak restored" instead of a celebration', async () => {
    await renderAppWithHistory({ sessions: buildDailySessions('2027-01-20', 45) });

    await addPastSession('2027-01-21T08:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/Streak restored: 46 days/);
    expect(queryContinueButton()).not.toBeOnTheScreen();
  });

  test('that extends an unbroken streak does not show "Streak restored"', async () => {
    await renderAppWithHistory({ sessions: buildDailySessions('2027-01-21', 4) });

    await addPastSession('2027-01-22T08:00');

    expect(screen.getByRole('alert')).not.toHaveTextContent(/Streak restored/);
  });

  describe('that joins runs of 20 and 9 days', () => {
    const sessions = [
      ...buildDailySessions('2027-01-12', 20),
      ...buildDailySessions('2027-01-22', 9),
    ];

    test('opens a celebration in which the 30-day milestone and streak30 are one item', async () => {
      await renderAppWithHistory({ sessions });

      await addPastSession('2027-01-13T08:00');

      const itemNames = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
      expect(itemNames).toEqual(['Unstoppable', 'Regular']);
    });

    test('stores one 30-day milestone, which Continue marks as seen', async () => {
      const services = await renderAppWithHistory({ sessions });
      await addPastSession('2027-01-13T08:00');

      await pressButton('Continue');

      const milestones = readStoredCollection(services, 'milestones');
      expect(milestones.filter(({ dayCount }) => dayCount === 30)).toEqual([
        buildMilestone(30, '2027-01-22'),
      ]);
    });
  });
});
