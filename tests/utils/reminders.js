import { buildReminders, listNotificationsAt } from './care';
import { setClock } from './clock';
import { launchRuntime } from './launchRuntime';
import { buildStatistics } from './sessions';
import { createFakeServices } from '../../dev/createFakeServices';
import { getCareSummaries } from '../../src/domain/care';
import { getDayIndex } from '../../src/domain/days';
import { buildReminderSchedule } from '../../src/domain/reminderSchedule';

/** Builds the schedule of `reminders` at the test clock's time. */
export function buildSchedule(
  reminders,
  { sessions = [], careRecords = [], dentistAppointment, ...statisticsOptions } = {},
) {
  const now = new Date();
  const todayIndex = getDayIndex(now);
  return buildReminderSchedule({
    reminders,
    statistics: buildStatistics(sessions, statisticsOptions),
    careSummaries: getCareSummaries({ careRecords, dentistAppointment, reminders, todayIndex }),
    now,
  });
}

/** Builds an onboarded scenario with notification permission and the reminders of `kinds` enabled. */
export function buildReminderScenario(kinds, overrides) {
  return {
    preferences: { onboarded: true },
    reminders: buildReminders(kinds),
    fakeNotifier: { permission: 'granted' },
    ...overrides,
  };
}

/** Starts the runtime, with no UI, in the result of buildReminderScenario. */
export function launchWithReminders(kinds, overrides) {
  return launchRuntime(createFakeServices(buildReminderScenario(kinds, overrides)));
}

/**
 * Sets the clock to `wallClockTime`, adds the notification that fires then to Notification Center,
 * and returns it. A trigger that does not repeat stops being pending.
 */
export function deliverNotification({ notifier: { state } }, wallClockTime) {
  const [notification] = listNotificationsAt(state.pendingNotifications, wallClockTime);
  if (!notification) throw new Error(`No pending trigger matches wallClockTime ${wallClockTime}`);
  setClock(wallClockTime);
  state.deliveredIds = [...state.deliveredIds, notification.id];
  if (!notification.repeatsDaily && !notification.repeatsWeekly) {
    state.pendingNotifications = state.pendingNotifications.filter(
      ({ id }) => id !== notification.id,
    );
  }
  return notification;
}
