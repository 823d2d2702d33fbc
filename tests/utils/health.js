import { createTestServices } from './renderApp';
import { createProState } from '../../dev/createProState';
import { createHealthSample } from '../../dev/fakeHealth';

/** Builds the stand-in's samples of another app, one per element of `wallClockTimes`. */
export function buildHealthSamples(...wallClockTimes) {
  return wallClockTimes.map((wallClockTime) => createHealthSample(new Date(wallClockTime)));
}

/** Creates the stand-ins of a subscriber who has sync on and no samples in Apple Health. */
export function createHealthServices(scenario = {}) {
  return createTestServices({
    ...createProState(new Date()),
    preferences: { healthSyncEnabled: true },
    ...scenario,
    fakeHealth: { samples: [], ...scenario.fakeHealth },
  });
}
