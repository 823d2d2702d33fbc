import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { selectReminderSchedule } from '../../store/reminderSelectors';
import { selectCalendarDayIndex } from '../../store/selectors';

/** Returns the text that says when the reminder of `kind` fires next, or why it does not. */
export function useReminderStatus(kind, careSummary) {
  const { t } = useTranslation();
  const { formatShortDay, formatTime } = useFormatters();
  const { enabled, scheduledIds } = useAppStore((state) => state.reminders[kind]);
  const isPermitted = useAppStore((state) => state.notificationPermission === 'granted');
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const schedule = useAppStore(selectReminderSchedule);
  const nextReminder = schedule.find((reminder) => reminder.kind === kind);

  function describeDelivery({ dayIndex, minuteOfDay }) {
    const time = formatTime(minuteOfDay);
    if (dayIndex === todayIndex) return t('reminders.status.nextToday', { time });
    if (dayIndex === todayIndex + 1) return t('reminders.status.nextTomorrow', { time });
    return t('reminders.status.nextDate', { date: formatShortDay(dayIndex, todayIndex), time });
  }

  if (!enabled) return t('reminders.status.off');
  if (!isPermitted) return t('reminders.status.blocked');
  if (!nextReminder)
    return t(
      careSummary.status === 'noDate'
        ? `reminders.${kind}.noDate`
        : 'reminders.status.awaitingVisit',
    );
  return scheduledIds.includes(nextReminder.id)
    ? describeDelivery(nextReminder)
    : t('reminders.status.unscheduled');
}
