import { getMonthStartIndex } from './days';
import { MILESTONE_DAY_COUNTS } from './milestones';
import { sumValues } from './numbers';

/** The wall-clock hours in which a completed session must start. */
export const BADGE_HOURS = { earlyBird: [4, 5, 6], nightOwl: [23, 0, 1, 2, 3] };

function countSessionsInHours({ hourCounts }, hours) {
  return sumValues(hours.map((hour) => hourCounts[hour]));
}

function countPerfectMonths({ activeDayIndexes }) {
  let perfectMonthCount = 0;
  let nextMonthStartIndex = -Infinity;
  let missingDayCount = 0;
  for (const dayIndex of activeDayIndexes) {
    if (dayIndex >= nextMonthStartIndex) {
      nextMonthStartIndex = getMonthStartIndex(dayIndex, 1);
      missingDayCount = nextMonthStartIndex - getMonthStartIndex(dayIndex);
    }
    missingDayCount -= 1;
    if (missingDayCount === 0) perfectMonthCount += 1;
  }
  return perfectMonthCount;
}

/** A badge unlocks when `getCount(statistics)` of its family reaches its threshold. */
export const BADGE_FAMILIES = {
  streak: { category: 'streak', getCount: (statistics) => statistics.longestStreak },
  sessions: { category: 'milestone', getCount: (statistics) => statistics.completedSessionCount },
  activeDays: { category: 'active_days', getCount: (statistics) => statistics.activeDayCount },
  floss: { category: 'floss', getCount: (statistics) => statistics.flossDayCount },
  earlyBird: {
    category: 'special',
    getCount: (statistics) => countSessionsInHours(statistics, BADGE_HOURS.earlyBird),
  },
  nightOwl: {
    category: 'special',
    getCount: (statistics) => countSessionsInHours(statistics, BADGE_HOURS.nightOwl),
  },
  perfectMonth: { category: 'special', getCount: countPerfectMonths },
};

/** All badges in display order. The ids are stored. `tier` (1 to 4) selects the ornaments. */
export const BADGES = [
  { id: 'streak7', family: 'streak', threshold: 7, tier: 1 },
  { id: 'streak30', family: 'streak', threshold: 30, tier: 2 },
  { id: 'streak100', family: 'streak', threshold: 100, tier: 4 },
  { id: 'earlyBird', family: 'earlyBird', threshold: 1, tier: 1 },
  { id: 'nightOwl', family: 'nightOwl', threshold: 1, tier: 1 },
  { id: 'perfectMonth', family: 'perfectMonth', threshold: 1, tier: 2 },
  { id: 'sessions10', family: 'sessions', threshold: 10, tier: 1 },
  { id: 'sessions50', family: 'sessions', threshold: 50, tier: 2 },
  { id: 'sessions100', family: 'sessions', threshold: 100, tier: 3 },
  { id: 'sessions500', family: 'sessions', threshold: 500, tier: 4 },
  { id: 'activeDays7', family: 'activeDays', threshold: 7, tier: 1 },
  { id: 'activeDays30', family: 'activeDays', threshold: 30, tier: 2 },
  { id: 'activeDays100', family: 'activeDays', threshold: 100, tier: 3 },
  { id: 'floss7', family: 'floss', threshold: 7, tier: 1 },
  { id: 'floss30', family: 'floss', threshold: 30, tier: 3 },
];

const MILESTONE_TIERS = { 3: 1, 7: 1, 14: 2, 30: 2, 60: 3, 100: 3, 365: 4 };

/** The badge of each milestone, in the shape of BADGES. */
export const MILESTONE_BADGES = MILESTONE_DAY_COUNTS.map((dayCount) => ({
  id: `milestone${dayCount}`,
  family: 'streakMilestone',
  threshold: dayCount,
  tier: MILESTONE_TIERS[dayCount],
}));
