export function createReminderActions({ store, services }) {
  return {
    /** Shows the system prompt if it was never shown, and publishes the resulting status. */
    async requestNotificationPermission() {
      store.setState({ notificationPermission: await services.notifier.requestPermission() });
    },
  };
}
