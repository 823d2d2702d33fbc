import { BADGE_FAMILIES, BADGES } from '../../src/domain/badges';

/** Builds the stored record of a badge that was unlocked on 12 January and has been seen. */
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
