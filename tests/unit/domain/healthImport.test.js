import * as fc from 'fast-check';

import { classifySamples, createImportedSession } from '../../../src/domain/healthImport';
import { buildSession } from '../../utils/sessions';

const BASE_TIME = '2026-07-10T08:00';

function buildSample(offsetSec, durationSec = 120) {
  const startMs = Date.parse(BASE_TIME) + offsetSec * 1000;
  return {
    id: `sample-${offsetSec}`,
    startDate: new Date(startMs),
    endDate: new Date(startMs + durationSec * 1000),
  };
}

function importSample(sample) {
  return createImportedSession(sample, { id: sample.id, targetSec: 120, now: new Date() });
}

function findNewSamples(samples, { sessions = [], deletedStarts = [] } = {}) {
  return classifySamples(samples, { sessions, deletedStarts }).newSamples;
}

describe('classifySamples', () => {
  test.each([
    [-61, 1],
    [-60, 0],
    [60, 0],
    [61, 1],
  ])('a start %i s from a session yields %i new samples', (offsetSec, expectedCount) => {
    const sessions = [buildSession(BASE_TIME)];

    expect(findNewSamples([buildSample(offsetSec)], { sessions })).toHaveLength(expectedCount);
  });

  test('a known sample id is a duplicate at any start', () => {
    const sample = buildSample(3600);
    const sessions = [buildSession(BASE_TIME, { healthSampleId: sample.id })];

    expect(findNewSamples([sample], { sessions })).toEqual([]);
  });

  test('within one import, only a new sample makes a later one a duplicate', () => {
    const samples = [buildSample(100), buildSample(0), buildSample(50)];

    expect(findNewSamples(samples)).toEqual([buildSample(0), buildSample(100)]);
  });

  describe('for any samples and sessions', () => {
    const samplesArbitrary = fc
      .uniqueArray(fc.integer({ min: 0, max: 1500 }))
      .map((offsetsSec) => offsetsSec.map((offsetSec) => buildSample(offsetSec)));
    const sessionsArbitrary = samplesArbitrary.map((samples) =>
      samples.map((sample) => buildSession(sample.startDate.toISOString())),
    );

    function assertProperty(checkProperty) {
      fc.assert(fc.property(samplesArbitrary, sessionsArbitrary, checkProperty), { seed: 6 });
    }

    function applyImport(samples, sessions) {
      return [...sessions, ...findNewSamples(samples, { sessions }).map(importSample)];
    }

    test('no other session starts within 60 s of an imported one', () => {
      assertProperty((samples, sessions) => {
        const startsMs = applyImport(samples, sessions).map(({ startedAt }) =>
          Date.parse(startedAt),
        );

        for (const { startDate } of findNewSamples(samples, { sessions })) {
          expect(
            startsMs.filter((startMs) => Math.abs(startMs - startDate) <= 60_000),
          ).toHaveLength(1);
        }
      });
    });

    test('a second import adds nothing', () => {
      assertProperty((samples, sessions) => {
        expect(findNewSamples(samples, { sessions: applyImport(samples, sessions) })).toEqual([]);
      });
    });

    test('an import after deleting every session adds nothing', () => {
      assertProperty((samples, sessions) => {
        const deletedStarts = applyImport(samples, sessions).map((session) => session.startedAt);

        expect(findNewSamples(samples, { deletedStarts })).toEqual([]);
      });
    });
  });
});

describe('createImportedSession', () => {
  test('completes a session that is shorter than the target', () => {
    expect(importSample(buildSample(0, 30))).toMatchObject({ durationSec: 30, completed: true });
  });

  test('uses the UTC offset at the start of the sample', () => {
    expect(importSample(buildSample(0)).utcOffsetMin).toBe(120);
  });

  test.each([
    [0, 0],
    [119.6, 120],
    [7200, 600],
  ])('stores a duration of %d s as %i s', (durationSec, expectedDurationSec) => {
    expect(importSample(buildSample(0, durationSec)).durationSec).toBe(expectedDurationSec);
  });
});
