import { useTranslation } from 'react-i18next';

import { useFormatters } from '../context/LocaleContext';
import { useActions } from '../context/RuntimeContext';
import { getSessionDayIndex } from '../domain/days';
import { LATE_DAY_START_HOUR } from '../domain/timesOfDay';

/** Returns a function that counts `session` toward the night before its date, or toward its date. */
export function useSessionMove(session) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { showToast, updateSession } = useActions();

  return function moveSession(isNightBefore) {
    const dayStartHour = isNightBefore ? LATE_DAY_START_HOUR : 0;
    const { restoredStreak } = updateSession(session.id, { dayStartHour });
    const date = formatDay(getSessionDayIndex({ ...session, dayStartHour }), 'weekdayMonthDay');
    if (restoredStreak) showToast({ message: t('history.detail.moved', { date }), restoredStreak });
  };
}
