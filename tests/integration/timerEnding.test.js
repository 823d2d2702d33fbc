import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { advanceSeconds, doubleTapButton, pressButton } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { skipAreas, startBrushing, suspendApp } from '../utils/timer';

test('acceptance: Incomplete session is stored as such and leaves the streak unchanged', async () => {
  const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 2) });
  await startBrushing(60);

  await pressButton('Stop');
  await pressButton('Save as incomplete');

  expect(readStoredCollection(services, 'sessions').at(-1)).toMatchObject({
    completed: false,
    durationSec: 60,
    areasDone: 6,
  });
  expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();
});

test('a suspension of 10 minutes saves one completed session with durationSec 120', async () => {
  const services = await renderApp();
  await startBrushing(15);

  await suspendApp(services, 600);

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    {
      startedAt: expect.stringMatching(/^2027-01-22T19:00:00/),
      utcOffsetMin: 60,
      durationSec: 120,
      completed: true,
      areasDone: 12,
      unfinishedAreaIds: [],
      source: 'app',
    },
  ]);
});

test('startedAt is the time of the press on Start when the lead-in ends after midnight', async () => {
  setClock('2027-01-22T23:59:58');
  const services = await renderApp();
  await pressButton('Start brushing');

  await suspendApp(services, 123);

  const [{ startedAt }] = readStoredCollection(services, 'sessions');
  expect(startedAt).toMatch(/^2027-01-22T22:59:58/);
});

test('unfinishedAreaIds holds the skipped first area of startQuadrantId', async () => {
  const services = await renderApp({ plan: { startQuadrantId: 'lowerLeft' } });
  await startBrushing(4);
  await pressButton('Skip area');

  await suspendApp(services, 110);

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { durationSec: 114, areasDone: 11, unfinishedAreaIds: ['lowerLeft.outer'] },
  ]);
});

test('Skip area at 4 s and Back 2 s later end with durationSec 120 and areasDone 12', async () => {
  const services = await renderApp();
  await startBrushing(4);
  await pressButton('Skip area');
  await advanceSeconds(2);

  await pressButton('Back');
  await suspendApp(services, 120);

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { durationSec: 120, areasDone: 12 },
  ]);
});

test('two spans of 30 s around a 90 s pause save durationSec 60', async () => {
  const services = await renderApp();
  await startBrushing();
  await suspendApp(services, 30);
  await pressButton('Pause');
  await advanceSeconds(90);
  await pressButton('Resume');
  await suspendApp(services, 30);

  await pressButton('Stop');
  await pressButton('Save as incomplete');

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { durationSec: 60, completed: false },
  ]);
});

test('Stop at 95 s shows the alert and saves nothing', async () => {
  const services = await renderApp();
  await startBrushing();
  await suspendApp(services, 95);

  await pressButton('Stop');

  expect(screen.getByText('Stop brushing?')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'sessions')).toBeNull();
});

test('Stop at 96 s saves a completed session without an alert', async () => {
  const services = await renderApp();
  await startBrushing();
  await suspendApp(services, 96);

  await pressButton('Stop');

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { durationSec: 96, completed: true },
  ]);
});

test('a double tap on Stop saves one session', async () => {
  const services = await renderApp();
  await startBrushing();
  await suspendApp(services, 96);

  await doubleTapButton('Stop');

  expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
});

test('Discard returns to Home and stores nothing', async () => {
  const services = await renderApp();
  await startBrushing(5);
  await pressButton('Stop');

  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  expect(readStoredCollection(services, 'sessions')).toBeNull();
});

test('Stop before the first second returns to Home and stores nothing', async () => {
  const services = await renderApp();
  await startBrushing();

  await pressButton('Stop');

  expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  expect(readStoredCollection(services, 'sessions')).toBeNull();
});

test('skipping all 12 areas with durationSec 0 returns to Home and stores nothing', async () => {
  const services = await renderApp();
  await startBrushing();
  await pressButton('Pause');

  await skipAreas(12);

  expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  expect(readStoredCollection(services, 'sessions')).toBeNull();
});

test('Keep brushing resumes at the position of Stop', async () => {
  await renderApp();
  await startBrushing(5);
  await pressButton('Stop');
  await advanceSeconds(20);

  await pressButton('Keep brushing');
  await advanceSeconds(1);

  expect(screen.getByText('1:54 left')).toBeOnTheScreen();
});

test('terminating the app discards a running session', async () => {
  const services = await renderApp();
  await startBrushing();
  await suspendApp(services, 100);

  await relaunchApp(services);

  expect(readStoredCollection(services, 'sessions')).toBeNull();
});

describe('the alert omits the Keep brushing button', () => {
  test('when the last area is skipped below 80% of targetSec', async () => {
    await renderApp();
    await startBrushing(5);

    await skipAreas(12);

    expect(screen.getByText('Save this session?')).toBeOnTheScreen();
    expect(screen.queryByText('Keep brushing')).toBeNull();
  });

  test('when the app returns to the foreground after a pause of 31 minutes', async () => {
    const services = await renderApp();
    await startBrushing(5);
    await pressButton('Pause');

    await suspendApp(services, 31 * 60);

    expect(screen.getByText('Save this session?')).toBeOnTheScreen();
    expect(screen.queryByText('Keep brushing')).toBeNull();
  });

  test('when Keep brushing is pressed 31 minutes after Stop', async () => {
    const services = await renderApp();
    await startBrushing(5);
    await pressButton('Stop');
    await suspendApp(services, 31 * 60);

    await pressButton('Keep brushing');

    expect(screen.getByText('Save this session?')).toBeOnTheScreen();
    expect(screen.queryByText('Keep brushing')).toBeNull();
  });
});
