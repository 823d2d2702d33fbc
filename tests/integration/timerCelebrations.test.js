import { screen } from '@testing-library/react-native';

import { buildMilestone } from '../utils/achievements';
import { setClock } from '../utils/clock';
import { queryConfetti } from '../utils/confetti';
import { advanceSeconds, pressButton, toggleSwitch } from '../utils/interactions';
import { relaunchApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { renderAppWithHistory } from '../utils/stats';
import { completeSession } from '../utils/timer';

async function openSessionComplete(scenario) {
  const services = await renderAppWithHistory({ sessions: [], ...scenario });
  await completeSession(services);
  return services;
}

describe('after a timer session that unlocks earlyBird', () => {
  beforeEach(() => setClock('2027-01-22T06:00'));

  test('Session Complete shows the achievement with confetti', async () => {
    await openSessionComplete();

    expect(screen.getByRole('heading', { name: 'Early Bird' })).toBeOnTheScreen();
    expect(queryConfetti()).not.toBeNull();
  });

  test('no other screen covers the floss switch', async () => {
    await openSessionComplete();

    await advanceSeconds(2);

    expect(screen.getByRole('switch', { name: 'Flossed too?' })).toBeOnTheScreen();
  });

  test('Done returns to Home, and no second celebration opens', async () => {
    await openSessionComplete();

    await pressButton('Done');
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  });

  test('an achievement that the floss switch unlocks becomes the selected item', async () => {
    await openSessionComplete({ sessions: buildDailySessions('2027-01-15', 6, { flossed: true }) });

    await toggleSwitch('Flossed too?');

    expect(screen.getByRole('heading', { name: 'Floss Starter' })).toBeOnTheScreen();
  });
});

test('on day 7, Session Complete has one item for the streak and one for the active days', async () => {
  await openSessionComplete({ sessions: buildDailySessions('2027-01-21', 6) });

  const itemNames = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(itemNames).toEqual(['On a Roll', 'First Week']);
});

describe('a 3-day milestone that a timer session reaches', () => {
  const sessions = buildDailySessions('2027-01-21', 2);

  test('is shared from Session Complete', async () => {
    await openSessionComplete({ sessions });

    await pressButton('Share');

    expect(screen.getByText('I’ve brushed my teeth 3 days in a row with Glint!')).toBeOnTheScreen();
  });

  test('is celebrated after a relaunch before Done', async () => {
    const services = await openSessionComplete({ sessions });

    await relaunchApp(services);
    await advanceSeconds(1);

    expect(screen.getByRole('heading', { name: 'Three in a row!' })).toBeOnTheScreen();
  });
});

describe('after a timer session at 00:30', () => {
  const MOVE_SWITCH_NAME = 'Count it toward last night';
  const sessions = buildDailySessions('2027-01-20', 2);

  beforeEach(() => setClock('2027-01-22T00:30'));

  test('a move to the night before that reaches 3 days celebrates the milestone', async () => {
    await openSessionComplete({ sessions });

    await toggleSwitch(MOVE_SWITCH_NAME);

    expect(screen.getByRole('heading', { name: 'Three in a row!' })).toBeOnTheScreen();
  });

  test('reverting a move that reached a milestone selects the remaining nightOwl item', async () => {
    await openSessionComplete({ sessions });
    await toggleSwitch(MOVE_SWITCH_NAME);

    await toggleSwitch(MOVE_SWITCH_NAME);

    expect(screen.getByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
  });

  test('the move is offered although an unseen milestone of a deleted run is stored', async () => {
    await openSessionComplete({
      sessions,
      milestones: [buildMilestone(3, '2027-01-05', { seen: false })],
    });

    expect(screen.getByRole('switch', { name: MOVE_SWITCH_NAME })).toBeOnTheScreen();
  });
});
