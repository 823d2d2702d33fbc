import memoizeOne from 'memoize-one';

import { selectCalendarDayIndex, selectStatistics } from './selectors';
import { CARE_KINDS, getCareSummary } from '../domain/care';
import { countEnabledReminders } from '../domain/reminders';
import { buildReminderSchedule } from '../domain/reminderSchedule';

const EMPTY_SCHEDULE = [];

const getCareSummariesOnce = memoizeOne((careRecords, reminders, todayIndex) =>
  Object.fromEntries(
    CARE_KINDS.map((kind) => [kind, getCareSummary(kind, { careRecords, reminders, todayIndex })]),
  ),
);

const buildScheduleOnce = memoizeOne((reminders, careRecords, statistics, isTimerRunning, nowMs) =>
  buildReminderSchedule({
    reminders,
    careRecords,
    statistics,
    isTimerRunning,
    now: new Date(nowMs),
  }),
);

/** Selects the results of getCareSummary, keyed by kind of care. */
export function selectCareSummaries(state) {
  return getCareSummariesOnce(state.careRecords, state.reminders, selectCalendarDayIndex(state));
}

/** Selects the notifications that must be pending: none before onboarding or without permission. */
export function selectReminderSchedule(state) {
  const { preferences, notificationPermission, reminders, careRecords, isTimerRunning, nowMs } =
    state;
  if (!preferences.onboarded || notificationPermission !== 'granted') return EMPTY_SCHEDULE;
  return buildScheduleOnce(reminders, careRecords, selectStatistics(state), isTimerRunning, nowMs);
}

/** Selects 'denied', 'undetermined' while an enabled reminder awaits the prompt, or null. */
export function selectPermissionProblem({ notificationPermission, reminders }) {
  if (notificationPermission === 'granted') return null;
  if (notificationPermission === 'denied') return 'denied';
  return countEnabledReminders(reminders) > 0 ? 'undetermined' : null;
}
