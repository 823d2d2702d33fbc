import { BADGE_FAMILIES, BADGES } from './badges';
import { getMonthStartIndex } from './days';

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

// Progress is that of the current attempt, so a broken streak or a missed day resets it.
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

/** Returns each of BADGES with its `category`, its `unlockedAt` or null, and `count` out of `goal`. */
export function listBadgeStates(achievements, statistics) {
  return BADGES.map((badge) => ({
    ...badge,
    ...getBadgeProgress(badge, statistics),
    category: BADGE_FAMILIES[badge.family].category,
    unlockedAt: achievements.find(({ id }) => id === badge.id)?.unlockedAt ?? null,
  }));
}

/** Returns the locked badge with the most progress (the first of equals), or undefined. */
export function findNearestBadge(badgeStates) {
  const lockedBadges = badgeStates.filter((badge) => !badge.unlockedAt);
  const progresses = lockedBadges.map(({ count, goal }) => count / goal);
  return lockedBadges[progresses.indexOf(Math.max(...progresses))];
}

/** Lists what is still to be celebrated. An award is `{ milestone }` or `{ badgeId }`. */
export function listPendingAwards(achievements, pendingMilestone) {
  const unseenIds = achievements.filter(({ seen }) => !seen).map(({ id }) => id);
  const badgeAwards = BADGES.filter(({ id }) => unseenIds.includes(id)).map(({ id }) => ({
    badgeId: id,
  }));
  return pendingMilestone ? [{ milestone: pendingMilestone }, ...badgeAwards] : badgeAwards;
}
