import { parseIsoDate } from '../../../src/domain/days';
import {
  applyPlanChanges,
  buildInitialCareRecords,
  buildInitialReminders,
  createDraft,
} from '../../../src/domain/onboarding';
import { DEFAULT_PLAN } from '../../../src/domain/plan';

const draft = createDraft(parseIsoDate('2027-01-22'));

describe('applyPlanChanges', () => {
  test('adding braces raises the duration to 150 s', () => {
    expect(applyPlanChanges(DEFAULT_PLAN, { braces: true }).targetSec).toBe(150);
  });

  test('removing braces returns the duration to 120 s', () => {
    const plan = { ...DEFAULT_PLAN, braces: true, targetSec: 150 };

    expect(applyPlanChanges(plan, { braces: false }).targetSec).toBe(120);
  });

  test('an explicit duration overrides the recommendation', () => {
    expect(applyPlanChanges(DEFAULT_PLAN, { targetSec: 180 }).targetSec).toBe(180);
  });

  test('a customized duration survives a changed answer', () => {
    const plan = { ...DEFAULT_PLAN, targetSec: 180 };

    expect(applyPlanChanges(plan, { braces: true }).targetSec).toBe(180);
  });
});

test('buildInitialReminders enables the planned times and both care reminders', () => {
  const plan = { ...DEFAULT_PLAN, brushingTimes: ['afternoon'] };

  expect(buildInitialReminders({ ...draft, plan })).toMatchObject({
    morning: { enabled: false },
    afternoon: { enabled: true, time: '13:00' },
    evening: { enabled: false },
    brush_replace: { enabled: true, intervalDays: 90 },
    dentist: { enabled: true, intervalMonths: 6 },
  });
});

test('buildInitialCareRecords omits a kind that has no date', () => {
  expect(buildInitialCareRecords(draft, { createId: () => 'record-1' })).toEqual([
    { id: 'record-1', kind: 'brush_replaced', date: '2027-01-22', note: null },
  ]);
});
