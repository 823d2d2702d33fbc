import { MILESTONE_DAY_COUNTS } from './milestones';

/**
 * @typedef {object} Run Consecutive days. The indexes are null when `dayCount` is 0.
 * @property {number} dayCount
 * @property {?number} firstDayIndex
 * @property {?number} lastDayIndex
 */

const EMPTY_RUN = { dayCount: 0, firstDayIndex: null, lastDayIndex: null };

function listRuns(dayIndexes) {
  const runs = [];
  let run;
  for (const dayIndex of dayIndexes) {
    if (run?.lastDayIndex !== dayIndex - 1) {
      run = { dayCount: 0, firstDayIndex: dayIndex, lastDayIndex: dayIndex };
      runs.push(run);
    }
    run.dayCount += 1;
    run.lastDayIndex = dayIndex;
  }
  return runs;
}

/**
 * Returns `{ all, current, longest }` for `dayIndexes`, which is ascending and has no duplicates.
 * Of equally long runs, the latest is `longest`.
 */
export function findStreakRuns(dayIndexes, todayIndex) {
  // A run can end after todayIndex when utcOffsetMin decreases. Only a wrong clock starts one there.
  const all = listRuns(dayIndexes).filter((run) => run.firstDayIndex <= todayIndex);
  return {
    all,
    current: all.find((run) => run.lastDayIndex >= todayIndex - 1) ?? EMPTY_RUN,
    longest: all.reduce(
      (longest, run) => (run.dayCount >= longest.dayCount ? run : longest),
      EMPTY_RUN,
    ),
  };
}

/** Returns the highest milestone above `previousStreak` and at most `currentStreak`, or null. */
export function getCrossedMilestone(previousStreak, currentStreak) {
  const crossedMilestones = MILESTONE_DAY_COUNTS.filter(
    (milestone) => previousStreak < milestone && milestone <= currentStreak,
  );
  return crossedMilestones.at(-1) ?? null;
}
