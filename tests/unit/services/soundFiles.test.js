import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { sumValues } from '../../../src/domain/numbers';
import { SOUND_IDS } from '../../../src/domain/preferences';

const FULL_SCALE = 32768;
const WINDOW_LENGTH = 9600;
const WINDOW_STEP = 320;

function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getLoudestRms(samples) {
  const windowEnergies = [];
  for (let start = 0; start < samples.length; start += WINDOW_STEP) {
    windowEnergies.push(
      sumValues(samples.slice(start, start + WINDOW_LENGTH).map((sample) => sample * sample)),
    );
  }
  return Math.sqrt(Math.max(...windowEnergies) / WINDOW_LENGTH);
}

describe.each(SOUND_IDS.flatMap((soundId) => [`${soundId}-area`, `${soundId}-finish`]))(
  '%s.wav',
  (name) => {
    const wave = new WaveFile(readFileSync(`assets/sounds/${name}.wav`));
    const samples = wave.getSamples().map((sample) => sample / FULL_SCALE);

    test('has the common loudness', () => {
      expect(getLoudestRms(samples)).toBeCloseTo(0.2, 2);
    });

    test('does not clip', () => {
      expect(getPeak(samples)).toBeLessThan(0.95);
    });

    test('starts and ends in silence', () => {
      expect(getPeak([...samples.slice(0, 4), ...samples.slice(-64)])).toBeLessThan(0.002);
    });
  },
);
