// A draft is `{ plan, reminders, careDayIndexes }`: the answers before they are stored.
// `careDayIndexes` maps each kind of care to the day on which it was last done, or to null.
import { CARE_KINDS, CARE_REMINDER_KINDS } from './care';
import { formatIsoDate } from './days';
import { DEFAULT_PLAN, getRecommendedTargetSec } from './plan';
import { DEFAULT_REMINDERS } from './reminders';

export function createDraft(todayIndex) {
  return {
    plan: DEFAULT_PLAN,
    reminders: DEFAULT_REMINDERS,
    careDayIndexes: { brush_replaced: todayIndex, dentist_visit: null },
  };
}

/** Applies `changes` to `plan`. `targetSec` follows the recommendation unless it was customized. */
export function applyPlanChanges(plan, changes) {
  const isTargetCustomized = plan.targetSec !== getRecommendedTargetSec(plan);
  const nextPlan = { ...plan, ...changes };
  if (isTargetCustomized || 'targetSec' in changes) return nextPlan;
  return { ...nextPlan, targetSec: getRecommendedTargetSec(nextPlan) };
}

/** Returns the draft's reminders, enabled for each planned time, for care, and for floss if chosen. */
export function buildInitialReminders({ plan, reminders }) {
  const enabledKinds = [...plan.brushingTimes, ...Object.values(CARE_REMINDER_KINDS)];
  if (plan.flossGoal === 'daily' && reminders.floss.enabled) enabledKinds.push('floss');
  return Object.fromEntries(
    Object.entries(reminders).map(([kind, reminder]) => [
      kind,
      { ...reminder, enabled: enabledKinds.includes(kind) },
    ]),
  );
}

/** Returns one care record for each date in the draft. */
export function buildInitialCareRecords({ careDayIndexes }, { createId, todayIndex }) {
  return CARE_KINDS.filter((kind) => careDayIndexes[kind] !== null).map((kind) => ({
    id: createId(),
    kind,
    date: formatIsoDate(careDayIndexes[kind]),
    note: null,
    ...(kind === 'brush_replaced' && careDayIndexes[kind] === todayIndex && { isAssumed: true }),
  }));
}
