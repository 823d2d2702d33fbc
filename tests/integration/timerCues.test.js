import { screen } from '@testing-library/react-native';

import { advanceSeconds, pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';
import { completeSession, skipAreas, startBrushing, suspendApp } from '../utils/timer';

const SPOKEN_SCENARIO = { preferences: { spokenGuidance: true } };

function listCueNames(services) {
  return services.timerAudio.state.cues.map(({ cueName }) => cueName);
}

function listSpokenTexts(services) {
  return services.speech.utterances.map(({ text }) => text);
}

test('acceptance: Even pacing changes the area every 10 s, 12 times, with a sound and a pulse', async () => {
  const services = await renderApp();
  await startBrushing();
  const leadInCueCount = listCueNames(services).length;

  for (let position = 1; position <= 12; position += 1) {
    await advanceSeconds(9);
    expect(screen.getByText(`Area ${position} of 12`)).toBeOnTheScreen();
    await advanceSeconds(1);
    expect(listCueNames(services)).toHaveLength(leadInCueCount + position);
    expect(services.haptics.pulses).toHaveLength(position);
  }
});

describe('sound', () => {
  test('the start cue of the selected soundId plays when the lead-in ends', async () => {
    const services = await renderApp({ preferences: { soundId: 'marimba' } });
    await pressButton('Start brushing');

    await advanceSeconds(3);

    expect(services.timerAudio.state.cues).toEqual([{ soundId: 'marimba', cueName: 'start' }]);
  });

  test('a change of face plays the area cue, and a change of quadrant the quadrant cue', async () => {
    const services = await renderApp({ plan: { targetSec: 60 } });

    await startBrushing(15);

    expect(listCueNames(services)).toEqual(['start', 'area', 'area', 'quadrant']);
  });

  test('the finish cue plays when the last area ends', async () => {
    const services = await renderApp();

    await completeSession(services);

    expect(listCueNames(services)).toEqual(['start', 'finish']);
  });

  test('five area changes during a suspension play one cue', async () => {
    const services = await renderApp();
    await startBrushing(5);

    await suspendApp(services, 50);

    expect(listCueNames(services)).toEqual(['start', 'quadrant']);
  });
});

test.each([
  ['strong', ['strong', 'strong', 'double strong']],
  ['off', []],
])(
  'with haptics %s, two changes of face and one of quadrant play %j',
  async (haptics, expectedPulses) => {
    const services = await renderApp({ preferences: { haptics } });
    await startBrushing();

    await skipAreas(3);

    expect(services.haptics.pulses).toEqual(expectedPulses);
  },
);

describe('without spokenGuidance', () => {
  test('each area is announced by VoiceOver and not spoken', async () => {
    const services = await renderApp();

    await startBrushing(10);

    expect(services.device.state.announcements).toEqual([
      'Upper right, outer side',
      'Upper right, inner side',
    ]);
    expect(services.speech.utterances).toEqual([]);
  });

  test('enabling the switch speaks the active area', async () => {
    const services = await renderApp();
    await startBrushing();

    await pressControl('switch', 'Spoken guidance');

    expect(services.speech.utterances).toEqual([
      { text: 'Upper right, outer side', language: 'en' },
    ]);
  });

  test('enabling the switch stores the preference', async () => {
    const services = await renderApp();
    await startBrushing();

    await pressControl('switch', 'Spoken guidance');

    expect(readStoredCollection(services, 'preferences').spokenGuidance).toBe(true);
  });
});

describe('with spokenGuidance', () => {
  test('each area is spoken and not announced by VoiceOver', async () => {
    const services = await renderApp(SPOKEN_SCENARIO);

    await startBrushing(10);

    expect(listSpokenTexts(services)).toEqual([
      'Upper right, outer side',
      'Upper right, inner side',
    ]);
    expect(services.device.state.announcements).toEqual([]);
  });

  test('Pause stops the speech', async () => {
    const services = await renderApp(SPOKEN_SCENARIO);
    await startBrushing(1);

    await pressButton('Pause');

    expect(services.speech.state.isSpeaking).toBe(false);
  });

  test('Resume speaks the active area again', async () => {
    const services = await renderApp(SPOKEN_SCENARIO);
    await startBrushing(1);
    await pressButton('Pause');
    await advanceSeconds(1);

    await pressButton('Resume');

    expect(listSpokenTexts(services)).toEqual([
      'Upper right, outer side',
      'Upper right, outer side',
    ]);
  });

  test('the speech is stopped after Stop and Discard', async () => {
    const services = await renderApp(SPOKEN_SCENARIO);
    await startBrushing(1);
    await pressButton('Stop');

    await pressButton('Discard');

    expect(services.speech.state.isSpeaking).toBe(false);
  });

  test('the final utterance continues on Session Complete', async () => {
    const services = await renderApp(SPOKEN_SCENARIO);

    await completeSession(services);

    expect(listSpokenTexts(services).at(-1)).toBe('All done.');
    expect(services.speech.state.isSpeaking).toBe(true);
  });
});
