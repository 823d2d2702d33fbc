import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

import { createNotifier } from '../../../src/services/notifier';

jest.mock('@notifee/react-native', () => {
  // The library requires its native module at import. Its enums are not mocked.
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
  };
  return {
    ...jest.requireActual('@notifee/react-native'),
    __esModule: true,
    default: {
      cancelDisplayedNotifications: jest.fn(),
      cancelTriggerNotifications: jest.fn(),
      createTriggerNotification: jest.fn(),
      getDisplayedNotifications: jest.fn(),
      getNotificationSettings: jest.fn(),
      getTriggerNotifications: jest.fn(),
      onBackgroundEvent: jest.fn(),
      onForegroundEvent: jest.fn(),
      requestPermission: jest.fn(),
      setNotificationCategories: jest.fn(),
    },
  };
});

const ID = 'morning.daily.07:30';

/** Schedules a notification, and resolves to the `{ notification, trigger }` that Notifee received. */
async function scheduleNotification(overrides) {
  await createNotifier().schedule({
    id: ID,
    revision: 'revision-1',
    title: 'Title',
    body: 'Body',
    routeName: 'Timer',
    timestampMs: 5000,
    ...overrides,
  });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('getPermissionStatus converts %s to %s', async (statusName, expectedStatus) => {
    const authorizationStatus = AuthorizationStatus[statusName];
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await createNotifier().getPermissionStatus()).toBe(expectedStatus);
  });

  describe('requestPermission', () => {
    beforeEach(() => {
      const authorizationStatus = AuthorizationStatus.DENIED;
      notifee.requestPermission.mockResolvedValue({ authorizationStatus });
    });

    test('excludes the badge and CarPlay permissions', async () => {
      await createNotifier().requestPermission();

      expect(notifee.requestPermission).toHaveBeenCalledWith({ badge: false, carPlay: false });
    });

    test('converts DENIED to denied', async () => {
      expect(await createNotifier().requestPermission()).toBe('denied');
    });
  });
});

describe('schedule', () => {
  test.each([
    [{ repeatsDaily: true, repeatsWeekly: false }, 'DAILY'],
    [{ repeatsDaily: false, repeatsWeekly: true }, 'WEEKLY'],
    [{ repeatsDaily: false, repeatsWeekly: false }, 'NONE'],
  ])('converts %j to the repeatFrequency %s', async (overrides, frequencyName) => {
    const { trigger } = await scheduleNotification(overrides);

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 5000,
      repeatFrequency: RepeatFrequency[frequencyName],
    });
  });

  test('without hasDoneButton creates a notification with no categoryId', async () => {
    const { notification } = await scheduleNotification({ hasDoneButton: false });

    expect(notification).toEqual({
      id: ID,
      title: 'Title',
      body: 'Body',
      data: { revision: 'revision-1', routeName: 'Timer' },
      ios: { sound: 'default', foregroundPresentationOptions: { sound: false } },
    });
  });

  test('with hasDoneButton uses the category whose one action has foreground true', async () => {
    await createNotifier().setDoneButtonTitle('Already done');

    const { notification } = await scheduleNotification({ hasDoneButton: true });

    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notification.ios.categoryId,
        actions: [{ id: expect.any(String), title: 'Already done', foreground: true }],
      },
    ]);
  });
});

test('getPendingNotifications resolves to the id and revision that schedule received', async () => {
  notifee.getTriggerNotifications.mockResolvedValue([await scheduleNotification()]);

  expect(await createNotifier().getPendingNotifications()).toEqual([
    { id: ID, revision: 'revision-1' },
  ]);
});

test('getDeliveredIds resolves to the id of each displayed notification', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: ID, notification: { id: ID } }]);

  expect(await createNotifier().getDeliveredIds()).toEqual([ID]);
});

test.each([
  ['cancel', 'cancelTriggerNotifications', 'cancelDisplayedNotifications'],
  ['removeDelivered', 'cancelDisplayedNotifications', 'cancelTriggerNotifications'],
])('%s calls %s and not %s', async (methodName, expectedName, otherName) => {
  await createNotifier()[methodName]([ID]);

  expect(notifee[expectedName]).toHaveBeenCalledWith([ID]);
  expect(notifee[otherName]).not.toHaveBeenCalled();
});

describe('a press listener', () => {
  const listener = jest.fn();

  function emitEvent(typeName, sourceName = 'onForegroundEvent') {
    const [handleEvent] = notifee[sourceName].mock.lastCall;
    const notification = { id: ID, data: { routeName: 'Timer' } };
    return handleEvent({ type: EventType[typeName], detail: { notification } });
  }

  test.each([
    ['PRESS', 'onForegroundEvent', false],
    ['PRESS', 'onBackgroundEvent', false],
    ['ACTION_PRESS', 'onForegroundEvent', true],
  ])('receives %s from %s with isDoneButton %s', async (typeName, sourceName, isDoneButton) => {
    createNotifier().addPressListener(listener);

    await emitEvent(typeName, sourceName);

    expect(listener.mock.calls).toEqual([[{ id: ID, routeName: 'Timer', isDoneButton }]]);
  });

  test('added twice after a press receives that press once', async () => {
    const notifier = createNotifier();
    await emitEvent('PRESS');

    notifier.addPressListener(listener);
    notifier.addPressListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(['DELIVERED', 'DISMISSED'])('does not receive %s', async (typeName) => {
    createNotifier().addPressListener(listener);

    await emitEvent(typeName);

    expect(listener).not.toHaveBeenCalled();
  });

  test('receives no press after its removal', async () => {
    const removeListener = createNotifier().addPressListener(listener);
    removeListener();

    await emitEvent('PRESS');

    expect(listener).not.toHaveBeenCalled();
  });
});
