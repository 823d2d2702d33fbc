import { Badge } from '../artwork/badge/Badge';

/** The Badge of an AchievementState. */
export function AchievementBadge({ achievement: { family, tier, threshold, isUnlocked }, size }) {
  return (
    <Badge family={family} tier={tier} threshold={threshold} isLocked={!isUnlocked} size={size} />
  );
}
