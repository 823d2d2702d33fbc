import { parseIsoDate } from '../../../src/domain/days';
import {
  applyPlanChanges,
  buildInitialCareRecords,
  buildInitialReminders,
  createDraft,
} from '../../../src/domain/onboarding';
import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { buildReminders } from '../../utils/care';

const todayIndex = parseIsoDate('2027-01-22');
const draft = createDraft(todayIndex);

describe('applyPlanChanges', () => {
  test('sets targetSec to 150 when braces becomes true', () => {
    expect(applyPlanChanges(DEFAULT_PLAN, { braces: true }).targetSec).toBe(150);
  });

  test('sets targetSec to 120 when braces becomes false', () => {
    const plan = { ...DEFAULT_PLAN, braces: true, targetSec: 150 };

    expect(applyPlanChanges(plan, { braces: false }).targetSec).toBe(120);
  });

  test('applies a targetSec in changes instead of the recommendation', () => {
    expect(applyPlanChanges(DEFAULT_PLAN, { targetSec: 180 }).targetSec).toBe(180);
  });

  test('keeps a customized targetSec when braces changes', () => {
    const plan = { ...DEFAULT_PLAN, targetSec: 180 };

    expect(applyPlanChanges(plan, { braces: true }).targetSec).toBe(180);
  });
});

describe('buildInitialReminders', () => {
  test('enables only brushingTimes and both care reminders by default', () => {
    const plan = { ...DEFAULT_PLAN, brushingTimes: ['afternoon'] };

    expect(buildInitialReminders({ ...draft, plan })).toMatchObject({
      morning: { enabled: false },
      afternoon: { enabled: true, time: '13:00' },
      evening: { enabled: false },
      floss: { enabled: false },
      brush_replace: { enabled: true, intervalDays: 90 },
      dentist: { enabled: true, intervalMonths: 6 },
    });
  });

  test.each([
    ['daily', true],
    ['none', false],
  ])('with flossGoal %s, a selected floss reminder has enabled %s', (flossGoal, expected) => {
    const plan = { ...DEFAULT_PLAN, flossGoal };

    const { floss } = buildInitialReminders({ plan, reminders: buildReminders(['floss']) });

    expect(floss.enabled).toBe(expected);
  });
});

describe('buildInitialCareRecords', () => {
  const options = { createId: () => 'record-1', todayIndex };

  test('returns only a brush record with isAssumed for the default draft', () => {
    expect(buildInitialCareRecords(draft, options)).toEqual([
      { id: 'record-1', kind: 'brush_replaced', date: '2027-01-22', note: null, isAssumed: true },
    ]);
  });

  test('omits isAssumed for an earlier brush date and for a dentist visit', () => {
    const careDayIndexes = { brush_replaced: todayIndex - 1, dentist_visit: todayIndex };

    expect(buildInitialCareRecords({ careDayIndexes }, options)).toEqual([
      { id: 'record-1', kind: 'brush_replaced', date: '2027-01-21', note: null },
      { id: 'record-1', kind: 'dentist_visit', date: '2027-01-22', note: null },
    ]);
  });
});
