import { shallow } from 'zustand/shallow';

import { startReconciler } from './startReconciler';
import { getUtcOffsetMin } from '../domain/days';
import { REMINDER_KINDS } from '../domain/reminders';
import { selectReminderSchedule } from '../store/reminderSelectors';
import { selectIsTimeZoneStale, selectLanguage } from '../store/selectors';

function createNotification({ id, messageId, routeName, timestampMs, repeatsDaily }, t) {
  const title = t(`notifications.${messageId}.title`);
  const body = t(`notifications.${messageId}.body`);
  // A pending notification is replaced when its text or the offset of its trigger changes.
  const revision = JSON.stringify([title, body, getUtcOffsetMin(new Date(timestampMs))]);
  return { id, revision, title, body, routeName, timestampMs, repeatsDaily };
}

function isSameNotification(first, second) {
  return first.id === second.id && first.revision === second.revision;
}

// Compares with the system's list, because a restore, an erase or a termination during a run
// leaves `scheduledIds` incomplete.
async function applyNotifications(notifier, expectedNotifications) {
  const pendingNotifications = await notifier.getPendingNotifications();
  const obsoleteIds = pendingNotifications
    .map(({ id }) => id)
    .filter((id) => !expectedNotifications.some((expected) => expected.id === id));
  const missingNotifications = expectedNotifications.filter(
    (expected) => !pendingNotifications.some((pending) => isSameNotification(pending, expected)),
  );

  // Cancelling comes first, because iOS drops notifications beyond its limit.
  if (obsoleteIds.length > 0) {
    await (expectedNotifications.length > 0 ? notifier.cancel(obsoleteIds) : notifier.cancelAll());
  }
  await Promise.all(missingNotifications.map((notification) => notifier.schedule(notification)));
}

function storeScheduledIds({ store, actions }, schedule) {
  for (const kind of REMINDER_KINDS) {
    const scheduledIds = schedule.filter((reminder) => reminder.kind === kind).map(({ id }) => id);
    if (!shallow(scheduledIds, store.getState().reminders[kind].scheduledIds)) {
      actions.updateReminder(kind, { scheduledIds });
    }
  }
}

/** Keeps `notificationPermission` current, and the pending notifications equal to the schedule. */
export function startReminderSync(runtime) {
  const { store, services, i18n } = runtime;

  async function reconcileState() {
    store.setState({ notificationPermission: await services.notifier.getPermissionStatus() });

    // `nowMs` can be a minute old, and the notifier rejects a timestamp in the past.
    const state = { ...store.getState(), nowMs: Date.now() };
    // iOS would convert timestamps from the previous zone to wrong wall-clock times.
    if (selectIsTimeZoneStale(state)) return;

    const schedule = selectReminderSchedule(state);
    const t = i18n.getFixedT(selectLanguage(state));
    const notifications = schedule.map((reminder) => createNotification(reminder, t));
    await applyNotifications(services.notifier, notifications);
    storeScheduledIds(runtime, schedule);
  }

  return startReconciler(runtime, {
    name: 'reminders',
    selectInputs: (state) => [
      // Compared by value, because the schedule is rebuilt every minute and rarely differs.
      JSON.stringify(selectReminderSchedule(state)),
      selectLanguage(state),
      state.reminders,
    ],
    reconcileState,
  });
}
