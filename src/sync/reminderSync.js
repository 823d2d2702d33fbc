import { shallow } from 'zustand/shallow';

import { startReconciler } from './startReconciler';
import { subtractById } from '../domain/records';
import { REMINDER_KINDS } from '../domain/reminders';
import { isDeliveryObsolete } from '../domain/reminderSchedule';
import { buildNotification } from '../presenters/notifications';
import { selectCareSummaries } from '../store/careSelectors';
import { selectReminderSchedule } from '../store/reminderSelectors';
import { selectIsTimeZoneStale, selectLanguage, selectStatistics } from '../store/selectors';
import { memoizeByArguments } from '../utils/memoizeByArguments';
import { waitForAll } from '../utils/waitForAll';

function includesNotification(notifications, { id, revision }) {
  return notifications.some((other) => other.id === id && other.revision === revision);
}

/** Reads the pending notifications, and stores which ids of `schedule` are among them. */
async function readPendingNotifications({ store, services, actions }, schedule) {
  const pendingNotifications = await services.notifier.getPendingNotifications();
  const pendingIds = pendingNotifications.map(({ id }) => id);
  for (const kind of REMINDER_KINDS) {
    const scheduledIds = schedule
      .filter((reminder) => reminder.kind === kind && pendingIds.includes(reminder.id))
      .map(({ id }) => id);
    if (!shallow(scheduledIds, store.getState().reminders[kind].scheduledIds))
      actions.updateReminder(kind, { scheduledIds });
  }
  return pendingNotifications;
}

async function applySchedule(runtime, state, schedule) {
  const { notifier } = runtime.services;
  const t = runtime.i18n.getFixedT(selectLanguage(state));
  const context = { t: memoizeByArguments(t), brushType: state.plan.brushType };
  const expectedNotifications = schedule.map((reminder) => buildNotification(reminder, context));
  const pendingNotifications = await readPendingNotifications(runtime, schedule);
  const obsoleteIds = subtractById(pendingNotifications, schedule).map(({ id }) => id);
  const missingNotifications = expectedNotifications.filter(
    (expected) => !includesNotification(pendingNotifications, expected),
  );

  // cancel precedes schedule, because iOS keeps at most 64 pending notifications.
  if (obsoleteIds.length > 0) await notifier.cancel(obsoleteIds);
  if (missingNotifications.length === 0) return;
  await notifier.setDoneButtonTitle(t('notifications.alreadyDone'));
  const requests = missingNotifications.map((notification) => notifier.schedule(notification));
  await waitForAll(requests).finally(() => readPendingNotifications(runtime, schedule));
}

async function removeObsoleteDeliveries(notifier, state, schedule) {
  const context = {
    statistics: selectStatistics(state),
    careSummaries: selectCareSummaries(state),
    schedule,
    now: new Date(),
  };
  const deliveredIds = await notifier.getDeliveredIds();
  const obsoleteIds = deliveredIds.filter((id) => isDeliveryObsolete(id, context));
  if (obsoleteIds.length > 0) await notifier.removeDelivered(obsoleteIds);
}

function serializeSettings(reminders) {
  return JSON.stringify(Object.values(reminders).map(({ scheduledIds, ...settings }) => settings));
}

/** Keeps `notificationPermission`, the pending notifications and Notification Center current. */
export function startReminderSync(runtime) {
  const { store, services } = runtime;

  async function reconcileState() {
    store.setState({ notificationPermission: await services.notifier.getPermissionStatus() });

    // `nowMs` can be a minute old, and the notifier rejects a timestamp in the past.
    const state = { ...store.getState(), nowMs: Date.now() };
    // iOS would convert timestamps from the previous zone to wrong wall-clock times.
    if (selectIsTimeZoneStale(state)) return;

    const schedule = selectReminderSchedule(state);
    await waitForAll([
      applySchedule(runtime, state, schedule),
      removeObsoleteDeliveries(services.notifier, state, schedule),
    ]);
  }

  return startReconciler(runtime, {
    name: 'reminders',
    selectInputs: (state) => [
      // `scheduledIds` is an output of this sync.
      serializeSettings(state.reminders),
      selectStatistics(state),
      selectLanguage(state),
      state.careRecords,
      state.dentistAppointment,
      state.plan.brushType,
      state.preferences.onboarded,
      state.notificationPermission,
      state.nowMs,
    ],
    reconcileState,
  });
}
