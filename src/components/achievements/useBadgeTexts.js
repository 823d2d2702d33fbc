import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { BADGE_HOURS } from '../../domain/badges';
import { getDayIndex, getMonthStartIndex } from '../../domain/days';
import { selectTodayIndex } from '../../store/selectors';

/** Returns functions that describe a result of listBadgeStates in the app's language. */
export function useBadgeTexts() {
  const { t } = useTranslation();
  const { formatDay, formatHour, formatShortDay } = useFormatters();
  const todayIndex = useAppStore(selectTodayIndex);

  function translateForFamily(textName, { family, threshold, count, goal }) {
    const hours = BADGE_HOURS[family];
    const hourRange = hours && { start: formatHour(hours[0]), end: formatHour(hours.at(-1) + 1) };
    return t(`achievements.families.${family}.${textName}`, {
      threshold,
      count: goal - count,
      ...hourRange,
    });
  }

  return {
    getName: (badge) => t(`achievements.names.${badge.id}`),
    getRequirement: (badge) => translateForFamily('requirement', badge),
    getAccomplishment: (badge) => translateForFamily('accomplishment', badge),
    getUnlockDate: (badge) => formatDay(getDayIndex(new Date(badge.unlockedAt))),
    getShortUnlockDate: (badge) =>
      formatShortDay(getDayIndex(new Date(badge.unlockedAt)), todayIndex),

    getRemainder(badge) {
      if (!badge.isMonthMissed) return translateForFamily('remainder', badge);
      return t('achievements.monthMissed', {
        date: formatDay(getMonthStartIndex(todayIndex, 1), 'monthDay'),
      });
    },
  };
}
