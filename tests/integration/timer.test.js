import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { QuadrantTeeth } from '../../src/components/artwork/mouth/QuadrantTeeth';
import { advanceSeconds, pressButton, pressControl } from '../utils/interactions';
import { createTestServices, launchApp, renderApp } from '../utils/renderApp';
import { startBrushing, suspendApp } from '../utils/timer';

function listCueNames(services) {
  return services.timerAudio.state.cues.map((cue) => cue.cueName);
}

test('acceptance: Even pacing changes the area every 10 s, 12 times, with a sound and a pulse', async () => {
  const services = await renderApp();
  await startBrushing();

  for (let position = 1; position <= 12; position += 1) {
    await advanceSeconds(9);
    expect(screen.getByText(`Area ${position} of 12`)).toBeOnTheScreen();
    await advanceSeconds(1);
    expect(listCueNames(services)).toHaveLength(position);
    expect(services.haptics.pulses).toHaveLength(position);
  }
});

describe('guidance', () => {
  test('brushing begins after a lead-in of 3 s', async () => {
    await renderApp();
    await pressButton('Start brushing');

    await advanceSeconds(4);

    expect(screen.getByText('1:59 left')).toBeOnTheScreen();
  });

  test('the active area is named', async () => {
    await renderApp();

    await startBrushing(40);

    expect(screen.getByRole('heading', { name: 'Upper left, inner side' })).toBeOnTheScreen();
  });

  test('the tip follows the plan', async () => {
    await renderApp({ plan: { braces: true } });

    await startBrushing();

    expect(screen.getByText('Angle the brush above the wire, then below it.')).toBeOnTheScreen();
  });

  test('Skip area moves to the start of the next area', async () => {
    await renderApp();
    await startBrushing(3);

    await pressButton('Skip area');

    expect(screen.getByText('Area 2 of 12')).toBeOnTheScreen();
    expect(screen.getByText('1:50 left')).toBeOnTheScreen();
  });
});

describe('cues', () => {
  test('the end has a sound of its own', async () => {
    const services = await renderApp({ plan: { targetSec: 60 } });

    await startBrushing(60);

    expect(listCueNames(services)).toEqual([...Array(11).fill('area'), 'finish']);
  });

  test('no pulse plays with haptics off', async () => {
    const services = await renderApp({ preferences: { haptics: 'off' } });

    await startBrushing(10);

    expect(services.haptics.pulses).toEqual([]);
  });

  test('VoiceOver announces each area', async () => {
    const services = await renderApp();

    await startBrushing(10);

    expect(services.device.state.announcements).toEqual([
      'Upper right, outer side',
      'Upper right, inner side',
    ]);
  });

  test('nothing is spoken by default', async () => {
    const services = await renderApp();

    await startBrushing(10);

    expect(services.speech.utterances).toEqual([]);
  });

  test('spoken guidance names the current area and each later one', async () => {
    const services = await renderApp();
    await startBrushing();

    await pressControl('switch', 'Spoken guidance');
    await advanceSeconds(10);

    expect(services.speech.utterances).toEqual([
      { text: 'Upper right, outer side', language: 'en' },
      { text: 'Upper right, inner side', language: 'en' },
    ]);
  });
});

describe('locks and calls', () => {
  test('a lock of 50 s at 15 s continues in area 7 with 55 s left', async () => {
    const services = await renderApp();
    await startBrushing(15);

    await suspendApp(services, 50);

    expect(screen.getByText('Area 7 of 12')).toBeOnTheScreen();
    expect(screen.getByText('0:55 left')).toBeOnTheScreen();
  });

  test('five area changes missed during a lock play one cue', async () => {
    const services = await renderApp();
    await startBrushing(5);

    await suspendApp(services, 50);

    expect(listCueNames(services)).toEqual(['area']);
  });

  test('setting the clock back does not rewind the timer', async () => {
    const services = await renderApp();
    await startBrushing(15);

    await suspendApp(services, -3600);
    await advanceSeconds(1);

    expect(screen.getByText('1:44 left')).toBeOnTheScreen();
  });

  test('a call pauses the timer and says so', async () => {
    const services = await renderApp();
    await startBrushing(5);

    await act(async () => services.timerAudio.emitInterruption());
    await advanceSeconds(20);

    expect(screen.getByText('1:55 left')).toBeOnTheScreen();
    expect(screen.getByText(/Paused for a call or alarm/)).toBeOnTheScreen();
  });

  test('a running timer holds the screen and the audio session', async () => {
    const services = await renderApp();

    await startBrushing();

    expect(services.device.state.isScreenAwake).toBe(true);
    expect(services.timerAudio.state.isSessionActive).toBe(true);
  });

  test('a closed timer releases the screen and the audio session', async () => {
    const services = await renderApp();
    await pressButton('Start brushing');

    await pressButton('Stop');

    expect(services.device.state.isScreenAwake).toBe(false);
    expect(services.timerAudio.state.isSessionActive).toBe(false);
  });
});

describe('rendering', () => {
  test('commits once a second within an area', async () => {
    const handleCommit = jest.fn();
    await launchApp(createTestServices(), {
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={handleCommit}>
          {children}
        </Profiler>
      ),
    });
    await startBrushing(2);
    handleCommit.mockClear();

    await advanceSeconds(5);

    expect(handleCommit).toHaveBeenCalledTimes(5);
  });

  test('does not redraw the teeth within an area', async () => {
    await renderApp();
    await startBrushing(2);
    const [{ props: initialProps }] = screen.UNSAFE_getAllByType(QuadrantTeeth);

    await advanceSeconds(5);

    expect(screen.UNSAFE_getAllByType(QuadrantTeeth)[0].props).toBe(initialProps);
  });
});
