export const SOUND_FILES = {
  chime: {
    start: require('../../assets/sounds/chime-start.wav'),
    area: require('../../assets/sounds/chime-area.wav'),
    quadrant: require('../../assets/sounds/chime-quadrant.wav'),
    finish: require('../../assets/sounds/chime-finish.wav'),
  },
  marimba: {
    start: require('../../assets/sounds/marimba-start.wav'),
    area: require('../../assets/sounds/marimba-area.wav'),
    quadrant: require('../../assets/sounds/marimba-quadrant.wav'),
    finish: require('../../assets/sounds/marimba-finish.wav'),
  },
  bubbles: {
    start: require('../../assets/sounds/bubbles-start.wav'),
    area: require('../../assets/sounds/bubbles-area.wav'),
    quadrant: require('../../assets/sounds/bubbles-quadrant.wav'),
    finish: require('../../assets/sounds/bubbles-finish.wav'),
  },
  harp: {
    start: require('../../assets/sounds/harp-start.wav'),
    area: require('../../assets/sounds/harp-area.wav'),
    quadrant: require('../../assets/sounds/harp-quadrant.wav'),
    finish: require('../../assets/sounds/harp-finish.wav'),
  },
  kalimba: {
    start: require('../../assets/sounds/kalimba-start.wav'),
    area: require('../../assets/sounds/kalimba-area.wav'),
    quadrant: require('../../assets/sounds/kalimba-quadrant.wav'),
    finish: require('../../assets/sounds/kalimba-finish.wav'),
  },
  bowl: {
    start: require('../../assets/sounds/bowl-start.wav'),
    area: require('../../assets/sounds/bowl-area.wav'),
    quadrant: require('../../assets/sounds/bowl-quadrant.wav'),
    finish: require('../../assets/sounds/bowl-finish.wav'),
  },
};

export const SESSION_LOOP_FILE = require('../../assets/sounds/session-loop.wav');
