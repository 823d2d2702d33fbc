import { flushSyncs } from './clock';
import { launchRuntime } from './launchRuntime';
import { createTestServices } from './renderApp';
import { createProState } from '../../dev/createProState';
import { createHealthSample } from '../../dev/fakeHealth';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/days';

/** The wall-clock start of the session that launchAndSaveSession saves. */
export const SAVED_SESSION_START = '2027-01-22T19:00';

/** Builds the stand-in's samples of another app, one per element of `wallClockTimes`. */
export function buildHealthSamples(...wallClockTimes) {
  return wallClockTimes.map((wallClockTime) => createHealthSample(new Date(wallClockTime)));
}

/** Builds the stand-in's sample that an earlier installation of this app wrote. */
export function buildOwnHealthSample(wallClockTime) {
  return { ...createHealthSample(new Date(wallClockTime)), syncId: `earlier-${wallClockTime}` };
}

/** Creates the stand-ins of a subscriber, by default with sync on and no samples. */
export function createHealthServices(scenario = {}) {
  return createTestServices({
    ...createProState(new Date()),
    preferences: { healthSyncEnabled: true },
    ...scenario,
    fakeHealth: { samples: [], ...scenario.fakeHealth },
  });
}

/** Resolves to the runtime of createHealthServices, with the stand-in's state as `health`. */
export async function launchHealthRuntime(scenario) {
  const runtime = await launchRuntime(createHealthServices(scenario));
  return { ...runtime, health: runtime.services.healthStore.state };
}

/** Like launchHealthRuntime, then saves a timer `session` and runs the syncs. */
export async function launchAndSaveSession(scenario, durationSec = 120) {
  const runtime = await launchHealthRuntime(scenario);
  const startDate = new Date(SAVED_SESSION_START);
  const { session } = runtime.actions.saveTimerSession({ startDate, durationSec });
  await flushSyncs();
  return { ...runtime, session };
}

/** Like launchAndSaveSession, but terminates after writeBrushing, before the sample id is stored. */
export async function terminateAfterSampleWrite() {
  const { services, session, health, stopRuntime } = await launchAndSaveSession({
    fakeHealth: { delaysMs: { writeBrushing: SECOND_MS } },
  });
  stopRuntime();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  health.delaysMs = {};
  return { services, session, health };
}

/** Runs timers for the 30 s timeout of a sync and its 30 s retry delay. */
export function waitForSyncRetry() {
  return jest.advanceTimersByTimeAsync(MINUTE_MS);
}
