import memoizeOne from 'memoize-one';

import { selectStatistics } from './selectors';
import { countEnabledReminders } from '../domain/reminders';
import { buildReminderSchedule } from '../domain/reminderSchedule';

const EMPTY_SCHEDULE = [];

const buildScheduleMemoized = memoizeOne(
  (reminders, careRecords, statistics, isTimerRunning, nowMs) =>
    buildReminderSchedule({
      reminders,
      careRecords,
      statistics,
      isTimerRunning,
      now: new Date(nowMs),
    }),
);

/** Selects the notifications that must be pending: none before onboarding or without permission. */
export function selectReminderSchedule(state) {
  const { preferences, notificationPermission, reminders, careRecords, isTimerRunning, nowMs } =
    state;
  if (!preferences.onboarded || notificationPermission !== 'granted') return EMPTY_SCHEDULE;
  return buildScheduleMemoized(
    reminders,
    careRecords,
    selectStatistics(state),
    isTimerRunning,
    nowMs,
  );
}

/** Selects 'denied', 'undetermined' while an enabled reminder awaits the prompt, or null. */
export function selectPermissionProblem({ notificationPermission, reminders }) {
  if (notificationPermission === 'granted') return null;
  if (notificationPermission === 'denied') return 'denied';
  return countEnabledReminders(reminders) > 0 ? 'undetermined' : null;
}
