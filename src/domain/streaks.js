const STREAK_MILESTONES = [3, 7, 14, 30, 60, 100, 365];

const EMPTY_RUN = { dayCount: 0, firstDayIndex: null, lastDayIndex: null };

function createRun(dayCount, lastDayIndex) {
  return { dayCount, firstDayIndex: lastDayIndex - dayCount + 1, lastDayIndex };
}

/**
 * Returns the current and the longest run of consecutive days in `dayIndexes`, which is ascending
 * and has no duplicates. Of equally long runs, the latest is the longest.
 */
export function findStreakRuns(dayIndexes, todayIndex) {
  if (dayIndexes.length === 0) return { current: EMPTY_RUN, longest: EMPTY_RUN };

  let dayCount = 0;
  let lastDayIndex = -Infinity;
  let longestDayCount = 0;
  let longestLastDayIndex = null;
  for (const dayIndex of dayIndexes) {
    dayCount = dayIndex === lastDayIndex + 1 ? dayCount + 1 : 1;
    lastDayIndex = dayIndex;
    if (dayCount >= longestDayCount) {
      longestDayCount = dayCount;
      longestLastDayIndex = dayIndex;
    }
  }

  // After westward travel, lastDayIndex can be later than todayIndex.
  const isCurrent = lastDayIndex >= todayIndex - 1;
  return {
    current: isCurrent ? createRun(dayCount, lastDayIndex) : EMPTY_RUN,
    longest: createRun(longestDayCount, longestLastDayIndex),
  };
}

/** Returns the highest milestone above `previousStreak` and at most `currentStreak`, or null. */
export function getCrossedMilestone(previousStreak, currentStreak) {
  const crossedMilestones = STREAK_MILESTONES.filter(
    (milestone) => previousStreak < milestone && milestone <= currentStreak,
  );
  return crossedMilestones.at(-1) ?? null;
}

/** Returns the lowest milestone above `streak`, or null after the last one. */
export function getNextMilestone(streak) {
  return STREAK_MILESTONES.find((milestone) => milestone > streak) ?? null;
}
