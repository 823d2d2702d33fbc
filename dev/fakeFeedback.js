// Stand-ins that only record what the phone would play.
import { createEmitter } from './createEmitter';

export function createFakeHaptics() {
  const pulses = [];
  return {
    pulses,
    playPulse: (strength) => pulses.push(strength),
    playDoublePulse: (strength) => pulses.push(`double ${strength}`),
  };
}

export function createFakeSpeech() {
  const utterances = [];
  const state = { isSpeaking: false };
  return {
    speakText(text, language) {
      utterances.push({ text, language });
      state.isSpeaking = true;
    },
    stopSpeaking() {
      state.isSpeaking = false;
    },

    // Test controls
    state,
    utterances,
  };
}

export function createFakeTimerAudio() {
  const state = { cues: [], isSessionActive: false };
  const interruptionEmitter = createEmitter();
  return {
    playCue: (soundId, cueName) => state.cues.push({ soundId, cueName }),
    startSession() {
      state.isSessionActive = true;
      return () => {
        state.isSessionActive = false;
      };
    },
    addInterruptionListener: interruptionEmitter.addListener,

    // Test controls
    state,
    emitInterruption: interruptionEmitter.emitEvent,
  };
}
