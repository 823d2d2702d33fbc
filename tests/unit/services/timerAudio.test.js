import { requireNativeModule } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createTimerAudio } from '../../../src/services/timerAudio';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;

beforeEach(() => {
  player = {
    currentTime: 0,
    playing: false,
    play: jest.fn(() => (player.playing = true)),
    pause: jest.fn(() => (player.playing = false)),
    seekTo: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
});

test('audio plays in silent mode and in the background, mixed with other audio', () => {
  createTimerAudio();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a cue that has played before plays from its start', async () => {
  player.currentTime = 1;

  await createTimerAudio().playCue('chime', 'area');

  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a cue that iOS refuses during a call does not reject', async () => {
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await expect(createTimerAudio().playCue('chime', 'area')).resolves.toBeUndefined();
});

test('a session plays a looping track', () => {
  createTimerAudio().startSession();

  expect(player).toMatchObject({ loop: true, playing: true });
});

test('the loop restarts after headphones disconnect', () => {
  createTimerAudio().startSession();

  player.pause();
  jest.advanceTimersByTime(1000);

  expect(player.playing).toBe(true);
});

test.each([
  [3999, true],
  [4000, false],
])('%i ms after a session ends, the loop is playing: %s', (delayMs, expected) => {
  const stopSession = createTimerAudio().startSession();

  stopSession();
  jest.advanceTimersByTime(delayMs);

  expect(player.playing).toBe(expected);
});

test('a new session cancels the release of the previous one', () => {
  const timerAudio = createTimerAudio();
  const stopSession = timerAudio.startSession();
  stopSession();

  timerAudio.startSession();
  jest.advanceTimersByTime(4000);

  expect(player.pause).not.toHaveBeenCalled();
});

test('interruptions come from the AudioInterruptions module', () => {
  const nativeModule = { addListener: jest.fn() };
  const listener = jest.fn();
  requireNativeModule.mockReturnValue(nativeModule);

  createTimerAudio().addInterruptionListener(listener);

  expect(requireNativeModule).toHaveBeenCalledWith('AudioInterruptions');
  expect(nativeModule.addListener).toHaveBeenCalledWith('onInterruptionBegan', listener);
});
