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

/** Formats what iOS keeps of each trigger: `daily HH:mm`, or a wall-clock date and time. */
export function formatTriggers(notifications) {
  return notifications.map(({ timestampMs, repeatsDaily }) =>
    moment(timestampMs).format(repeatsDaily ? '[daily] HH:mm' : 'YYYY-MM-DDTHH:mm'),
  );
}

export function listPendingTriggers(services) {
  return formatTriggers(services.notifier.state.pendingNotifications);
}
