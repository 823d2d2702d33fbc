import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

const DONE_CATEGORY_ID = 'habit';
const DONE_ACTION_ID = 'done';

function getRepeatFrequency({ repeatsDaily, repeatsWeekly }) {
  if (repeatsDaily) return RepeatFrequency.DAILY;
  return repeatsWeekly ? RepeatFrequency.WEEKLY : RepeatFrequency.NONE;
}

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
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    const { id, data } = detail.notification;
    pendingPress = { id, routeName: data.routeName, isDoneButton: type === EventType.ACTION_PRESS };
    deliverPendingPress();
  }

  // The press that launches the app can reach either handler before navigation is ready.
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

    /** Sets the title of the button on each notification with `hasDoneButton`. It opens the app. */
    setDoneButtonTitle: (title) =>
      notifee.setNotificationCategories([
        { id: DONE_CATEGORY_ID, actions: [{ id: DONE_ACTION_ID, title, foreground: true }] },
      ]),

    /**
     * Adds a result of buildNotification, or replaces the one with its `id`. iOS keeps the wall-clock
     * time of `timestampMs`, which must be in the future. A repeating trigger discards its date.
     */
    async schedule(notification) {
      const { id, revision, title, body, routeName, hasDoneButton, timestampMs } = notification;
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { revision, routeName },
          ios: {
            sound: 'default',
            foregroundPresentationOptions: { sound: false },
            ...(hasDoneButton && { categoryId: DONE_CATEGORY_ID }),
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: timestampMs,
          repeatFrequency: getRepeatFrequency(notification),
        },
      );
    },

    /** Resolves to the ids of the notifications in Notification Center. */
    async getDeliveredIds() {
      const notifications = await notifee.getDisplayedNotifications();
      return notifications.map(({ id }) => id);
    },

    /** Removes `ids` from Notification Center, and leaves their triggers pending. */
    removeDelivered: (ids) => notifee.cancelDisplayedNotifications(ids),

    cancel: (ids) => notifee.cancelTriggerNotifications(ids),

    /** Also removes the delivered notifications from Notification Center. */
    cancelAll: () => notifee.cancelAllNotifications(),

    /**
     * Calls the one `listener` with `{ id, routeName, isDoneButton }` for each press, including one
     * that preceded this call. Returns a function that removes it.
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
