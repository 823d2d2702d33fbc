import { containsDay, DAYS_PER_YEAR, formatIsoDate, haveOverlap, parseIsoDate } from './days';

/**
 * @typedef {object} Milestone A streak length that one run reached. It is never revoked.
 * @property {number} dayCount One of MILESTONE_DAY_COUNTS.
 * @property {string} date The `YYYY-MM-DD` day on which the run reached `dayCount`.
 * @property {boolean} seen False until its celebration is closed.
 */

export const MILESTONE_DAY_COUNTS = [3, 7, 14, 30, 60, 100, 365];

/**
 * Returns the next `goal` of `streak`, a milestone or else the next whole year, with the `progress`
 * toward it from 0 to 1, and the `yearCount` that `streak` has completed. `progress` is 1 on the day
 * that completes a year.
 */
export function getStreakGoal(streak) {
  const yearCount = Math.floor(streak / DAYS_PER_YEAR);
  const start = yearCount * DAYS_PER_YEAR;
  const goal = MILESTONE_DAY_COUNTS.find((dayCount) => dayCount > streak) ?? start + DAYS_PER_YEAR;
  const isWholeYear = yearCount > 0 && streak === start;
  return { goal, progress: isWholeYear ? 1 : (streak - start) / (goal - start), yearCount };
}

/** Returns the element of `runs` that contains the date of `milestone`, or undefined. */
export function findMilestoneRun(milestone, runs) {
  const dayIndex = parseIsoDate(milestone.date);
  return runs.find((run) => containsDay(run, dayIndex));
}

/**
 * Lists, as seen, the milestones that `runs` reach and neither `previousRuns` nor `milestones` have.
 * A run that a deletion split off is shorter than its previous run, so it gets none.
 */
export function listNewMilestones(milestones, { previousRuns, runs }) {
  const previousDayCounts = new Map(previousRuns.map((run) => [run.firstDayIndex, run.dayCount]));
  const changedRuns = runs.filter(
    (run) => previousDayCounts.get(run.firstDayIndex) !== run.dayCount,
  );

  return changedRuns.flatMap((run) => {
    const overlappingRuns = previousRuns.filter((previousRun) => haveOverlap(previousRun, run));
    const previousDayCount = Math.max(0, ...overlappingRuns.map(({ dayCount }) => dayCount));
    const storedDayCounts = milestones
      .filter((milestone) => containsDay(run, parseIsoDate(milestone.date)))
      .map(({ dayCount }) => dayCount);
    return MILESTONE_DAY_COUNTS.filter(
      (dayCount) => previousDayCount < dayCount && dayCount <= run.dayCount,
    )
      .filter((dayCount) => !storedDayCounts.includes(dayCount))
      .map((dayCount) => ({
        dayCount,
        date: formatIsoDate(run.firstDayIndex + dayCount - 1),
        seen: true,
      }));
  });
}

/** Keeps one milestone per `dayCount` and run: the earliest, and the local one of equals. */
export function mergeMilestones(localMilestones, restoredMilestones, runs) {
  const milestonesByKey = new Map();
  const seenMilestones = restoredMilestones.map((milestone) => ({ ...milestone, seen: true }));
  for (const milestone of [...localMilestones, ...seenMilestones]) {
    const runKey = findMilestoneRun(milestone, runs)?.firstDayIndex ?? milestone.date;
    const key = `${milestone.dayCount}.${runKey}`;
    const duplicate = milestonesByKey.get(key);
    if (!duplicate || milestone.date < duplicate.date) milestonesByKey.set(key, milestone);
  }
  return [...milestonesByKey.values()];
}

/**
 * Returns `milestones` with those that a change from `previousRuns` to `runs` reaches. Both are
 * results of findStreakRuns. Only the highest new milestone of the current run is unseen.
 */
export function addReachedMilestones(milestones, previousRuns, runs) {
  const newMilestones = listNewMilestones(milestones, {
    previousRuns: previousRuns.all,
    runs: runs.all,
  });
  if (newMilestones.length === 0) return milestones;

  const allMilestones = [...milestones, ...newMilestones];
  const highest = newMilestones.findLast((milestone) =>
    findMilestoneRun(milestone, [runs.current]),
  );
  if (!highest) return allMilestones;
  return allMilestones.map((milestone) => ({ ...milestone, seen: milestone !== highest }));
}
