import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildReminders, buildVisitRecord } from '../utils/care';
import { setClock } from '../utils/clock';
import { advanceSeconds, openTab, pressButton, returnToForeground } from '../utils/interactions';
import { buildReminderScenario, deliverNotification } from '../utils/reminders';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { startBrushing, suspendApp } from '../utils/timer';

/** Launches the app, and delivers its reminder of `kind` at `wallClockTime`. */
async function deliverReminder(kind, wallClockTime, overrides) {
  const services = await renderApp(buildReminderScenario([kind], { sessions: [], ...overrides }));
  const notification = deliverNotification(services, wallClockTime);
  await returnToForeground(services);
  return { services, notification };
}

async function pressNotification({ services, notification: { id, routeName } }, options) {
  await act(async () => services.notifier.emitPress({ id, routeName, ...options }));
  await advanceSeconds(0);
}

function pressAlreadyDone(delivery) {
  return pressNotification(delivery, { isDoneButton: true });
}

function readSessions({ services }) {
  return readStoredCollection(services, 'sessions');
}

function listStartDates(delivery) {
  return readSessions(delivery).map(({ startedAt }) => new Date(startedAt));
}

describe('a press on a notification', () => {
  test('for brushing opens the Timer and logs no session', async () => {
    const delivery = await deliverReminder('evening', '2027-01-22T21:30');

    await pressNotification(delivery);

    expect(screen.getByRole('button', { name: 'Tap to start now' })).toBeOnTheScreen();
    expect(readSessions(delivery)).toEqual([]);
  });

  test.each([
    ['floss', 'Home', '2027-01-22T21:45'],
    ['dentist', 'Care', '2027-01-30T10:00'],
  ])('for %s opens the %s tab', async (kind, tabName, deliveryTime) => {
    const careRecords = [buildVisitRecord('2026-03-02')];
    const delivery = await deliverReminder(kind, deliveryTime, { careRecords });
    await pressButton('Reminders');

    await pressNotification(delivery);

    expect(screen.getByRole('button', { name: tabName })).toBeSelected();
  });

  test.each([
    ['Timer', 'evening.daily.21:30', 'Tap to start now'],
    ['Care', 'dentist.2027-01-22.10:00', 'Log visit'],
  ])('opens %s from a cold start', async (routeName, id, expectedButtonName) => {
    await renderApp({ fakeNotifier: { launchPress: { id, routeName, isDoneButton: false } } });

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });
});

describe('a press on a brushing notification while a form is open', () => {
  let delivery;

  beforeEach(async () => {
    delivery = await deliverReminder('evening', '2027-01-22T21:30');
    await openTab('Care');
    await pressButton('Log visit');
  });

  test('opens the Timer when the form is unchanged', async () => {
    await pressNotification(delivery);

    expect(screen.getByRole('button', { name: 'Tap to start now' })).toBeOnTheScreen();
  });

  test('keeps a typed note when the discard alert is cancelled', async () => {
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'No cavities');
    await pressNotification(delivery);

    await pressButton('Cancel');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('No cavities');
  });
});

describe('Already done on the 21:30 reminder', () => {
  const DELIVERY_TIME = '2027-01-22T21:30';

  test('stores a completed manual session of targetSec', async () => {
    const delivery = await deliverReminder('evening', DELIVERY_TIME, { plan: { targetSec: 150 } });

    await pressAlreadyDone(delivery);

    expect(readSessions(delivery)).toMatchObject([
      { source: 'manual', durationSec: 150, completed: true },
    ]);
  });

  test('stores the dayStartHour of the preferences', async () => {
    const preferences = { dayStartHour: 0 };
    const delivery = await deliverReminder('evening', DELIVERY_TIME, { preferences });

    await pressAlreadyDone(delivery);

    expect(readSessions(delivery)).toMatchObject([{ dayStartHour: 0 }]);
  });

  test('pressed at 07:00 on the next day stores the session at the delivery time', async () => {
    const delivery = await deliverReminder('evening', DELIVERY_TIME);
    await returnToForeground(delivery.services, '2027-01-23T07:00');

    await pressAlreadyDone(delivery);

    expect(listStartDates(delivery)).toEqual([new Date(DELIVERY_TIME)]);
  });

  test('pressed while Reminders is open shows Home with a confirmation toast', async () => {
    const delivery = await deliverReminder('evening', DELIVERY_TIME);
    await pressButton('Reminders');

    await pressAlreadyDone(delivery);

    expect(screen.getByRole('button', { name: 'Home' })).toBeSelected();
    expect(screen.getByRole('alert')).toHaveTextContent('This evening logged at 9:30 PM');
  });

  test('from a cold start on the next day logs the previous evening', async () => {
    setClock('2027-01-23T07:00');
    const launchPress = { id: 'evening.daily.21:30', routeName: 'Timer', isDoneButton: true };

    await renderApp({ fakeNotifier: { launchPress } });

    expect(screen.getByRole('alert')).toHaveTextContent('Yesterday evening logged at 9:30 PM');
  });

  test('followed by Undo stores no session', async () => {
    const delivery = await deliverReminder('evening', DELIVERY_TIME);
    await pressAlreadyDone(delivery);

    await pressButton('Undo');

    expect(readSessions(delivery)).toEqual([]);
  });

  test('pressed twice stores one session', async () => {
    const delivery = await deliverReminder('evening', DELIVERY_TIME);
    await pressAlreadyDone(delivery);

    await pressAlreadyDone(delivery);

    expect(readSessions(delivery)).toHaveLength(1);
  });

  test('pressed while the toast of the first press is shown says "already logged"', async () => {
    const delivery = await deliverReminder('evening', DELIVERY_TIME);
    await pressAlreadyDone(delivery);

    await pressAlreadyDone(delivery);

    expect(screen.getByRole('alert')).toHaveTextContent('That one is already logged');
  });

  test('pressed during a timer session stores only the timer session', async () => {
    const delivery = await deliverReminder('evening', DELIVERY_TIME);
    await startBrushing(1);
    await pressAlreadyDone(delivery);
    await suspendApp(delivery.services, 300);

    await pressButton('Done');

    expect(readSessions(delivery)).toMatchObject([{ source: 'app' }]);
  });
});

describe('Already done on an evening reminder', () => {
  test('at 00:30 stores dayStartHour 4, so that the session fills the previous evening', async () => {
    const reminders = buildReminders(['evening'], { time: '00:30' });
    const delivery = await deliverReminder('evening', '2027-01-23T00:30', { reminders });

    await pressAlreadyDone(delivery);

    expect(listStartDates(delivery)).toEqual([new Date('2027-01-23T00:30')]);
    expect(readSessions(delivery)).toMatchObject([{ dayStartHour: 4 }]);
  });

  test('at 17:30, outside its time of day, stores one session when pressed twice', async () => {
    const reminders = buildReminders(['evening'], { time: '17:30' });
    const delivery = await deliverReminder('evening', '2027-01-23T17:30', { reminders });
    await pressAlreadyDone(delivery);

    await pressAlreadyDone(delivery);

    expect(listStartDates(delivery)).toEqual([new Date('2027-01-23T17:30')]);
  });

  test('from a weekly trigger, pressed 3 days later, stores the session at the delivery time', async () => {
    const sessions = [buildSession('2027-01-22T19:00')];
    const delivery = await deliverReminder('evening', '2027-01-23T21:30', { sessions });
    await returnToForeground(delivery.services, '2027-01-26T22:00');

    await pressAlreadyDone(delivery);

    expect(listStartDates(delivery).at(-1)).toEqual(new Date('2027-01-23T21:30'));
  });
});

test('Already done on the floss reminder, pressed on the next day, stores only the delivery date', async () => {
  const delivery = await deliverReminder('floss', '2027-01-22T21:45');
  await returnToForeground(delivery.services, '2027-01-23T07:00');

  await pressAlreadyDone(delivery);

  expect(readStoredCollection(delivery.services, 'flossDates')).toEqual(['2027-01-22']);
  expect(readSessions(delivery)).toEqual([]);
});

test('"Already done" in a stale time zone logs the occurrence of the new zone after the reload', async () => {
  const delivery = await deliverReminder('morning', '2027-01-23T07:30');
  delivery.services.device.state.timeZone = 'Asia/Tokyo';
  await returnToForeground(delivery.services, '2027-01-23T23:35');
  await pressAlreadyDone(delivery);

  global.setTimeZone('Asia/Tokyo');
  await relaunchApp(delivery.services);
  await advanceSeconds(1);

  expect(readSessions(delivery)).toMatchObject([
    { startedAt: '2027-01-23T22:30:00.000Z', utcOffsetMin: 540 },
  ]);
});
