import { BADGE_FAMILIES, BADGES, MILESTONE_BADGES } from './badges';
import { getDayIndex, getMonthStartIndex, parseIsoDate } from './days';
import { findMilestoneRun } from './milestones';

/**
 * @typedef {object} AchievementState One of BADGES or MILESTONE_BADGES, with the user's progress.
 * @property {string} id
 * @property {string} family
 * @property {number} tier
 * @property {number} threshold
 * @property {number} count The progress of the current attempt, out of `goal`.
 * @property {number} goal
 * @property {boolean} [isMonthMissed] True when this month can no longer be perfect.
 * @property {number[]} unlockDayIndexes Ascending. Only a milestone can have more than one.
 * @property {boolean} isUnlocked
 * @property {boolean} isUnseen True while its celebration is pending.
 */

/** Adds a record for each newly earned badge, and removes none. Without any, returns `achievements`. */
export function evaluateAchievements(achievements, statistics, now) {
  const unlockedIds = achievements.map((achievement) => achievement.id);
  const earnedBadges = BADGES.filter(
    ({ id, family, threshold }) =>
      !unlockedIds.includes(id) && BADGE_FAMILIES[family].getCount(statistics) >= threshold,
  );
  if (earnedBadges.length === 0) return achievements;

  const newAchievements = earnedBadges.map(({ id, family, threshold }) => ({
    id,
    category: BADGE_FAMILIES[family].category,
    threshold,
    unlockedAt: now.toISOString(),
    seen: false,
  }));
  return [...achievements, ...newAchievements];
}

// For the streak and perfectMonth families, `count` covers only the current run.
function getBadgeProgress({ family, threshold }, statistics) {
  const { currentStreak, monthToDate, streakRuns, todayIndex } = statistics;
  if (family === 'streak') return { count: currentStreak, goal: threshold };
  if (family !== 'perfectMonth')
    return { count: BADGE_FAMILIES[family].getCount(statistics), goal: threshold };

  const attemptStartIndex = streakRuns.current.firstDayIndex ?? todayIndex;
  const isMonthMissed = attemptStartIndex > monthToDate.firstDayIndex;
  return {
    count: isMonthMissed ? 0 : monthToDate.activeDayCount,
    goal: getMonthStartIndex(todayIndex, 1) - monthToDate.firstDayIndex,
    isMonthMissed,
  };
}

function getBadgeState(badge, achievements, statistics) {
  const achievement = achievements.find(({ id }) => id === badge.id);
  return {
    ...badge,
    ...getBadgeProgress(badge, statistics),
    unlockDayIndexes: achievement ? [getDayIndex(new Date(achievement.unlockedAt))] : [],
    isUnlocked: achievement !== undefined,
    isUnseen: achievement?.seen === false,
  };
}

function getMilestoneState(badge, milestones, { currentStreak, streakRuns }) {
  const records = milestones.filter(({ dayCount }) => dayCount === badge.threshold);
  // After a deletion, the celebration waits until the run has that length again.
  const isReached = (record) =>
    findMilestoneRun(record, streakRuns.all)?.dayCount >= badge.threshold;
  return {
    ...badge,
    count: Math.min(currentStreak, badge.threshold),
    goal: badge.threshold,
    unlockDayIndexes: records
      .map(({ date }) => date)
      .sort()
      .map(parseIsoDate),
    isUnlocked: records.length > 0,
    isUnseen: records.some((record) => !record.seen && isReached(record)),
  };
}

/** Returns an {@link AchievementState} for each milestone and each badge, in display order. */
export function listAchievementStates({ achievements, milestones }, statistics) {
  return [
    ...MILESTONE_BADGES.map((badge) => getMilestoneState(badge, milestones, statistics)),
    ...BADGES.map((badge) => getBadgeState(badge, achievements, statistics)),
  ];
}

export function isMilestone({ family }) {
  return family === 'streakMilestone';
}

/** Returns the locked element of `states` with the most progress (the first of equals), or undefined. */
export function findNearestAchievement(states) {
  const lockedStates = states.filter((state) => !state.isUnlocked);
  const progresses = lockedStates.map(({ count, goal }) => count / goal);
  return lockedStates[progresses.indexOf(Math.max(...progresses))];
}

/** Lists the items of the pending celebration. A streak badge replaces the milestone of its length. */
export function listUnseenAchievements(states) {
  const unseenStates = states.filter((state) => state.isUnseen);
  const badgeStreaks = unseenStates
    .filter(({ family }) => family === 'streak')
    .map(({ threshold }) => threshold);
  return unseenStates.filter(
    (state) => !isMilestone(state) || !badgeStreaks.includes(state.threshold),
  );
}
