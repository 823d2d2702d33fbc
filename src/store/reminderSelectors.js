import memoizeOne from 'memoize-one';

import { selectCareSummaries } from './careSelectors';
import { selectNow, selectStatistics } from './selectors';
import { countEnabledReminders } from '../domain/reminders';
import { buildReminderSchedule } from '../domain/reminderSchedule';

const EMPTY_SCHEDULE = [];

const buildScheduleMemoized = memoizeOne((reminders, statistics, careSummaries, now) =>
  buildReminderSchedule({ reminders, statistics, careSummaries, now }),
);

/** Selects the notifications that must be pending: none before onboarding or without permission. */
export function selectReminderSchedule(state) {
  if (!state.preferences.onboarded || state.notificationPermission !== 'granted')
    return EMPTY_SCHEDULE;
  return buildScheduleMemoized(
    state.reminders,
    selectStatistics(state),
    selectCareSummaries(state),
    selectNow(state),
  );
}

/** Selects 'denied', 'undetermined' while an enabled reminder awaits the prompt, or null. */
export function selectPermissionProblem({ notificationPermission, reminders }) {
  if (notificationPermission === 'granted') return null;
  if (notificationPermission === 'denied') return 'denied';
  return countEnabledReminders(reminders) > 0 ? 'undetermined' : null;
}
