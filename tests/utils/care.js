import moment from 'moment';

import { DEFAULT_REMINDERS } from '../../src/domain/reminders';

export function buildBrushRecord(date, note = null) {
  return { id: `brush-${date}`, kind: 'brush_replaced', date, note };
}

export function buildVisitRecord(date, note = null) {
  return { id: `visit-${date}`, kind: 'dentist_visit', date, note };
}

/** Builds the reminder settings with only `kinds` enabled, and `overrides` in each of those. */
export function buildReminders(kinds, overrides) {
  const entries = kinds.map((kind) => [
    kind,
    { ...DEFAULT_REMINDERS[kind], enabled: true, ...overrides },
  ]);
  return { ...DEFAULT_REMINDERS, ...Object.fromEntries(entries) };
}

// The date components that iOS keeps of a trigger's `timestampMs`.
function getTriggerFormat({ repeatsDaily, repeatsWeekly }) {
  if (repeatsDaily) return '[daily] HH:mm';
  return repeatsWeekly ? '[weekly] ddd HH:mm' : 'YYYY-MM-DDTHH:mm';
}

/** Formats each trigger as `daily 21:30`, `weekly Sat 21:30` or `2027-01-29T21:30`. */
export function formatTriggers(notifications) {
  return notifications.map((notification) =>
    moment(notification.timestampMs).format(getTriggerFormat(notification)),
  );
}

/** Returns the `notifications` whose trigger fires at `wallClockTime`. */
export function listNotificationsAt(notifications, wallClockTime) {
  return notifications.filter((notification) => {
    const format = getTriggerFormat(notification);
    return moment(notification.timestampMs).format(format) === moment(wallClockTime).format(format);
  });
}

export function listPendingTriggers(services) {
  return formatTriggers(services.notifier.state.pendingNotifications);
}
