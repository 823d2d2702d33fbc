import { screen } from '@testing-library/react-native';

import { advanceSeconds, doubleTapButton, pressButton } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { startBrushing, suspendApp } from '../utils/timer';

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

test('a lock of 10 minutes ends in one completed session of 120 s', async () => {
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
      source: 'app',
    },
  ]);
});

test('30 s, a pause of 90 s and 30 s more are an incomplete session of 60 s', async () => {
  const services = await renderApp();
  await startBrushing(30);
  await pressButton('Pause');
  await advanceSeconds(90);
  await pressButton('Resume');
  await advanceSeconds(30);

  await pressButton('Stop');
  await pressButton('Save as incomplete');

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { durationSec: 60, completed: false },
  ]);
});

test('Stop at 95 s asks before saving', async () => {
  const services = await renderApp();
  await startBrushing(95);

  await pressButton('Stop');

  expect(screen.getByText('Stop brushing?')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'sessions')).toBeNull();
});

test('Stop at 96 s saves a completed session without asking', async () => {
  const services = await renderApp();
  await startBrushing(96);

  await pressButton('Stop');

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { durationSec: 96, completed: true },
  ]);
});

test('a double tap on Stop saves one session', async () => {
  const services = await renderApp();
  await startBrushing(96);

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

test('Stop before the first second closes the Timer without asking', async () => {
  await renderApp();
  await startBrushing();

  await pressButton('Stop');

  expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
});

test('Keep brushing continues from the moment of Stop', async () => {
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
  await startBrushing(100);

  await relaunchApp(services);

  expect(readStoredCollection(services, 'sessions')).toBeNull();
});

describe('the question has no Keep brushing', () => {
  test('after skipping to the end', async () => {
    await renderApp();
    await startBrushing(5);

    for (let skipCount = 0; skipCount < 12; skipCount += 1) await pressButton('Skip area');

    expect(screen.getByText('Save this session?')).toBeOnTheScreen();
    expect(screen.queryByText('Keep brushing')).toBeNull();
  });

  test('on return to a timer paused for over 30 minutes', async () => {
    const services = await renderApp();
    await startBrushing(5);
    await pressButton('Pause');

    await suspendApp(services, 31 * 60);

    expect(screen.getByText('Save this session?')).toBeOnTheScreen();
    expect(screen.queryByText('Keep brushing')).toBeNull();
  });

  test('when the first question stayed open for over 30 minutes', async () => {
    const services = await renderApp();
    await startBrushing(5);
    await pressButton('Stop');
    await suspendApp(services, 31 * 60);

    await pressButton('Keep brushing');

    expect(screen.getByText('Save this session?')).toBeOnTheScreen();
    expect(screen.queryByText('Keep brushing')).toBeNull();
  });
});
