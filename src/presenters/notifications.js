import { getUtcOffsetMin } from '../domain/days';
import { DAILY_REMINDER_KINDS } from '../domain/reminders';
import { TIMES_OF_DAY } from '../domain/timesOfDay';

function getRouteName(kind) {
  if (TIMES_OF_DAY.includes(kind)) return 'Timer';
  return kind === 'floss' ? 'Home' : 'Care';
}

/** Builds the argument of `notifier.schedule` for a ScheduledReminder. */
export function buildNotification(reminder, { t, brushType }) {
  const { id, kind, messageId, timestampMs, repeatsDaily, repeatsWeekly } = reminder;
  const title = t(`notifications.${messageId}.title`, { context: brushType });
  const body = t(`notifications.${messageId}.body`, { context: brushType });
  return {
    id,
    // A pending notification is replaced when its text or the UTC offset of its trigger changes.
    revision: JSON.stringify([title, body, getUtcOffsetMin(new Date(timestampMs))]),
    title,
    body,
    routeName: getRouteName(kind),
    hasDoneButton: DAILY_REMINDER_KINDS.includes(kind),
    timestampMs,
    repeatsDaily,
    repeatsWeekly,
  };
}
