import * as fc from 'fast-check';

import { DEFAULT_PLAN } from '../../../src/domain/plan';
import {
  createTimer,
  getCueName,
  getTickDelayMs,
  getTimerProgress,
  isPauseExpired,
  pauseTimer,
  restartPreviousArea,
  resumeTimer,
  skipArea,
  skipLeadIn,
} from '../../../src/domain/timer';

// The lead-in ends at nowMs 0, so nowMs equals positionMs until the first pause or jump.
const timer = createTimer(DEFAULT_PLAN, -3000);

describe('lead-in', () => {
  test('a new timer has phase leadIn and countdownSec 3', () => {
    expect(getTimerProgress(timer, -3000)).toMatchObject({
      phase: 'leadIn',
      countdownSec: 3,
      remainingSec: 120,
      durationSec: 0,
    });
  });

  test('skipLeadIn sets positionMs to 0 and preserves startedAtMs', () => {
    expect(skipLeadIn(timer, -2000)).toMatchObject({
      startedAtMs: -3000,
      positionMs: 0,
      updatedAtMs: -2000,
    });
  });

  test('skipLeadIn has no effect after the lead-in', () => {
    expect(skipLeadIn(timer, 500)).toEqual(timer);
  });

  test('a pause during the lead-in preserves startedAtMs', () => {
    expect(resumeTimer(pauseTimer(timer, -1000), 60_000).startedAtMs).toBe(-3000);
  });

  test('skipArea has no effect during the lead-in', () => {
    expect(skipArea(timer, -1000)).toEqual(timer);
  });
});

describe('getTimerProgress', () => {
  test.each([
    [9999, 0],
    [10_000, 1],
    [119_999, 11],
  ])('at %i ms, activeAreaIndex is %i', (nowMs, expectedIndex) => {
    expect(getTimerProgress(timer, nowMs).activeAreaIndex).toBe(expectedIndex);
  });

  test('limits durationSec to targetSec after the end', () => {
    expect(getTimerProgress(timer, 600_000)).toMatchObject({ phase: 'ended', durationSec: 120 });
  });

  test.each([
    ['upperRight', ['upperRight', 'upperLeft', 'lowerLeft', 'lowerRight']],
    ['lowerRight', ['lowerRight', 'upperRight', 'upperLeft', 'lowerLeft']],
  ])('with startQuadrantId %s, the quadrant order is %j', (startQuadrantId, expectedIds) => {
    const rotatedTimer = createTimer({ ...DEFAULT_PLAN, startQuadrantId }, -3000);

    const quadrantIds = [0, 30_000, 60_000, 90_000].map(
      (nowMs) => getTimerProgress(rotatedTimer, nowMs).activeArea.quadrant.id,
    );

    expect(quadrantIds).toEqual(expectedIds);
  });
});

describe('pauseTimer', () => {
  test('excludes the paused time from durationSec', () => {
    const resumedTimer = resumeTimer(pauseTimer(timer, 30_000), 120_000);

    expect(getTimerProgress(resumedTimer, 150_000).durationSec).toBe(60);
  });

  test('has no effect on a paused timer', () => {
    const pausedTimer = pauseTimer(timer, 5000);

    expect(pauseTimer(pausedTimer, 9000, 'interruption')).toEqual(pausedTimer);
  });

  test.each([
    [1_800_000, false],
    [1_800_001, true],
  ])('after %i ms, isPauseExpired returns %s', (pauseMs, expected) => {
    expect(isPauseExpired(pauseTimer(timer, 0), pauseMs)).toBe(expected);
  });
});

describe('skipArea', () => {
  test('excludes the skipped time from durationSec', () => {
    expect(getTimerProgress(skipArea(timer, 4000), 600_000).durationSec).toBe(114);
  });

  test('excludes the skipped area from doneAreaIds', () => {
    expect(getTimerProgress(skipArea(timer, 14_000), 24_000).doneAreaIds).toEqual([
      'upperRight.outer',
      'upperRight.chewing',
    ]);
  });

  test('ends the timer in the last area', () => {
    expect(getTimerProgress(skipArea(timer, 112_000), 112_000)).toMatchObject({
      phase: 'ended',
      durationSec: 112,
    });
  });

  test('leaves a paused timer paused at the start of the next area', () => {
    const skippedTimer = skipArea(pauseTimer(timer, 4000), 9000);

    expect(getTimerProgress(skippedTimer, 50_000)).toMatchObject({
      activeAreaIndex: 1,
      countdownSec: 10,
      durationSec: 4,
    });
  });

  test('does not reset the timeout of a pause', () => {
    const skippedTimer = skipArea(pauseTimer(timer, 0), 1_700_000);

    expect(isPauseExpired(skippedTimer, 1_800_001)).toBe(true);
  });
});

describe('restartPreviousArea', () => {
  test('moves from area index 2 to the start of area index 1', () => {
    expect(getTimerProgress(restartPreviousArea(timer, 24_000), 24_000)).toMatchObject({
      activeAreaIndex: 1,
      countdownSec: 10,
      remainingSec: 110,
    });
  });

  test('keeps a 10 s attempt when the second attempt is skipped after 3 s', () => {
    const skippedTimer = skipArea(restartPreviousArea(timer, 10_000), 13_000);

    expect(getTimerProgress(skippedTimer, 13_000)).toMatchObject({
      durationSec: 10,
      doneAreaIds: ['upperRight.outer'],
    });
  });

  test('counts attempts of 4 s and 6 s at one area as 6 s', () => {
    const restartedTimer = restartPreviousArea(skipArea(timer, 4000), 4000);

    expect(getTimerProgress(restartedTimer, 10_000)).toMatchObject({
      durationSec: 6,
      doneAreaIds: [],
    });
  });

  test('has no effect after the end', () => {
    expect(restartPreviousArea(timer, 120_000)).toEqual(timer);
  });
});

test('durationSec is non-decreasing and at most targetSec over any sequence of transitions', () => {
  const stepArbitrary = fc.record({
    delayMs: fc.nat(25_000),
    applyTransition: fc.constantFrom(skipArea, restartPreviousArea, pauseTimer, resumeTimer),
  });

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 30 }), (steps) => {
      let currentTimer = timer;
      let nowMs = 0;
      for (const { delayMs, applyTransition } of steps) {
        const previousSec = getTimerProgress(currentTimer, nowMs).durationSec;
        nowMs += delayMs;
        currentTimer = applyTransition(currentTimer, nowMs);

        const { durationSec } = getTimerProgress(currentTimer, nowMs);
        expect(durationSec).toBeGreaterThanOrEqual(previousSec);
        expect(durationSec).toBeLessThanOrEqual(120);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  [-2000, -1000, null],
  [-1000, 0, 'start'],
  [8000, 9000, null],
  [9000, 10_000, 'area'],
  [29_000, 30_000, 'quadrant'],
  [31_000, 20_000, 'quadrant'],
  [119_000, 120_000, 'finish'],
  [120_000, 121_000, null],
])('getCueName from %i ms to %i ms returns %s', (previousMs, nextMs, expectedName) => {
  const previousProgress = getTimerProgress(timer, previousMs);

  expect(getCueName(previousProgress, getTimerProgress(timer, nextMs))).toBe(expectedName);
});

test.each([
  [5000, 1000],
  [5040, 960],
])('getTickDelayMs at %i ms returns %i', (nowMs, expectedDelayMs) => {
  expect(getTickDelayMs(timer, nowMs)).toBe(expectedDelayMs);
});
