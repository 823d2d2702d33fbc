import {
  countSkippedAreas,
  listDurationTicks,
  summarizeDurations,
} from '../../../src/domain/durations';
import { buildIncompleteSession, buildSession } from '../../utils/sessions';

const START_TIME = '2027-01-20T08:00';

describe('summarizeDurations', () => {
  test.each([
    [114, 'short', 6],
    [115, 'onTarget', 5],
    [125, 'onTarget', 5],
    [126, 'over', 6],
  ])(
    'durationSec %i with targetSec 120 is %s, with differenceSec %i',
    (durationSec, comparison, differenceSec) => {
      const sessions = [buildSession(START_TIME, { durationSec })];

      expect(summarizeDurations(sessions)).toMatchObject({ comparison, differenceSec });
    },
  );

  test('is onTarget when sessions with different targetSec each meet their own', () => {
    const sessions = [
      buildSession(START_TIME),
      buildSession(START_TIME, { durationSec: 180, targetSec: 180 }),
    ];

    expect(summarizeDurations(sessions)).toMatchObject({ averageSec: 150, comparison: 'onTarget' });
  });

  test('excludes incomplete sessions from averageSec', () => {
    const sessions = [
      buildSession(START_TIME, { durationSec: 100 }),
      buildSession(START_TIME),
      buildIncompleteSession(START_TIME),
    ];

    expect(summarizeDurations(sessions).averageSec).toBe(110);
  });

  test.each([
    [9, 120],
    [10, 65],
  ])(
    'with a 120 s session and an imported one of %i s, averageSec is %i',
    (durationSec, expectedSec) => {
      const sessions = [
        buildSession(START_TIME),
        buildSession(START_TIME, { source: 'health', durationSec }),
      ];

      expect(summarizeDurations(sessions).averageSec).toBe(expectedSec);
    },
  );

  test('is null without a completed session', () => {
    expect(summarizeDurations([buildIncompleteSession(START_TIME)])).toBeNull();
  });
});

test.each([
  [60, [0, 30, 60]],
  [121, [0, 30, 60, 90, 120, 150]],
  [151, [0, 60, 120, 180]],
  [301, [0, 120, 240, 360]],
  [600, [0, 120, 240, 360, 480, 600]],
])('listDurationTicks for maxSec %i is %j', (maxSec, expectedTicks) => {
  expect(listDurationTicks(maxSec)).toEqual(expectedTicks);
});

describe('countSkippedAreas', () => {
  function buildTimerSession(unfinishedAreaIds) {
    return buildSession(START_TIME, {
      unfinishedAreaIds,
      areasDone: 12 - unfinishedAreaIds.length,
    });
  }

  test('lists the unfinished areas in descending order of skipCount', () => {
    const sessions = [
      buildTimerSession(['upperRight.outer', 'lowerLeft.inner']),
      buildTimerSession(['lowerLeft.inner']),
    ];

    expect(countSkippedAreas(sessions).areas).toEqual([
      { id: 'lowerLeft.inner', skipCount: 2 },
      { id: 'upperRight.outer', skipCount: 1 },
    ]);
  });

  test.each([
    ['app', 12, 0],
    ['app', 11, 0],
    ['manual', 0, 0],
    ['health', 0, 0],
  ])(
    'with null unfinishedAreaIds, source %s and areasDone %i, knownSessions has length %i',
    (source, areasDone, expectedLength) => {
      const sessions = [buildSession(START_TIME, { source, areasDone, unfinishedAreaIds: null })];

      expect(countSkippedAreas(sessions).knownSessions).toHaveLength(expectedLength);
    },
  );
});
