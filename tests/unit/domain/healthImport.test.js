import * as fc from 'fast-check';

import { SECOND_MS } from '../../../src/domain/days';
import { convertSamples } from '../../../src/domain/healthImport';
import { buildSession } from '../../utils/sessions';

const BASE_TIME = '2026-07-10T07:30';

/** Builds a sample that starts `offsetSec` after BASE_TIME. */
function buildSample(offsetSec, durationSec = 120) {
  const startMs = Date.parse(BASE_TIME) + offsetSec * SECOND_MS;
  return {
    id: `sample-${offsetSec}`,
    startDate: new Date(startMs),
    endDate: new Date(startMs + durationSec * SECOND_MS),
  };
}

function importSamples(samples, options) {
  return convertSamples(samples, {
    sessions: [],
    deletedStarts: [],
    createId: () => 'imported',
    dayStartHour: 0,
    targetSec: 120,
    now: new Date(),
    ...options,
  });
}

function listImportedDurations(samples) {
  return importSamples(samples).newSessions.map(({ durationSec }) => durationSec);
}

describe('samples at 07:30:00 (80 s), 07:31:25 (10 s) and 07:31:40 (30 s)', () => {
  const samples = [buildSample(0, 80), buildSample(85, 10), buildSample(100, 30)];

  test('become one session of 120 s at 07:30:00', () => {
    expect(importSamples(samples).newSessions).toMatchObject([
      { startedAt: '2026-07-10T05:30:00.000Z', durationSec: 120 },
    ]);
  });

  test('count as one duplicate in a second import', () => {
    const sessions = importSamples(samples).newSessions;

    expect(importSamples(samples, { sessions })).toEqual({
      newSessions: [],
      duplicateCount: 1,
      deletedCount: 0,
    });
  });
});

test.each([
  ['a gap of 60 s', [50], [buildSample(0, 30), buildSample(90, 20)]],
  ['a gap of 61 s', [30, 20], [buildSample(0, 30), buildSample(91, 20)]],
  ['an overlap of 10 s', [40], [buildSample(0, 30), buildSample(20, 20)]],
  ['one inside the other', [30], [buildSample(0, 30), buildSample(5, 20)]],
  ['descending starts', [50], [buildSample(90, 20), buildSample(0, 30)]],
])('samples of 30 s and 20 s with %s give the durations %j', (_, expectedDurations, samples) => {
  expect(listImportedDurations(samples)).toEqual(expectedDurations);
});

describe('duplicates', () => {
  test.each([
    [-61, 0],
    [-60, 1],
    [180, 1],
    [181, 0],
  ])(
    'a start %i s after that of a 120 s session gives duplicateCount %i',
    (offsetSec, expected) => {
      const sessions = [buildSession(BASE_TIME)];

      expect(importSamples([buildSample(offsetSec)], { sessions }).duplicateCount).toBe(expected);
    },
  );

  test('a sample at 08:00:30 is a duplicate of a session at 07:59:00', () => {
    const sessions = [buildSession('2026-07-10T07:59')];

    expect(importSamples([buildSample(1830)], { sessions }).duplicateCount).toBe(1);
  });

  test('joined samples are a duplicate at any start when a session has the id of one', () => {
    const samples = [buildSample(7200, 30), buildSample(7240, 30)];
    const sessions = [buildSession(BASE_TIME, { healthSampleId: samples[1].id })];

    expect(importSamples(samples, { sessions }).newSessions).toEqual([]);
  });
});

describe('deletedStarts', () => {
  const deletedStarts = [buildSession(BASE_TIME).startedAt];

  test.each([
    [-61, 0],
    [-60, 1],
    [90, 1],
    [900, 0],
  ])(
    'a start %i s after that of a deleted 120 s session gives deletedCount %i',
    (offsetSec, expected) => {
      expect(importSamples([buildSample(offsetSec)], { deletedStarts }).deletedCount).toBe(
        expected,
      );
    },
  );
});

describe('for any samples', () => {
  const samplesArbitrary = fc
    .uniqueArray(fc.tuple(fc.nat(3000), fc.nat(150)), { selector: ([offsetSec]) => offsetSec })
    .map((entries) => entries.map((entry) => buildSample(...entry)));

  function assertForAllSamples(assertProperty) {
    fc.assert(fc.property(samplesArbitrary, assertProperty), { seed: 6 });
  }

  test('a second import adds no session', () => {
    assertForAllSamples((samples) => {
      const sessions = importSamples(samples).newSessions;

      expect(importSamples(samples, { sessions }).newSessions).toEqual([]);
    });
  });

  test('an import after the deletion of every imported session adds no session', () => {
    assertForAllSamples((samples) => {
      const deletedStarts = importSamples(samples).newSessions.map(({ startedAt }) => startedAt);

      expect(importSamples(samples, { deletedStarts }).newSessions).toEqual([]);
    });
  });
});

describe('an imported session', () => {
  test('is completed with durationSec 30 and targetSec 120', () => {
    expect(importSamples([buildSample(0, 30)]).newSessions).toMatchObject([{ completed: true }]);
  });

  test('has utcOffsetMin 120 for a July sample that is imported in January', () => {
    expect(importSamples([buildSample(0)]).newSessions).toMatchObject([{ utcOffsetMin: 120 }]);
  });

  test.each([
    [0, 0],
    [120, 119.6],
    [600, 7200],
  ])('has durationSec %i for a sample of %d s', (expectedDurationSec, durationSec) => {
    expect(listImportedDurations([buildSample(0, durationSec)])).toEqual([expectedDurationSec]);
  });
});
