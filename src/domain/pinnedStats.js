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
