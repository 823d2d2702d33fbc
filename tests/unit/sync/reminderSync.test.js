import { createFakeServices } from '../../../dev/createFakeServices';
import { MINUTE_MS } from '../../../src/domain/days';
import { DEFAULT_REMINDERS, REMINDER_KINDS } from '../../../src/domain/reminders';
import de from '../../../src/i18n/locales/de.json';
import { getStorageKey } from '../../../src/store/collectionStorage';
import {
  buildBrushRecord,
  buildReminders,
  buildVisitRecord,
  listPendingTriggers,
} from '../../utils/care';
import { advanceSeconds, returnToForeground } from '../../utils/interactions';
import { launchRuntime } from '../../utils/launchRuntime';
import { buildSession } from '../../utils/sessions';
import { readStoredCollection } from '../../utils/store';

const EVENING_SESSION = buildSession('2027-01-22T19:00');

function createServices(scenario) {
  return createFakeServices({
    preferences: { onboarded: true },
    reminders: buildReminders(['evening']),
    fakeNotifier: { permission: 'granted' },
    ...scenario,
  });
}

test('the scheduled ids are stored with their reminder', async () => {
  const { services } = await launchRuntime(createServices());

  expect(readStoredCollection(services, 'reminders').evening.scheduledIds).toEqual([
    'evening.daily.21:30',
  ]);
});

test('deleting the session restores the reminder that it skipped', async () => {
  const { services, actions } = await launchRuntime(
    createServices({ sessions: [EVENING_SESSION] }),
  );

  actions.deleteSession(EVENING_SESSION.id);
  await advanceSeconds(0);

  expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
});

test('the daily trigger returns on the first foreground after the skipped time', async () => {
  const { services } = await launchRuntime(createServices({ sessions: [EVENING_SESSION] }));

  await returnToForeground(services, '2027-01-23T07:00');

  expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
});

test('three skipped brushing reminders and all care reminders stay within the limit of 64', async () => {
  const services = createServices({
    reminders: buildReminders(REMINDER_KINDS, { time: '21:30' }),
    sessions: ['08:00', '13:00', '19:00'].map((time) => buildSession(`2027-01-22T${time}`)),
    careRecords: [buildBrushRecord('2027-01-22'), buildVisitRecord('2026-11-03')],
  });

  await launchRuntime(services);

  const triggers = listPendingTriggers(services);
  expect(triggers).toHaveLength(63);
  expect(triggers.slice(-3)).toEqual(['2027-04-22T10:00', '2027-05-03T10:00', '2027-05-10T10:00']);
});

test('a language change replaces the text', async () => {
  const { services, actions } = await launchRuntime(createServices());

  actions.updatePreferences({ language: 'de' });
  await advanceSeconds(0);

  expect(services.notifier.state.pendingNotifications).toMatchObject([
    { title: de.notifications.evening.title },
  ]);
});

test('erasing all data cancels everything', async () => {
  const { services, actions } = await launchRuntime(createServices());

  await actions.deleteAllData();
  await advanceSeconds(0);

  expect(listPendingTriggers(services)).toEqual([]);
  expect(readStoredCollection(services, 'reminders')).toEqual(DEFAULT_REMINDERS);
});

test('restored settings without scheduledIds replace the previous notifications', async () => {
  const { services, store } = await launchRuntime(createServices());

  store.setState({ reminders: buildReminders(['morning']) });
  await advanceSeconds(0);

  expect(listPendingTriggers(services)).toEqual(['daily 07:30']);
});

test('a launch completes a run that was terminated after it cancelled', async () => {
  const { services, actions, stopRuntime } = await launchRuntime(createServices());
  jest.spyOn(services.notifier, 'schedule').mockReturnValueOnce(new Promise(() => {}));
  actions.updateReminder('evening', { time: '22:00' });
  await advanceSeconds(0);
  stopRuntime();

  await launchRuntime(services);

  expect(listPendingTriggers(services)).toEqual(['daily 22:00']);
});

describe('when nothing changed', () => {
  test('passing minutes do not call the notifier', async () => {
    const { services } = await launchRuntime(createServices());
    const getPermissionStatus = jest.spyOn(services.notifier, 'getPermissionStatus');

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(getPermissionStatus).not.toHaveBeenCalled();
  });

  test('a second launch neither schedules nor cancels', async () => {
    const { services, stopRuntime } = await launchRuntime(createServices());
    stopRuntime();

    await launchRuntime(services);

    expect(services.notifier.calls).toEqual(['schedule']);
  });

  test('a return to the foreground does not store the reminders', async () => {
    const { services } = await launchRuntime(createServices());
    const setItem = jest.spyOn(services.storage, 'setItem');

    await returnToForeground(services, '2027-01-23T07:00');

    expect(setItem).not.toHaveBeenCalledWith(getStorageKey('reminders'), expect.anything());
  });
});

describe('failures', () => {
  test('a rejected notification is retried on return to the foreground', async () => {
    const { services, actions } = await launchRuntime(createServices());
    services.crashReporter.reportError = jest.fn();
    jest.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('Injected failure'));
    actions.updateReminder('evening', { time: '22:00' });
    await advanceSeconds(0);

    await returnToForeground(services);

    expect(listPendingTriggers(services)).toEqual(['daily 22:00']);
  });

  test('a failed permission request is reported instead of rejecting', async () => {
    const { services, actions } = await launchRuntime(createServices());
    const error = new Error('Injected failure');
    services.crashReporter.reportError = jest.fn();
    jest.spyOn(services.notifier, 'requestPermission').mockRejectedValue(error);

    await actions.requestNotificationPermission();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});

test('a reminder skipped for a running timer returns when the timer stops without a session', async () => {
  const reminders = buildReminders(['evening'], { time: '20:01' });
  const { services, actions } = await launchRuntime(createServices({ reminders }));
  actions.setTimerRunning(true);
  await advanceSeconds(0);
  expect(listPendingTriggers(services)[0]).toBe('2027-01-23T20:01');

  actions.setTimerRunning(false);
  await advanceSeconds(0);

  expect(listPendingTriggers(services)).toEqual(['daily 20:01']);
});
