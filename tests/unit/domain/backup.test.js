import { getRestoreChanges, summarizeBackupSessions } from '../../../src/domain/backup';
import { parseIsoDate } from '../../../src/domain/days';
import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences';
import { DEFAULT_REMINDERS } from '../../../src/domain/reminders';
import { buildAchievement } from '../../utils/achievements';
import { buildCollections, buildTestBackup } from '../../utils/backups';
import { buildBrushRecord, buildVisitRecord } from '../../utils/care';
import { buildDailySessions, buildSession } from '../../utils/sessions';

/** Restores a backup of `restoredCollections`, exported on 22 January, over `localCollections`. */
function restoreCollections(localCollections, restoredCollections) {
  const backup = buildTestBackup(restoredCollections);
  return getRestoreChanges(buildCollections(localCollections), backup, new Date());
}

function restoreCollection(name, localValue, restoredValue) {
  return restoreCollections({ [name]: localValue }, { [name]: restoredValue })[name];
}

describe('careRecords', () => {
  const visit = buildVisitRecord('2026-11-03');

  test.each([
    ['kind', { kind: 'brush_replaced' }],
    ['date', { date: '2026-05-03' }],
  ])('a restored record with another %s is added', (_, difference) => {
    const restored = { ...visit, id: 'restored', ...difference };

    expect(restoreCollection('careRecords', [visit], [restored])).toEqual([visit, restored]);
  });

  test('a restored record that differs only in id is not added', () => {
    const restored = { ...visit, id: 'restored' };

    expect(restoreCollection('careRecords', [visit], [restored])).toEqual([visit]);
  });

  test('a local record with a null note takes the note of its duplicate', () => {
    const restored = { ...visit, id: 'restored', note: 'No cavities' };

    expect(restoreCollection('careRecords', [visit], [restored])[0].note).toBe('No cavities');
  });

  test('a restored record does not overwrite the local record with its id', () => {
    const restored = { ...visit, date: '2026-11-01', note: 'Filling' };

    expect(restoreCollection('careRecords', [visit], [restored])).toEqual([visit]);
  });

  test('two restored records of one kind and date are both kept', () => {
    const restored = [visit, { ...visit, id: 'second', note: 'Filling' }];

    expect(restoreCollection('careRecords', [visit], restored)).toEqual(restored);
  });
});

describe('a local brush record', () => {
  const restoredBrush = buildBrushRecord('2026-12-01');
  const buildAssumedRecord = (date) => ({ ...buildBrushRecord(date), isAssumed: true });

  test('with isAssumed, dated 30 days after exportedAt, is replaced', () => {
    const local = buildAssumedRecord('2027-02-21');

    expect(restoreCollection('careRecords', [local], [restoredBrush])).toEqual([restoredBrush]);
  });

  test.each([
    ['it is dated 31 days after exportedAt', buildAssumedRecord('2027-02-22'), restoredBrush],
    ['it lacks isAssumed', buildBrushRecord('2027-01-22'), restoredBrush],
    [
      'the backup has no brush record',
      buildAssumedRecord('2027-01-22'),
      buildVisitRecord('2026-11-03'),
    ],
  ])('is kept when %s', (_, local, restored) => {
    expect(restoreCollection('careRecords', [local], [restored])).toEqual([local, restored]);
  });
});

test.each([
  ['2027-03-01', '2027-02-01', '2027-03-01'],
  ['2027-03-01', null, '2027-03-01'],
  [null, '2027-02-01', '2027-02-01'],
])('dentistAppointment dates %s (local) and %s (restored) give %s', (local, restored, expected) => {
  const { date } = restoreCollection('dentistAppointment', { date: local }, { date: restored });

  expect(date).toBe(expected);
});

test('flossDates merge as a union', () => {
  const local = ['2027-01-19', '2027-01-20'];
  const restored = ['2027-01-20', '2027-01-21'];

  expect(restoreCollection('flossDates', local, restored)).toEqual([...local, '2027-01-21']);
});

describe('achievements', () => {
  const earlier = buildAchievement('streak7', { unlockedAt: '2026-03-01T08:00:00.000Z' });
  const later = buildAchievement('streak7', { unlockedAt: '2027-01-10T08:00:00.000Z' });

  test.each([
    ['local', earlier, later],
    ['restored', later, earlier],
  ])('the earlier unlockedAt is kept when it is the %s one', (_, local, restored) => {
    expect(restoreCollection('achievements', [local], [restored])).toEqual([earlier]);
  });

  test('an unseen restored achievement is stored as seen', () => {
    expect(restoreCollection('achievements', [], [{ ...earlier, seen: false }])).toEqual([earlier]);
  });

  test('an unseen local achievement that the backup lacks stays unseen', () => {
    const unseen = { ...later, seen: false };

    expect(restoreCollection('achievements', [unseen], [])).toEqual([unseen]);
  });
});

describe('milestones', () => {
  /** Builds the collections of a 3-day run that ends on `date`. */
  function buildRun(date, seen = true) {
    return { sessions: buildDailySessions(date, 3), milestones: [{ dayCount: 3, date, seen }] };
  }

  test.each([
    ['2027-01-12', '2027-01-15'],
    ['2027-01-15', '2027-01-12'],
  ])('dated %s (local) and %s (restored) in one run merge into the earlier', (local, restored) => {
    const { milestones } = restoreCollections(buildRun(local), buildRun(restored));

    expect(milestones).toEqual([{ dayCount: 3, date: '2027-01-12', seen: true }]);
  });

  test('of one dayCount in separate runs are both kept', () => {
    const { milestones } = restoreCollections(buildRun('2027-01-20'), buildRun('2027-01-12'));

    expect(milestones.map(({ date }) => date)).toEqual(['2027-01-20', '2027-01-12']);
  });

  test('that are unseen in the backup are stored as seen', () => {
    const { milestones } = restoreCollections({}, buildRun('2027-01-22', false));

    expect(milestones).toMatchObject([{ seen: true }]);
  });

  test('that only the merged run reaches are stored as seen', () => {
    const { milestones } = restoreCollections(
      { sessions: buildDailySessions('2027-01-22', 1) },
      { sessions: buildDailySessions('2027-01-21', 2) },
    );

    expect(milestones).toEqual([{ dayCount: 3, date: '2027-01-22', seen: true }]);
  });
});

describe('settings', () => {
  function restorePreferences(localChanges, restoredChanges) {
    return restoreCollection(
      'preferences',
      { ...DEFAULT_PREFERENCES, ...localChanges },
      { ...DEFAULT_PREFERENCES, ...restoredChanges },
    );
  }

  test('the restored plan replaces the local plan', () => {
    const local = { ...DEFAULT_PLAN, braces: true };
    const restored = { ...DEFAULT_PLAN, targetSec: 180 };

    expect(restoreCollection('plan', local, restored)).toEqual(restored);
  });

  test.each([true, false])('a local healthSyncEnabled of %s is kept', (healthSyncEnabled) => {
    const restored = { healthSyncEnabled: !healthSyncEnabled };

    expect(restorePreferences({ healthSyncEnabled }, restored)).toMatchObject({
      healthSyncEnabled,
    });
  });

  test.each([
    ['fr', null, 'fr'],
    ['fr', 'de', 'de'],
  ])('the languages %s (local) and %s (restored) give %s', (local, restored, expected) => {
    expect(restorePreferences({ language: local }, { language: restored }).language).toBe(expected);
  });

  test('a restored reminder has empty scheduledIds', () => {
    const morning = { enabled: true, scheduledIds: ['morning'], time: '06:45' };
    const backup = { ...buildTestBackup(), reminders: { ...DEFAULT_REMINDERS, morning } };

    const { reminders } = getRestoreChanges(buildCollections(), backup, new Date());

    expect(reminders.morning).toEqual({ enabled: true, scheduledIds: [], time: '06:45' });
  });
});

test('summarizeBackupSessions returns the day range, addedCount and existingCount', () => {
  const sessions = ['2027-01-20', '2026-12-31', '2027-01-05'].map((date) =>
    buildSession(`${date}T08:00`),
  );

  expect(summarizeBackupSessions(buildTestBackup({ sessions }), [sessions[0]])).toEqual({
    firstDayIndex: parseIsoDate('2026-12-31'),
    lastDayIndex: parseIsoDate('2027-01-20'),
    addedCount: 2,
    existingCount: 1,
  });
});
