import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

function parsePermissionStatus({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Local notifications. A permission status is 'undetermined', 'granted' or 'denied'. */
export function createNotifier() {
  let pressListener = null;
  let pendingPress = null;

  function deliverPendingPress() {
    if (!pressListener || !pendingPress) return;
    pressListener(pendingPress);
    pendingPress = null;
  }

  async function handleEvent({ type, detail }) {
    if (type !== EventType.PRESS) return;
    pendingPress = { routeName: detail.notification.data.routeName };
    deliverPendingPress();
  }

  // The press that launches the app can arrive through either, before navigation is ready.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getPermissionStatus() {
      return parsePermissionStatus(await notifee.getNotificationSettings());
    },

    /** Resolves to the permission status. iOS shows its prompt only the first time. */
    async requestPermission() {
      return parsePermissionStatus(
        await notifee.requestPermission({ badge: false, carPlay: false }),
      );
    },

    /** Resolves to the `{ id, revision }` of each notification that awaits its trigger. */
    async getPendingNotifications() {
      const requests = await notifee.getTriggerNotifications();
      return requests.map(({ notification: { id, data } }) => ({ id, revision: data.revision }));
    },

    /**
     * Adds the notification `id`, or replaces it. iOS keeps the wall-clock time of `timestampMs`,
     * which must be in the future, and with `repeatsDaily` discards its date.
     */
    async schedule({ id, revision, title, body, routeName, timestampMs, repeatsDaily }) {
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { revision, routeName },
          ios: { sound: 'default', foregroundPresentationOptions: { sound: false } },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: timestampMs,
          repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
        },
      );
    },

    cancel: (ids) => notifee.cancelTriggerNotifications(ids),

    /** Also removes the delivered notifications from Notification Center. */
    cancelAll: () => notifee.cancelAllNotifications(),

    /**
     * Calls the one `listener` with `{ routeName }` for each press, including one that preceded
     * this call. Returns a function that removes it.
     */
    addPressListener(listener) {
      pressListener = listener;
      deliverPendingPress();
      return () => {
        pressListener = null;
      };
    },
  };
}
