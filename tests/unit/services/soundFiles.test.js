import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { sumValues } from '../../../src/domain/numbers';
import { SOUND_IDS } from '../../../src/domain/preferences';

const FULL_SCALE = 32768;
const WINDOW_LENGTH = 9600;
const WINDOW_STEP = 320;

const RMS_BY_CUE_NAME = { start: 0.1, area: 0.2, quadrant: 0.2, finish: 0.2 };

const CUES = SOUND_IDS.flatMap((soundId) =>
  Object.keys(RMS_BY_CUE_NAME).map((cueName) => ({
    soundId,
    cueName,
    fileName: `${soundId}-${cueName}.wav`,
  })),
);

function readSamples(fileName) {
  const wave = new WaveFile(readFileSync(`assets/sounds/${fileName}`));
  return wave.getSamples().map((sample) => sample / FULL_SCALE);
}

function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getEnergy(samples) {
  return samples.reduce((energy, sample) => energy + sample * sample, 0);
}

function getLoudestRms(samples) {
  const windowEnergies = [];
  for (let start = 0; start < samples.length; start += WINDOW_STEP) {
    windowEnergies.push(getEnergy(samples.subarray(start, start + WINDOW_LENGTH)));
  }
  return Math.sqrt(Math.max(...windowEnergies) / WINDOW_LENGTH);
}

/** Returns 1 for signals that differ only in gain, and about 0 for unrelated signals. */
function getCorrelation(firstSamples, secondSamples) {
  const products = firstSamples.map((sample, index) => sample * (secondSamples[index] ?? 0));
  return (
    Math.abs(sumValues(products)) / Math.sqrt(getEnergy(firstSamples) * getEnergy(secondSamples))
  );
}

describe.each(CUES)('$fileName', ({ cueName, fileName }) => {
  const samples = readSamples(fileName);

  test(`has an RMS of ${RMS_BY_CUE_NAME[cueName]} in its loudest window`, () => {
    expect(getLoudestRms(samples)).toBeCloseTo(RMS_BY_CUE_NAME[cueName], 2);
  });

  test('peaks below 0.95 of full scale', () => {
    expect(getPeak(samples)).toBeLessThan(0.95);
  });

  test('starts and ends below 0.002 of full scale', () => {
    expect(getPeak([...samples.slice(0, 4), ...samples.slice(-64)])).toBeLessThan(0.002);
  });
});

test.each(SOUND_IDS)('the area and quadrant cues of %s have a correlation below 0.5', (soundId) => {
  const areaSamples = readSamples(`${soundId}-area.wav`);
  const quadrantSamples = readSamples(`${soundId}-quadrant.wav`);

  expect(getCorrelation(areaSamples, quadrantSamples)).toBeLessThan(0.5);
});

test('SOUND_FILES maps each soundId and cueName to the file of that name', () => {
  // Jest's asset transform resolves every file to the same value.
  CUES.forEach(({ fileName }) => jest.doMock(`../../../assets/sounds/${fileName}`, () => fileName));

  const { SOUND_FILES } = require('../../../src/services/soundFiles');

  expect(CUES.map(({ soundId, cueName }) => SOUND_FILES[soundId][cueName])).toEqual(
    CUES.map(({ fileName }) => fileName),
  );
});
