import moment from 'moment';

import { MINUTE_MS, SECOND_MS } from '../../../src/domain/days';
import { DEFAULT_REMINDERS, REMINDER_KINDS } from '../../../src/domain/reminders';
import de from '../../../src/i18n/locales/de.json';
import { getStorageKey } from '../../../src/store/collectionStorage';
import {
  buildBrushRecord,
  buildReminders,
  buildVisitRecord,
  listNotificationsAt,
  listPendingTriggers,
} from '../../utils/care';
import { flushSyncs, setClock } from '../../utils/clock';
import { returnToForeground } from '../../utils/interactions';
import { launchRuntime } from '../../utils/launchRuntime';
import { deliverNotification, launchWithReminders } from '../../utils/reminders';
import { buildSession } from '../../utils/sessions';
import { readStoredCollection } from '../../utils/store';

const EVENING_SESSION = buildSession('2027-01-22T19:00');

test('scheduledIds stores the id of the pending notification', async () => {
  const { services } = await launchWithReminders(['evening']);

  expect(readStoredCollection(services, 'reminders').evening.scheduledIds).toEqual([
    'evening.daily.21:30',
  ]);
});

describe('a skipped reminder', () => {
  test('fires once at 21:30 on each of the 60 days after a 21:00 session, without a launch', async () => {
    setClock('2027-01-22T21:02');
    const sessions = [buildSession('2027-01-22T21:00')];

    const { services } = await launchWithReminders(['evening'], { sessions });

    const deliveryCounts = Array.from({ length: 61 }, (_, dayOffset) => {
      const time = moment('2027-01-22T21:30').add(dayOffset, 'days');
      return listNotificationsAt(services.notifier.state.pendingNotifications, time).length;
    });
    expect(deliveryCounts).toEqual([0, ...new Array(60).fill(1)]);
  });

  test('returns to the daily trigger when its session is deleted', async () => {
    const { services, actions } = await launchWithReminders(['evening'], {
      sessions: [EVENING_SESSION],
    });

    actions.deleteSession(EVENING_SESSION.id);
    await flushSyncs();

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('returns to the daily trigger on the first foreground after the skipped time', async () => {
    const { services } = await launchWithReminders(['evening'], { sessions: [EVENING_SESSION] });

    await returnToForeground(services, '2027-01-23T07:00');

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('returns to the daily trigger when the skipped time passes in the foreground', async () => {
    setClock('2027-01-22T21:29');
    const { services } = await launchWithReminders(['evening'], { sessions: [EVENING_SESSION] });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });
});

describe('4 skipped daily reminders and 3 care reminders', () => {
  function launchWithFullSchedule() {
    return launchWithReminders(REMINDER_KINDS, {
      reminders: buildReminders(REMINDER_KINDS, { time: '21:30' }),
      sessions: ['08:00', '13:00', '19:00'].map((time) => buildSession(`2027-01-22T${time}`)),
      flossDates: ['2027-01-22'],
      careRecords: [buildBrushRecord('2027-01-22'), buildVisitRecord('2026-11-03')],
    });
  }

  test('make 63 notifications, below the iOS limit of 64', async () => {
    const { services } = await launchWithFullSchedule();

    expect(listPendingTriggers(services)).toHaveLength(63);
  });

  test('lose none of the 15 triggers that a time change replaces', async () => {
    const { services, actions } = await launchWithFullSchedule();

    actions.updateReminder('evening', { time: '22:00' });
    await flushSyncs();

    const newTriggers = listPendingTriggers(services).filter((text) => text.endsWith('22:00'));
    expect(newTriggers).toHaveLength(15);
  });
});

test('the foreground after an overdue reminder schedules the next one 30 days later', async () => {
  const careRecords = [buildVisitRecord('2026-03-02')];
  const { services } = await launchWithReminders(['dentist'], { careRecords });
  deliverNotification(services, '2027-01-30T10:00');

  await returnToForeground(services);

  expect(listPendingTriggers(services)).toEqual(['2027-03-01T10:00']);
});

describe('a pending notification is replaced', () => {
  test('when the language changes', async () => {
    const { services, actions } = await launchWithReminders(['evening']);

    actions.updatePreferences({ language: 'de' });
    await flushSyncs();

    expect(services.notifier.state).toMatchObject({
      pendingNotifications: [{ title: de.notifications.evening.title }],
      doneButtonTitle: de.notifications.alreadyDone,
    });
  });

  test('when brushType changes to electric', async () => {
    const careRecords = [buildBrushRecord('2027-01-02')];
    const { services, actions } = await launchWithReminders(['brush_replace'], { careRecords });

    actions.updatePlan({ brushType: 'electric' });
    await flushSyncs();

    expect(services.notifier.state.pendingNotifications).toMatchObject([
      { title: 'Time for a new brush head' },
    ]);
  });

  test('when an earlier app version scheduled it without a revision', async () => {
    const pendingNotifications = [{ id: 'evening.daily.21:30' }];

    const { services } = await launchWithReminders(['evening'], {
      fakeNotifier: { permission: 'granted', pendingNotifications },
    });

    expect(services.notifier.state.pendingNotifications).toMatchObject([{ hasDoneButton: true }]);
  });

  test('when restored settings do not list it in scheduledIds', async () => {
    const { services, store } = await launchWithReminders(['evening']);

    store.setState({ reminders: buildReminders(['morning']) });
    await flushSyncs();

    expect(listPendingTriggers(services)).toEqual(['daily 07:30']);
  });
});

test('deleteAllData leaves no pending notification and no scheduledIds', async () => {
  const { services, actions } = await launchWithReminders(['evening']);

  await actions.deleteAllData();
  await flushSyncs();

  expect(listPendingTriggers(services)).toEqual([]);
  expect(readStoredCollection(services, 'reminders')).toEqual(DEFAULT_REMINDERS);
});

describe('with an unchanged schedule', () => {
  test('a relaunch calls neither schedule nor cancel', async () => {
    const { services, stopRuntime } = await launchWithReminders(['evening']);
    stopRuntime();
    services.notifier.state.calls = [];

    await launchRuntime(services);

    expect(services.notifier.state.calls).toEqual([]);
  });

  test('a return to the foreground does not write the reminders collection', async () => {
    const { services } = await launchWithReminders(['evening']);
    const setItem = jest.spyOn(services.storage, 'setItem');

    await returnToForeground(services, '2027-01-23T07:00');

    expect(setItem).not.toHaveBeenCalledWith(getStorageKey('reminders'), expect.anything());
  });
});

describe('failures', () => {
  const rejectCall = () => Promise.reject(new Error('Injected failure'));
  const hangCall = () => new Promise(() => {});

  /** Changes the evening time to 22:00, with `scheduleOnce` as the next call of `schedule`. */
  async function changeTime(scheduleOnce) {
    const runtime = await launchWithReminders(['evening']);
    runtime.services.crashReporter.reportError = jest.fn();
    jest.spyOn(runtime.services.notifier, 'schedule').mockImplementationOnce(scheduleOnce);
    runtime.actions.updateReminder('evening', { time: '22:00' });
    await flushSyncs();
    return runtime;
  }

  test('a schedule call that rejects is retried after 30 s', async () => {
    const { services } = await changeTime(rejectCall);

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(listPendingTriggers(services)).toEqual(['daily 22:00']);
  });

  test('a schedule call that never settles is retried within 60 s', async () => {
    const { services } = await changeTime(hangCall);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listPendingTriggers(services)).toEqual(['daily 22:00']);
  });

  test('a relaunch schedules the notification after termination between cancel and schedule', async () => {
    const { services, stopRuntime } = await changeTime(hangCall);
    stopRuntime();

    await launchRuntime(services);

    expect(listPendingTriggers(services)).toEqual(['daily 22:00']);
  });

  test('requestNotificationPermission reports a rejection of requestPermission', async () => {
    const { services, actions } = await launchWithReminders(['evening']);
    const error = new Error('Injected failure');
    services.crashReporter.reportError = jest.fn();
    jest.spyOn(services.notifier, 'requestPermission').mockRejectedValue(error);

    await actions.requestNotificationPermission();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});
