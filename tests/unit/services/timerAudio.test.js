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

test('createTimerAudio enables silent-mode and background playback, mixed with other audio', () => {
  createTimerAudio();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('playCue seeks to 0 when currentTime is positive', async () => {
  player.currentTime = 1;

  await createTimerAudio().playCue('chime', 'area');

  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('playCue resolves when play throws during a call', async () => {
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await expect(createTimerAudio().playCue('chime', 'area')).resolves.toBeUndefined();
});

test('startSession plays a looping track', () => {
  createTimerAudio().startSession();

  expect(player).toMatchObject({ loop: true, playing: true });
});

test('the loop restarts within 1 s after the system pauses its player', () => {
  createTimerAudio().startSession();

  player.pause();
  jest.advanceTimersByTime(1000);

  expect(player.playing).toBe(true);
});

test.each([
  [3999, true],
  [4000, false],
])('%i ms after stopSession, the loop has playing %s', (delayMs, expected) => {
  const stopSession = createTimerAudio().startSession();

  stopSession();
  jest.advanceTimersByTime(delayMs);

  expect(player.playing).toBe(expected);
});

test('startSession cancels the pending release of the previous session', () => {
  const timerAudio = createTimerAudio();
  const stopSession = timerAudio.startSession();
  stopSession();

  timerAudio.startSession();
  jest.advanceTimersByTime(4000);

  expect(player.pause).not.toHaveBeenCalled();
});

test('addInterruptionListener returns a function that removes the native subscription', () => {
  const subscription = { remove: jest.fn() };
  requireNativeModule.mockReturnValue({ addListener: () => subscription });
  const removeListener = createTimerAudio().addInterruptionListener(jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
