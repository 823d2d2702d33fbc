import { getRestoreChanges, summarizeBackupSessions } from '../../../src/domain/backup';
import { parseIsoDate } from '../../../src/domain/days';
import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences';
import { DEFAULT_REMINDERS } from '../../../src/domain/reminders';
import { buildCollections, buildTestBackup } from '../../utils/backups';
import { buildSession } from '../../utils/sessions';

function restoreCollection(name, localValue, restoredValue) {
  const backup = buildTestBackup({ [name]: restoredValue });
  return getRestoreChanges(buildCollections({ [name]: localValue }), backup, new Date())[name];
}

describe('care records', () => {
  const visit = { id: 'local', kind: 'dentist_visit', date: '2026-11-03', note: null };

  test.each([
    ['kind', { kind: 'brush_replaced' }],
    ['date', { date: '2026-05-03' }],
  ])('a record with another %s is added', (_, difference) => {
    const restored = { ...visit, id: 'restored', ...difference };

    expect(restoreCollection('careRecords', [visit], [restored])).toEqual([visit, restored]);
  });

  test('the same kind and date under another id is not added', () => {
    expect(restoreCollection('careRecords', [visit], [{ ...visit, id: 'restored' }])).toEqual([
      visit,
    ]);
  });

  test('a record without a note takes the note of its duplicate', () => {
    const restored = { ...visit, id: 'restored', note: 'No cavities' };

    expect(restoreCollection('careRecords', [visit], [restored])[0].note).toBe('No cavities');
  });

  test('a local edit is kept', () => {
    const restored = { ...visit, date: '2026-11-01', note: 'Removed since' };

    expect(restoreCollection('careRecords', [visit], [restored])).toEqual([visit]);
  });

  test('two records of one day both return', () => {
    const secondVisit = { ...visit, id: 'second', note: 'Filling' };

    expect(restoreCollection('careRecords', [visit], [visit, secondVisit])).toEqual([
      visit,
      secondVisit,
    ]);
  });
});

describe('badges', () => {
  const earlier = {
    id: 'streak7',
    category: 'streak',
    threshold: 7,
    unlockedAt: '2026-03-01T08:00:00.000Z',
    seen: true,
  };
  const later = { ...earlier, unlockedAt: '2027-01-10T08:00:00.000Z' };

  test.each([
    ['local', earlier, later],
    ['restored', later, earlier],
  ])('the earlier unlock date is kept when it is the %s one', (_, local, restored) => {
    expect(restoreCollection('achievements', [local], [restored])).toEqual([earlier]);
  });

  test('a restored badge counts as seen', () => {
    expect(restoreCollection('achievements', [], [{ ...earlier, seen: false }])).toEqual([earlier]);
  });

  test('a badge that the backup lacks is unchanged', () => {
    const unseen = { ...later, seen: false };

    expect(restoreCollection('achievements', [unseen], [])).toEqual([unseen]);
  });
});

describe('settings', () => {
  test('the plan is replaced', () => {
    const restored = { ...DEFAULT_PLAN, targetSec: 180 };

    expect(restoreCollection('plan', { ...DEFAULT_PLAN, braces: true }, restored)).toEqual(
      restored,
    );
  });

  test.each([true, false])('healthSyncEnabled stays %s', (healthSyncEnabled) => {
    const local = { ...DEFAULT_PREFERENCES, healthSyncEnabled };
    const restored = { ...DEFAULT_PREFERENCES, healthSyncEnabled: !healthSyncEnabled };

    expect(restoreCollection('preferences', local, restored)).toMatchObject({ healthSyncEnabled });
  });

  test('restored reminders have no scheduled ids', () => {
    const morning = { enabled: true, scheduledIds: ['morning'], time: '06:45' };
    const backup = { ...buildTestBackup(), reminders: { ...DEFAULT_REMINDERS, morning } };

    const { reminders } = getRestoreChanges(buildCollections(), backup, new Date());

    expect(reminders.morning).toEqual({ enabled: true, scheduledIds: [], time: '06:45' });
  });
});

test('the summary has the date range and the number of added and existing sessions', () => {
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
