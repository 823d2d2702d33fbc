import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

import { createNotifier } from '../../../src/services/notifier';

jest.mock('@notifee/react-native', () => {
  // The library requires its native module at import. Its enums are the real ones.
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
  };
  return {
    ...jest.requireActual('@notifee/react-native'),
    __esModule: true,
    default: {
      cancelAllNotifications: jest.fn(),
      cancelTriggerNotifications: jest.fn(),
      createTriggerNotification: jest.fn(),
      getNotificationSettings: jest.fn(),
      getTriggerNotifications: jest.fn(),
      onBackgroundEvent: jest.fn(),
      onForegroundEvent: jest.fn(),
      requestPermission: jest.fn(),
    },
  };
});

const CONTENT = { id: 'morning.daily.07:30', title: 'Title', body: 'Body' };

function emitEvent(type, registerHandler = notifee.onForegroundEvent) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification: { data: { routeName: 'Care' } } } });
}

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('the authorization status %s is %s', async (statusName, expectedStatus) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNotifier().getPermissionStatus()).toBe(expectedStatus);
});

test('requestPermission asks for alerts and sounds only', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  await createNotifier().requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledWith({ badge: false, carPlay: false });
});

test('requestPermission resolves to the resulting status', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await createNotifier().requestPermission()).toBe('denied');
});

test.each([
  [true, 'DAILY'],
  [false, 'NONE'],
])('schedule with repeatsDaily %s uses the frequency %s', async (repeatsDaily, frequencyName) => {
  await createNotifier().schedule({
    ...CONTENT,
    routeName: 'Timer',
    timestampMs: 5000,
    repeatsDaily,
  });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    {
      ...CONTENT,
      data: { routeName: 'Timer' },
      ios: { sound: 'default', foregroundPresentationOptions: { sound: false } },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: 5000,
      repeatFrequency: RepeatFrequency[frequencyName],
    },
  );
});

test('getPendingNotifications returns the id and text of each trigger notification', async () => {
  notifee.getTriggerNotifications.mockResolvedValue([
    { notification: { ...CONTENT, data: {} }, trigger: {} },
  ]);

  expect(await createNotifier().getPendingNotifications()).toEqual([CONTENT]);
});

test('cancel removes the given triggers', async () => {
  await createNotifier().cancel([CONTENT.id]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith([CONTENT.id]);
});

test('cancelAll removes pending and delivered notifications', async () => {
  await createNotifier().cancelAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

describe('a press listener', () => {
  const listener = jest.fn();

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'receives a press from %s',
    async (methodName) => {
      createNotifier().addPressListener(listener);

      await emitEvent(EventType.PRESS, notifee[methodName]);

      expect(listener.mock.calls).toEqual([[{ routeName: 'Care' }]]);
    },
  );

  test('receives a press that preceded it, once', async () => {
    const notifier = createNotifier();
    await emitEvent(EventType.PRESS);

    notifier.addPressListener(listener);
    notifier.addPressListener(listener);

    expect(listener.mock.calls).toEqual([[{ routeName: 'Care' }]]);
  });

  test('does not receive a delivery', async () => {
    createNotifier().addPressListener(listener);

    await emitEvent(EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('receives nothing after its removal', async () => {
    const removeListener = createNotifier().addPressListener(listener);
    removeListener();

    await emitEvent(EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
