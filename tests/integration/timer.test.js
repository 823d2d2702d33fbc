import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryConfetti } from '../utils/confetti';
import { advanceSeconds, pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { completeSession, startBrushing, suspendApp } from '../utils/timer';

describe('guidance', () => {
  test('the countdown starts after a lead-in of 3 s', async () => {
    await renderApp();
    await pressButton('Start brushing');

    await advanceSeconds(4);

    expect(screen.getByText('1:59 left')).toBeOnTheScreen();
  });

  test.each([
    [5, 'Next: inner side'],
    [25, 'Next: upper left'],
    [115, 'Last area'],
  ])('at %i s, the caption is "%s"', async (elapsedSec, expectedCaption) => {
    const services = await renderApp();
    await startBrushing();

    await suspendApp(services, elapsedSec);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test.each([
    [{ braces: true }, 'Angle the brush above the wire, then below it.'],
    [{ brushType: 'electric' }, 'Guide it, don’t scrub'],
  ])('with the plan fields %j, the first tip is "%s"', async (plan, expectedTip) => {
    await renderApp({ plan });

    await startBrushing();

    expect(screen.getByText(expectedTip)).toBeOnTheScreen();
  });
});

describe('Skip area', () => {
  async function pressSkipTwice(intervalSec) {
    fireEvent.press(screen.getByRole('button', { name: 'Skip area' }));
    await advanceSeconds(intervalSec);
    await pressButton('Skip area');
  }

  test('moves to the start of the next area', async () => {
    await renderApp();
    await startBrushing(3);

    await pressButton('Skip area');

    expect(screen.getByText('Area 2 of 12')).toBeOnTheScreen();
    expect(screen.getByText('1:50 left')).toBeOnTheScreen();
  });

  test('skips one area when pressed twice, 120 ms apart', async () => {
    await renderApp();
    await startBrushing(1);

    await pressSkipTwice(0.12);

    expect(screen.getByText('Area 2 of 12')).toBeOnTheScreen();
  });

  test('does not end the session when pressed twice in area 11, 120 ms apart', async () => {
    const services = await renderApp();
    await startBrushing();
    await suspendApp(services, 105);

    await pressSkipTwice(0.12);

    expect(screen.getByText('Area 12 of 12')).toBeOnTheScreen();
  });

  test('skips two areas when pressed twice, 500 ms apart', async () => {
    await renderApp();
    await startBrushing(1);

    await pressSkipTwice(0.5);

    expect(screen.getByText('Area 3 of 12')).toBeOnTheScreen();
  });

  test('is disabled during the lead-in', async () => {
    await renderApp();

    await pressButton('Start brushing');

    expect(screen.getByRole('button', { name: 'Skip area' })).toBeDisabled();
  });
});

describe('Back', () => {
  test('moves from area 3 to the start of area 2', async () => {
    const services = await renderApp();
    await startBrushing();
    await suspendApp(services, 24);

    await pressButton('Back');

    expect(screen.getByText('Area 2 of 12')).toBeOnTheScreen();
    expect(screen.getByText('1:50 left')).toBeOnTheScreen();
  });

  test('is disabled in area 1', async () => {
    await renderApp();

    await startBrushing(1);

    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });
});

describe('ageBand', () => {
  test.each([
    [5, 'Let’s go!'],
    [115, 'Almost done!'],
  ])('child: at %i s, the mascot message is "%s"', async (elapsedSec, expectedMessage) => {
    const services = await renderApp({ plan: { ageBand: 'child' } });
    await startBrushing();

    await suspendApp(services, elapsedSec);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('teen: the Timer has no mascot message', async () => {
    await renderApp({ plan: { ageBand: 'teen' } });

    await startBrushing();

    expect(screen.queryByText('Let’s go!')).not.toBeOnTheScreen();
  });

  test('child: a completed session without a milestone ends with confetti', async () => {
    const services = await renderApp({ plan: { ageBand: 'child' } });

    await completeSession(services);

    expect(queryConfetti()).not.toBeNull();
  });
});

describe('suspension and interruption', () => {
  test('a suspension of 50 s at 15 s continues in area 7 with 55 s left', async () => {
    const services = await renderApp();
    await startBrushing(15);

    await suspendApp(services, 50);

    expect(screen.getByText('Area 7 of 12')).toBeOnTheScreen();
    expect(screen.getByText('0:55 left')).toBeOnTheScreen();
  });

  test('setting the clock back by 1 hour preserves the position', async () => {
    const services = await renderApp();
    await startBrushing(15);

    await suspendApp(services, -3600);
    await advanceSeconds(1);

    expect(screen.getByText('1:44 left')).toBeOnTheScreen();
  });

  test('an audio interruption pauses the timer and shows the reason', async () => {
    const services = await renderApp();
    await startBrushing(5);

    await act(async () => services.timerAudio.emitInterruption());
    await advanceSeconds(20);

    expect(screen.getByText('1:55 left')).toBeOnTheScreen();
    expect(screen.getByText('Paused for a call or alarm')).toBeOnTheScreen();
  });

  test('a running timer activates keep-awake and the audio session', async () => {
    const services = await renderApp();

    await startBrushing();

    expect(services.device.state.isScreenAwake).toBe(true);
    expect(services.timerAudio.state.isSessionActive).toBe(true);
  });

  test('closing the Timer deactivates keep-awake and the audio session', async () => {
    const services = await renderApp();
    await pressButton('Start brushing');

    await pressButton('Stop');

    expect(services.device.state.isScreenAwake).toBe(false);
    expect(services.timerAudio.state.isSessionActive).toBe(false);
  });
});
