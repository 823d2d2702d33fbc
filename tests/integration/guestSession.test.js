import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { createScenario } from '../../dev/scenarios';
import { buildReminders, listPendingTriggers } from '../utils/care';
import { setClock } from '../utils/clock';
import { queryConfetti } from '../utils/confetti';
import { advanceSeconds, pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';
import { completeSession, skipAreas, suspendApp } from '../utils/timer';

async function startGuestSession(ageBandName) {
  await pressButton('Guest');
  await pressButton(ageBandName);
  await pressButton('Tap to start now');
}

async function completeGuestSession(services, ageBandName) {
  await startGuestSession(ageBandName);
  await suspendApp(services, 120);
}

test('Guest offers Child and Adult, and states that nothing is saved', async () => {
  await renderApp();

  await pressButton('Guest');

  expect(screen.getByRole('button', { name: 'Child' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Adult' })).toBeOnTheScreen();
  expect(screen.getByText('Nothing is saved')).toBeOnTheScreen();
});

describe('the guest Timer', () => {
  test('runs the default 120 s plan instead of the stored plan', async () => {
    await renderApp({ plan: { targetSec: 180, braces: true, startQuadrantId: 'lowerLeft' } });

    await startGuestSession('Adult');

    expect(screen.getByText('2:00 left')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Upper right, outer side' })).toBeOnTheScreen();
    expect(screen.getByText('Small circles at 45°')).toBeOnTheScreen();
  });

  test('has the label Guest in its header', async () => {
    await renderApp();

    await startGuestSession('Adult');

    expect(screen.getByText('Guest · Area 1 of 12')).toBeOnTheScreen();
  });

  test('shows the mascot message for Child', async () => {
    await renderApp();

    await startGuestSession('Child');

    expect(screen.getByText('Let’s go!')).toBeOnTheScreen();
  });

  test('offers Keep brushing but no save on Stop at 5 s', async () => {
    await renderApp();
    await startGuestSession('Adult');
    await advanceSeconds(5);

    await pressButton('Stop');

    expect(screen.queryByText('Save as incomplete')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep brushing' })).toBeOnTheScreen();
  });
});

describe('the guest result', () => {
  test('has confetti for Child', async () => {
    const services = await renderApp();

    await completeGuestSession(services, 'Child');

    expect(screen.getByText('This guest session wasn’t saved.')).toBeOnTheScreen();
    expect(queryConfetti()).not.toBeNull();
  });

  test('has no confetti for Adult when the stored ageBand is child', async () => {
    const services = await renderApp({ plan: { ageBand: 'child' } });

    await completeGuestSession(services, 'Adult');

    expect(screen.getByText('This guest session wasn’t saved.')).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
  });

  test('opens when the last area ends below 80% of targetSec', async () => {
    const services = await renderApp();
    await startGuestSession('Child');
    await skipAreas(3);

    await suspendApp(services, 90);

    expect(screen.getByLabelText('9 of 12 areas')).toBeOnTheScreen();
  });
});

describe('isolation from the stored data', () => {
  test('a guest session on a 2-day streak changes no storage item', async () => {
    const services = await renderApp(createScenario('two-day-streak', new Date()));
    const initialItems = new Map(services.storage.items);

    await startGuestSession('Child');
    // No foreground event is emitted, because it would store a new entitlement.lastCheckedAt.
    setClock('2027-01-22T20:03');
    await advanceSeconds(2);
    await pressButton('Done');

    expect(services.storage.items).toEqual(initialItems);
  });

  test('a guest session at 20:00 leaves the daily 21:30 reminder pending', async () => {
    const services = await renderApp({
      reminders: buildReminders(['evening']),
      fakeNotifier: { permission: 'granted' },
    });

    await completeGuestSession(services, 'Child');

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('a guest session writes no Health sample', async () => {
    const services = await renderApp({
      ...createProState(new Date()),
      preferences: { healthSyncEnabled: true },
    });

    await completeGuestSession(services, 'Adult');

    expect(services.healthStore.state.writeCount).toBe(0);
  });

  test('enabling Spoken guidance as a guest speaks without storing the preference', async () => {
    const services = await renderApp();
    await startGuestSession('Adult');

    await pressControl('switch', 'Spoken guidance');

    expect(services.speech.state.isSpeaking).toBe(true);
    expect(readStoredCollection(services, 'preferences').spokenGuidance).toBe(false);
  });

  test('Start brushing after a guest session saves its session', async () => {
    const services = await renderApp();
    await completeGuestSession(services, 'Child');
    await pressButton('Done');

    await completeSession(services);

    expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
  });
});
