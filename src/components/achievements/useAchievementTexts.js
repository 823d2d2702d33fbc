import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { isMilestone } from '../../domain/achievements';
import { BADGE_HOURS } from '../../domain/badges';
import { getMonthStartIndex } from '../../domain/days';
import { selectTodayIndex } from '../../store/selectors';

/** Returns a function that gives the translated texts of an AchievementState. */
export function useAchievementTexts() {
  const { t } = useTranslation();
  const { formatDay, formatHour } = useFormatters();
  const todayIndex = useAppStore(selectTodayIndex);

  return function getAchievementTexts(achievement) {
    const { id, family, threshold, count, goal, isMonthMissed } = achievement;
    const hours = BADGE_HOURS[family];
    const familyKey = `achievements.families.${isMilestone(achievement) ? 'streak' : family}`;
    const values = {
      threshold,
      ...(hours && { start: formatHour(hours[0]), end: formatHour(hours.at(-1) + 1) }),
    };
    const accomplishment = t(`${familyKey}.accomplishment`, values);
    const familyTexts = {
      accomplishment,
      requirement: t(`${familyKey}.requirement`, values),
      remainingText: isMonthMissed
        ? t('achievements.monthMissed', {
            date: formatDay(getMonthStartIndex(todayIndex, 1), 'monthDay'),
          })
        : t(`${familyKey}.remainder`, { count: goal - count }),
    };

    if (isMilestone(achievement)) {
      return {
        ...familyTexts,
        name: t('common.streakCount', { count: threshold }),
        title: t(`milestones.${threshold}.title`),
        description: t(`milestones.${threshold}.message`),
        unlockLabel: t('achievements.milestoneReached'),
        shareMessage: t('achievements.share.milestoneMessage', { milestone: threshold }),
      };
    }
    const name = t(`achievements.names.${id}`);
    return {
      ...familyTexts,
      name,
      title: name,
      description: accomplishment,
      unlockLabel: t('achievements.unlocked'),
      shareMessage: t('achievements.share.badgeMessage', { name, accomplishment }),
    };
  };
}
