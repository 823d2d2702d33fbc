import { DEFAULT_PLAN } from '../../../src/domain/plan';
import {
  createTimer,
  getTickDelayMs,
  getTimerProgress,
  isPauseExpired,
  pauseTimer,
  resumeTimer,
  skipArea,
  skipLeadIn,
} from '../../../src/domain/timer';

// Its lead-in ends at time 0, so a time in a test is also the time since brushing began.
const timer = createTimer(DEFAULT_PLAN, -3000);

test('the lead-in counts down from 3', () => {
  expect(getTimerProgress(timer, -3000)).toMatchObject({
    phase: 'leadIn',
    countdownSec: 3,
    remainingSec: 120,
    durationSec: 0,
  });
});

test('skipping the lead-in starts the session at that moment', () => {
  expect(skipLeadIn(timer, -2000)).toMatchObject({ startedAtMs: -2000, positionMs: 0 });
});

test('a pause during the lead-in delays the start of the session', () => {
  const resumedTimer = resumeTimer(pauseTimer(timer, -1000), 60_000);

  expect(resumedTimer.startedAtMs).toBe(61_000);
});

test.each([
  [9999, 0],
  [10_000, 1],
  [119_999, 11],
])('at %i ms the active area has index %i', (nowMs, expectedIndex) => {
  expect(getTimerProgress(timer, nowMs).activeAreaIndex).toBe(expectedIndex);
});

test('the duration never exceeds the target', () => {
  expect(getTimerProgress(timer, 600_000)).toMatchObject({ phase: 'ended', durationSec: 120 });
});

test('paused time is not brushing time', () => {
  const resumedTimer = resumeTimer(pauseTimer(timer, 30_000), 120_000);

  expect(getTimerProgress(resumedTimer, 150_000).durationSec).toBe(60);
});

test('skipped time is not brushing time', () => {
  expect(getTimerProgress(skipArea(timer, 4000), 600_000).durationSec).toBe(114);
});

test('a skipped area is not done', () => {
  expect(getTimerProgress(skipArea(timer, 14_000), 24_000).doneAreaIndexes).toEqual([0, 2]);
});

test('a skip during a pause leaves the timer paused at the next area', () => {
  const skippedTimer = skipArea(pauseTimer(timer, 4000), 9000);

  expect(getTimerProgress(skippedTimer, 50_000)).toMatchObject({
    activeAreaIndex: 1,
    countdownSec: 10,
    durationSec: 4,
  });
});

test('a late tick shortens the next delay', () => {
  expect(getTickDelayMs(timer, 5040)).toBe(960);
});

test.each([
  [1_800_000, false],
  [1_800_001, true],
])('a pause of %i ms has expired: %s', (pauseMs, expected) => {
  expect(isPauseExpired(pauseTimer(timer, 0), pauseMs)).toBe(expected);
});

test('a skip does not extend the time limit of a pause', () => {
  const skippedTimer = skipArea(pauseTimer(timer, 0), 1_700_000);

  expect(isPauseExpired(skippedTimer, 1_800_001)).toBe(true);
});
