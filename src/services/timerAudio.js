import { requireNativeModule } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { SESSION_LOOP_FILE, SOUND_FILES } from './soundFiles';

const LOOP_CHECK_INTERVAL_MS = 1000;

// Covers the finish sound, the spoken finish and the storage write before iOS suspends the app.
const SESSION_RELEASE_DELAY_MS = 4000;

async function playFromStart(player) {
  if (player.currentTime > 0) await player.seekTo(0);
  try {
    player.play();
  } catch {
    // iOS refuses to activate the audio session during a call. The timer then runs without sound.
  }
}

export function createTimerAudio() {
  const interruptions = requireNativeModule('AudioInterruptions');
  const playersByFile = new Map();
  let releaseTimeout;

  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });

  function getPlayer(file) {
    if (!playersByFile.has(file)) playersByFile.set(file, createAudioPlayer(file));
    return playersByFile.get(file);
  }

  return {
    /** `cueName` is a result of getCueName. */
    playCue: (soundId, cueName) => playFromStart(getPlayer(SOUND_FILES[soundId][cueName])),

    /**
     * Loops a very quiet track, so that iOS keeps running the app, and its cues, while the screen
     * is locked. Returns a function that ends the session.
     */
    startSession() {
      clearTimeout(releaseTimeout);
      const loopPlayer = getPlayer(SESSION_LOOP_FILE);
      loopPlayer.loop = true;
      playFromStart(loopPlayer);

      // expo-audio pauses every player when headphones disconnect, and has no event for that.
      const checkInterval = setInterval(() => {
        if (!loopPlayer.playing) playFromStart(loopPlayer);
      }, LOOP_CHECK_INTERVAL_MS);

      return () => {
        clearInterval(checkInterval);
        // expo-audio resumes the players that a call paused. Without `loop`, the track then ends.
        releaseTimeout = setTimeout(() => {
          loopPlayer.loop = false;
          loopPlayer.pause();
        }, SESSION_RELEASE_DELAY_MS);
      };
    },

    /** Calls `listener` when a call or an alarm takes the audio. Returns a function that removes it. */
    addInterruptionListener(listener) {
      const subscription = interruptions.addListener('onInterruptionBegan', listener);
      return () => subscription.remove();
    },
  };
}
