import { useTranslation } from 'react-i18next';

import { useBadgeStates } from './useBadgeStates';
import { useBadgeTexts } from './useBadgeTexts';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getNextMilestone } from '../../domain/milestones';
import { selectTodayIndex } from '../../store/selectors';

const MILESTONE_TIERS = { 3: 1, 7: 1, 14: 2, 30: 2, 60: 3, 100: 3, 365: 4 };

/** Returns the Badge props and the texts that celebrate and share `{ milestone }` or `{ badgeId }`. */
export function useAward({ milestone, badgeId }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const todayIndex = useAppStore(selectTodayIndex);
  const badges = useBadgeStates();
  const { getAccomplishment, getName, getUnlockDate } = useBadgeTexts();

  if (milestone) {
    const nextMilestone = getNextMilestone(milestone);
    const streak = t('common.streakCount', { count: milestone });
    return {
      artwork: {
        family: 'streakMilestone',
        tier: MILESTONE_TIERS[milestone],
        threshold: milestone,
      },
      kind: t('achievements.milestoneReached'),
      name: streak,
      title: t(`milestones.${milestone}.title`),
      description: t(`milestones.${milestone}.message`),
      accomplishment: t('achievements.families.streak.accomplishment', { threshold: milestone }),
      date: formatDay(todayIndex),
      nextName: nextMilestone && t('common.streakCount', { count: nextMilestone }),
      shareMessage: t('achievements.share.milestoneMessage', { milestone }),
    };
  }

  const badge = badges.find(({ id }) => id === badgeId);
  const nextBadge = badges.find(
    ({ family, threshold, unlockedAt }) =>
      family === badge.family && threshold > badge.threshold && !unlockedAt,
  );
  const name = getName(badge);
  const accomplishment = getAccomplishment(badge);
  return {
    artwork: { family: badge.family, tier: badge.tier, threshold: badge.threshold },
    kind: t('achievements.unlocked'),
    name,
    title: name,
    description: accomplishment,
    accomplishment,
    date: getUnlockDate(badge),
    nextName: nextBadge && getName(nextBadge),
    shareMessage: t('achievements.share.badgeMessage', { name, accomplishment }),
  };
}
