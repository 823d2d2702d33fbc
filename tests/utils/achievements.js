import { BADGE_FAMILIES, BADGES } from '../../src/domain/badges';

/** Builds the stored achievement of `badgeId`, by default seen and unlocked on 12 January 2027. */
export function buildAchievement(badgeId, overrides) {
  const { family, threshold } = BADGES.find(({ id }) => id === badgeId);
  const { category } = BADGE_FAMILIES[family];
  return {
    id: badgeId,
    category,
    threshold,
    unlockedAt: '2027-01-12T08:00:00.000Z',
    seen: true,
    ...overrides,
  };
}

/** Builds a stored milestone that was reached on the `YYYY-MM-DD` `date`, by default seen. */
export function buildMilestone(dayCount, date, overrides) {
  return { dayCount, date, seen: true, ...overrides };
}
