/** Shows the system prompt if it was never shown, and publishes the status. Never rejects. */
export async function requestNotificationPermission({ store, services }) {
  try {
    store.setState({ notificationPermission: await services.notifier.requestPermission() });
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}

export function createReminderActions({ store, services }) {
  function updateReminder(kind, changes) {
    store.setState(({ reminders }) => ({
      reminders: { ...reminders, [kind]: { ...reminders[kind], ...changes } },
    }));
  }

  return {
    updateReminder,
    requestNotificationPermission: () => requestNotificationPermission({ store, services }),

    /** A refusal leaves the reminder enabled, so it starts when permission is granted later. */
    async setReminderEnabled(kind, enabled) {
      updateReminder(kind, { enabled });
      if (enabled) await requestNotificationPermission({ store, services });
    },
  };
}
