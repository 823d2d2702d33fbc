// Synthesizes the timer sounds in assets/sounds. Run it with `npm run generate:sounds`.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { WaveFile } = require('wavefile');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE = 32000;
const FULL_SCALE = 32767;
const TARGET_RMS = 0.2;
const LOUDNESS_WINDOW_SEC = 0.3;
const FADE_OUT_SEC = 0.25;

// A partial is [frequency ratio, amplitude, decay time constant in seconds].
// `glide` is the fraction of the pitch by which a note starts flat.
const INSTRUMENTS = {
  chime: {
    rootHz: 880,
    attackSec: 0.004,
    partials: [
      [1, 1, 0.4],
      [2, 0.3, 0.25],
      [3.01, 0.12, 0.14],
      [4.2, 0.05, 0.07],
    ],
  },
  marimba: {
    rootHz: 523.25,
    attackSec: 0.004,
    partials: [
      [1, 1, 0.2],
      [3.98, 0.3, 0.045],
      [9.9, 0.05, 0.015],
    ],
  },
  bubbles: {
    rootHz: 698.46,
    attackSec: 0.008,
    glide: 0.55,
    partials: [
      [1, 1, 0.075],
      [2, 0.06, 0.04],
    ],
  },
  harp: {
    rootHz: 440,
    attackSec: 0.005,
    partials: [
      [1, 1, 0.5],
      [2, 0.5, 0.3],
      [3, 0.25, 0.2],
      [4, 0.12, 0.12],
      [5, 0.06, 0.08],
    ],
  },
  kalimba: {
    rootHz: 659.26,
    attackSec: 0.003,
    partials: [
      [1, 1, 0.32],
      [2, 0.08, 0.2],
      [5.95, 0.2, 0.03],
    ],
  },
  bowl: {
    rootHz: 392,
    attackSec: 0.035,
    partials: [
      [1, 1, 0.8],
      [1.008, 0.45, 0.8],
      [2.71, 0.45, 0.5],
      [5.15, 0.1, 0.3],
    ],
  },
};

// A note is [start in seconds, semitones above the root]. Each cue has its own contour and length:
// one soft note, two rising notes, four falling notes, and a rising arpeggio.
const CUES = {
  start: { durationSec: 0.8, gain: 0.5, notes: [[0, 0]] },
  area: {
    durationSec: 1,
    notes: [
      [0, 0],
      [0.12, 7],
    ],
  },
  quadrant: {
    durationSec: 1.6,
    notes: [
      [0, 12],
      [0.16, 12],
      [0.42, 7],
      [0.68, 0],
    ],
  },
  finish: {
    durationSec: 2.2,
    notes: [
      [0, 0],
      [0.15, 4],
      [0.3, 7],
      [0.45, 12],
      [0.75, 7],
      [0.9, 12],
      [0.9, 4],
    ],
  },
};

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns a raised cosine from 0 to 1, which starts and ends a sound without a click. */
function getRampGain(progress) {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function getNoteSample({ rootHz, attackSec, glide = 0, partials }, semitones, timeSec) {
  if (timeSec < 0) return 0;
  const glideSec = 0.04;
  const phaseSec = timeSec - glide * glideSec * (1 - Math.exp(-timeSec / glideSec));
  const phase = 2 * Math.PI * rootHz * 2 ** (semitones / 12) * phaseSec;
  const partialSamples = partials.map(
    ([ratio, amplitude, decaySec]) =>
      amplitude * Math.exp(-timeSec / decaySec) * Math.sin(phase * ratio),
  );
  return getRampGain(timeSec / attackSec) * sumValues(partialSamples);
}

function renderSamples(durationSec, getSample) {
  const length = Math.round(durationSec * SAMPLE_RATE);
  return Array.from({ length }, (_, sampleIndex) => getSample(sampleIndex / SAMPLE_RATE));
}

/** Scales `samples` so that the RMS of their loudest window is TARGET_RMS. */
function normalizeLoudness(samples) {
  const windowLength = LOUDNESS_WINDOW_SEC * SAMPLE_RATE;
  let windowEnergy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, sampleIndex) => {
    windowEnergy += sample ** 2 - (samples[sampleIndex - windowLength] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, windowEnergy);
  });
  const gain = TARGET_RMS / Math.sqrt(maxEnergy / windowLength);
  return samples.map((sample) => sample * gain);
}

function renderCue(instrument, { durationSec, notes, gain = 1 }) {
  const samples = renderSamples(durationSec, (timeSec) => {
    const noteSamples = notes.map(([startSec, semitones]) =>
      getNoteSample(instrument, semitones, timeSec - startSec),
    );
    return getRampGain((durationSec - timeSec) / FADE_OUT_SEC) * sumValues(noteSamples);
  });
  return normalizeLoudness(samples).map((sample) => sample * gain);
}

function writeSound(name, samples) {
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    samples.map((sample) => Math.round(sample * FULL_SCALE)),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wave.toBuffer());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [soundId, instrument] of Object.entries(INSTRUMENTS)) {
  for (const [cueName, cue] of Object.entries(CUES)) {
    writeSound(`${soundId}-${cueName}`, renderCue(instrument, cue));
  }
}
// A 110 Hz tone at -66 dBFS. It has a whole number of periods, so it loops without a click.
writeSound(
  'session-loop',
  renderSamples(2, (timeSec) => 0.0005 * Math.sin(2 * Math.PI * 110 * timeSec)),
);
