import * as fc from 'fast-check';

import { SECOND_MS } from '../../../src/domain/days';
import { mergeSessions } from '../../../src/domain/sessionMerge';
import { buildIncompleteSession, buildSession } from '../../utils/sessions';

const IMPORTED_AT = '2027-01-21T10:00:00.000Z';
const EDITED_AT = '2027-01-22T10:00:00.000Z';
const session = buildSession('2027-01-20T08:00');
const editedSession = { ...session, flossed: true, updatedAt: EDITED_AT };

function buildImportedSession(id, wallClockTime = '2027-01-20T08:00') {
  return buildSession(wallClockTime, {
    id,
    source: 'health',
    healthSampleId: `sample-${wallClockTime}`,
    createdAt: IMPORTED_AT,
    updatedAt: IMPORTED_AT,
  });
}

test('keeps every session that is in only one of the lists', () => {
  const newerSession = buildSession('2027-01-21T08:00');

  expect(mergeSessions([newerSession], [session])).toEqual([newerSession, session]);
});

describe('for copies with the same id', () => {
  test('keeps the local copy when its updatedAt is later', () => {
    expect(mergeSessions([editedSession], [session])).toEqual([editedSession]);
  });

  test('keeps the restored copy when its updatedAt is later', () => {
    expect(mergeSessions([session], [editedSession])).toEqual([editedSession]);
  });

  test('keeps a healthSampleId that only the older copy has', () => {
    const [merged] = mergeSessions([{ ...session, healthSampleId: 'sample' }], [editedSession]);

    expect(merged.healthSampleId).toBe('sample');
  });

  test('adds one session when restoredSessions has both copies', () => {
    expect(mergeSessions([], [session, session])).toEqual([session]);
  });
});

describe('for copies with different ids', () => {
  test('keeps the local session when both are imports of one sample', () => {
    const local = buildImportedSession('local');

    expect(mergeSessions([local], [buildImportedSession('restored')])).toEqual([local]);
  });

  test('replaces an unedited local import with the restored timer session', () => {
    const original = { ...session, flossed: true };

    expect(mergeSessions([buildImportedSession('local')], [original])).toEqual([original]);
  });

  test('copies flossed from an edited import to the timer session', () => {
    const local = { ...buildImportedSession('local'), flossed: true, updatedAt: EDITED_AT };

    expect(mergeSessions([local], [session])).toEqual([editedSession]);
  });

  test('does not copy the healthSampleId of an import to the timer session', () => {
    expect(mergeSessions([session], [buildImportedSession('restored')])).toEqual([session]);
  });

  test.each([
    ['07:58:59', 2],
    ['07:59:00', 1],
    ['08:03:00', 1],
    ['08:03:01', 2],
  ])('merges a 120 s session at 08:00:00 and an import at %s into %i', (time, expectedCount) => {
    const restored = buildImportedSession('restored', `2027-01-20T${time}`);

    expect(mergeSessions([session], [restored])).toHaveLength(expectedCount);
  });

  test('keeps two sessions with equal startedAt when neither is imported', () => {
    expect(mergeSessions([session], [{ ...session, id: 'other' }])).toHaveLength(2);
  });
});

describe('for any two overlapping histories', () => {
  const entryArbitrary = fc.record({
    startSec: fc.integer({ min: 0, max: 400 }),
    source: fc.constantFrom('app', 'manual', 'health'),
    flossed: fc.boolean(),
    isLocal: fc.boolean(),
    isRestored: fc.boolean(),
  });

  function assertForAllHistories(assertProperty) {
    const property = fc.property(fc.array(entryArbitrary), (entries) => {
      const sessions = entries.map(({ startSec, source, flossed }, entryIndex) =>
        buildSession(Date.now() + startSec * SECOND_MS, {
          id: `id-${entryIndex}`,
          source,
          flossed,
        }),
      );
      assertProperty(
        sessions.filter((_, entryIndex) => entries[entryIndex].isLocal),
        sessions.filter((_, entryIndex) => entries[entryIndex].isRestored),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  test('a second merge changes nothing', () => {
    assertForAllHistories((localSessions, restoredSessions) => {
      const mergedSessions = mergeSessions(localSessions, restoredSessions);

      expect(mergeSessions(mergedSessions, restoredSessions)).toEqual(mergedSessions);
    });
  });

  test('every timer and manual session is kept exactly once', () => {
    const listRecordedIds = (sessions) =>
      sessions
        .filter(({ source }) => source !== 'health')
        .map(({ id }) => id)
        .sort();

    assertForAllHistories((localSessions, restoredSessions) => {
      const expectedIds = listRecordedIds([...new Set([...localSessions, ...restoredSessions])]);

      expect(listRecordedIds(mergeSessions(localSessions, restoredSessions))).toEqual(expectedIds);
    });
  });
});

test('keeps a completed import beside an incomplete timer session with the same start', () => {
  const imported = buildImportedSession('local');
  const incomplete = buildIncompleteSession('2027-01-20T08:00');

  expect(mergeSessions([imported], [incomplete])).toEqual([imported, incomplete]);
});

test('takes dayStartHour from the edited copy of an import', () => {
  const local = buildImportedSession('local', '2027-01-20T00:30');
  const moved = { ...local, id: 'restored', dayStartHour: 4, updatedAt: EDITED_AT };

  expect(mergeSessions([local], [moved])).toMatchObject([{ id: 'local', dayStartHour: 4 }]);
});
