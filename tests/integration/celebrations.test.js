import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildAchievement } from '../utils/achievements';
import { setClock } from '../utils/clock';
import { addPastSession } from '../utils/history';
import { advanceSeconds, pressButton, toggleSwitch } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { completeSession, startBrushing } from '../utils/timer';

const achievements = ['earlyBird', 'nightOwl', 'floss7'].map((id) =>
  buildAchievement(id, { seen: false }),
);

async function openQueue(scenario) {
  const services = await renderApp({ achievements, ...scenario });
  await advanceSeconds(1);
  return services;
}

afterEach(() => useReducedMotion.mockReturnValue(false));

describe('a queue of unlocks', () => {
  test('advances by one on a double tap', async () => {
    await openQueue();

    await pressButton('Continue');
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
  });

  test('continues with the unseen unlocks after a restart', async () => {
    const services = await openQueue();
    await pressButton('Continue');

    await relaunchApp(services);
    await advanceSeconds(1);

    expect(screen.getByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('does not return after Skip all', async () => {
    await openQueue();

    await pressButton('Skip all');
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  });

  test('marks the tab until it has been seen', async () => {
    await renderApp({ achievements });

    expect(screen.getByRole('button', { name: 'Achievements, new badge' })).toBeOnTheScreen();
  });

  test('never opens over a running timer', async () => {
    await renderApp({ achievements });

    await startBrushing(3);

    expect(screen.getByText('Area 1 of 12')).toBeOnTheScreen();
  });
});

test.each([
  ['strong', ['strong']],
  ['off', []],
])('with haptics %s, a celebration plays the pulses %j', async (haptics, expectedPulses) => {
  const services = await openQueue({ preferences: { haptics } });

  expect(services.haptics.pulses).toEqual(expectedPulses);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with Reduce Motion %s, a celebration has %i confetti bursts',
  async (isMotionReduced, expectedCount) => {
    useReducedMotion.mockReturnValue(isMotionReduced);

    await openQueue();

    expect(screen.queryAllByTestId('confetti')).toHaveLength(expectedCount);
  },
);

describe('on Session Complete', () => {
  test('an unlock leaves the floss switch visible', async () => {
    setClock('2027-01-22T06:00');
    const services = await renderApp();

    await completeSession(services);
    await advanceSeconds(3);

    expect(screen.getByLabelText('Achievement unlocked: Early Bird')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Flossed too?' })).toBeOnTheScreen();
  });

  test('Done leads to the celebration of an unlock', async () => {
    setClock('2027-01-22T06:00');
    const services = await renderApp();
    await completeSession(services);

    await pressButton('Done');
    await advanceSeconds(1);

    expect(screen.getByRole('heading', { name: 'Early Bird' })).toBeOnTheScreen();
  });

  test('an unlock that the floss switch causes appears at once', async () => {
    const services = await renderApp({
      sessions: buildDailySessions('2027-01-15', 6, { flossed: true }),
    });
    await completeSession(services);

    await toggleSwitch('Flossed too?');

    expect(screen.getByLabelText('Achievement unlocked: Floss Starter')).toBeOnTheScreen();
  });

  test('a streak milestone can be shared', async () => {
    const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 2) });
    await completeSession(services);

    await pressButton('Streak milestone: 3 day streak');
    await pressButton('Share');

    expect(screen.getByText('I’ve brushed my teeth 3 days in a row with Glint!')).toBeOnTheScreen();
  });
});

describe('a manual entry', () => {
  test('that reaches a streak milestone is celebrated', async () => {
    await renderApp({ sessions: buildDailySessions('2027-01-22', 2) });

    await addPastSession('2027-01-20T08:00');

    expect(screen.getByRole('heading', { name: 'Three in a row!' })).toBeOnTheScreen();
  });

  test('that joins two past runs unlocks their streak badge', async () => {
    await renderApp({
      sessions: [...buildDailySessions('2027-01-03', 3), ...buildDailySessions('2027-01-07', 3)],
    });

    await addPastSession('2027-01-04T08:00');

    expect(screen.getByRole('heading', { name: 'On a Roll' })).toBeOnTheScreen();
  });
});
