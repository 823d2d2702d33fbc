import { haveOverlap, listDayIndexes } from './days';

/**
 * @typedef {object} Run Consecutive days. The indexes are null when `dayCount` is 0.
 * @property {number} dayCount
 * @property {?number} firstDayIndex
 * @property {?number} lastDayIndex
 */

const MIN_GAP_RUN_DAY_COUNT = 3;
const MAX_GAP_DAY_COUNT = 2;
const MAX_GAP_AGE_DAYS = 3;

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

/** Returns the element of `runs` that includes `todayIndex` or the day before, or an empty run. */
export function findCurrentRun(runs, todayIndex) {
  const recentDays = { firstDayIndex: todayIndex - 1, lastDayIndex: todayIndex };
  return runs.findLast((run) => haveOverlap(run, recentDays)) ?? EMPTY_RUN;
}

/**
 * Returns the runs of `dayIndexes`, which is ascending and has no duplicates. `all` omits the runs
 * that start after today. Of equally long runs, the latest is `longest`.
 */
export function findStreakRuns(dayIndexes, todayIndex) {
  const includingFuture = listRuns(dayIndexes);
  // A run can end after todayIndex when utcOffsetMin decreases, and still counts in full.
  const all = includingFuture.filter((run) => run.firstDayIndex <= todayIndex);
  return {
    includingFuture,
    all,
    current: findCurrentRun(all, todayIndex),
    longest: all.reduce(
      (longest, run) => (run.dayCount >= longest.dayCount ? run : longest),
      EMPTY_RUN,
    ),
  };
}

/** Returns the length of the current run if it now includes a run that had ended, and otherwise null. */
export function getRestoredStreak(previousRuns, { current }) {
  const hasJoinedEndedRun = previousRuns.all.some(
    (run) => run !== previousRuns.current && run.dayCount > 1 && haveOverlap(run, current),
  );
  return hasJoinedEndedRun ? current.dayCount : null;
}

/** Returns the current streak that `statistics` would have if `dayIndex` were active. */
export function getStreakWithDay({ activeDayIndexes, todayIndex }, dayIndex) {
  const dayIndexes = [...new Set([...activeDayIndexes, dayIndex])].sort(
    (first, second) => first - second,
  );
  return findStreakRuns(dayIndexes, todayIndex).current.dayCount;
}

/**
 * Returns `{ endedRun, missedDayIndexes }` when one or two recent days separate a run of at least
 * MIN_GAP_RUN_DAY_COUNT from today or from the current run. Otherwise returns null.
 */
export function findStreakGap({ streakRuns: { all, current }, todayIndex }) {
  const endedRun = all.findLast((run) => run !== current);
  if (!endedRun || endedRun.dayCount < MIN_GAP_RUN_DAY_COUNT) return null;
  const firstDayIndex = endedRun.lastDayIndex + 1;
  if (firstDayIndex < todayIndex - MAX_GAP_AGE_DAYS) return null;

  const lastDayIndex = (current.firstDayIndex ?? todayIndex) - 1;
  const missedDayIndexes = listDayIndexes({ firstDayIndex, lastDayIndex });
  return missedDayIndexes.length <= MAX_GAP_DAY_COUNT ? { endedRun, missedDayIndexes } : null;
}
