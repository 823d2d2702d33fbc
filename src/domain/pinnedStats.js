export const STAT_IDS = [
  'currentStreak',
  'longestStreak',
  'activity',
  'heatmap',
  'consistency',
  'timeOfDay',
  'flossing',
  'averageDuration',
];

export const MAX_PINNED_STAT_COUNT = 4;

export const DEFAULT_PINNED_STATS = [
  { statId: 'activity', position: 0 },
  { statId: 'longestStreak', position: 1 },
];

/** Returns the pinned ids in the order of their positions. */
export function listPinnedStatIds(pinnedStats) {
  const sortedPins = [...pinnedStats].sort((first, second) => first.position - second.position);
  return [...new Set(sortedPins.map((pin) => pin.statId))].slice(0, MAX_PINNED_STAT_COUNT);
}

/** Returns the pins with `statId` added or removed, or null when adding would exceed the limit. */
export function togglePinnedStat(pinnedStats, statId) {
  const statIds = listPinnedStatIds(pinnedStats);
  const nextIds = statIds.includes(statId)
    ? statIds.filter((id) => id !== statId)
    : [...statIds, statId];
  if (nextIds.length > MAX_PINNED_STAT_COUNT) return null;
  return nextIds.map((id, position) => ({ statId: id, position }));
}
