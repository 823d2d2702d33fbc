/** Every test starts at this wall-clock time, a Friday evening in Berlin. */
export const DEFAULT_NOW = '2027-01-22T20:00';
export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Sets the device's zone, and its clock to `wallClockTime` in that zone. No timer fires. */
export function setClock(wallClockTime, timeZone = DEFAULT_TIME_ZONE) {
  global.setTimeZone(timeZone);
  jest.setSystemTime(new Date(wallClockTime));
}

// A zero-delay timeout that another timeout sets fires 1 ms later on the fake clock.
export const SYNC_CHAIN_MS = 10;

/** Runs the syncs that a change has scheduled, and those that they schedule. */
export function flushSyncs() {
  return jest.advanceTimersByTimeAsync(SYNC_CHAIN_MS);
}
