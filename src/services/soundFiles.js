export const SOUND_FILES = {
  chime: {
    area: require('../../assets/sounds/chime-area.wav'),
    finish: require('../../assets/sounds/chime-finish.wav'),
  },
  marimba: {
    area: require('../../assets/sounds/marimba-area.wav'),
    finish: require('../../assets/sounds/marimba-finish.wav'),
  },
  bubbles: {
    area: require('../../assets/sounds/bubbles-area.wav'),
    finish: require('../../assets/sounds/bubbles-finish.wav'),
  },
  harp: {
    area: require('../../assets/sounds/harp-area.wav'),
    finish: require('../../assets/sounds/harp-finish.wav'),
  },
  kalimba: {
    area: require('../../assets/sounds/kalimba-area.wav'),
    finish: require('../../assets/sounds/kalimba-finish.wav'),
  },
  bowl: {
    area: require('../../assets/sounds/bowl-area.wav'),
    finish: require('../../assets/sounds/bowl-finish.wav'),
  },
};

export const SESSION_LOOP_FILE = require('../../assets/sounds/session-loop.wav');
