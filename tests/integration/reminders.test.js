import { screen } from '@testing-library/react-native';

import {
  buildBrushRecord,
  buildReminders,
  buildVisitRecord,
  listPendingTriggers,
} from '../utils/care';
import { setClock } from '../utils/clock';
import {
  advanceSeconds,
  pressButton,
  returnToForeground,
  setPickerValue,
  toggleSwitch,
} from '../utils/interactions';
import { buildReminderScenario } from '../utils/reminders';
import { renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';

const DENIED_MESSAGE = 'Notifications are off in system settings';
const FAILURE_MESSAGE = /^Some reminders couldn’t be scheduled/;

async function openReminders(enabledKinds, overrides) {
  const services = await renderApp(buildReminderScenario(enabledKinds, overrides));
  await pressButton('Reminders');
  return services;
}

async function changeEveningTime(time) {
  await pressButton('Evening reminder time, 9:30 PM');
  await setPickerValue('time', `2027-01-22T${time}`);
  await advanceSeconds(0);
}

describe('settings', () => {
  test.each([
    ['Afternoon', 'daily 13:00'],
    ['Floss', 'daily 21:45'],
  ])('enabling %s schedules the trigger %s', async (switchName, expectedTrigger) => {
    const services = await openReminders([]);

    await toggleSwitch(switchName);

    expect(listPendingTriggers(services)).toEqual([expectedTrigger]);
  });

  test('disabling Evening cancels only its trigger', async () => {
    const services = await openReminders(['morning', 'evening']);

    await toggleSwitch('Evening');

    expect(listPendingTriggers(services)).toEqual(['daily 07:30']);
  });

  test('enabling a reminder outside brushingTimes adds no dot to Home', async () => {
    await openReminders([]);
    await toggleSwitch('Afternoon');

    await pressButton('Back');

    expect(screen.getByLabelText(/^Evening, /)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Afternoon, /)).toBeNull();
  });

  test('changing the time to 22:15 replaces the trigger', async () => {
    const services = await openReminders(['evening']);

    await changeEveningTime('22:15');

    expect(listPendingTriggers(services)).toEqual(['daily 22:15']);
  });

  test('the time 02:30 shows as 2:30 AM on the day that daylight saving starts', async () => {
    setClock('2027-03-28T01:00');
    const reminders = buildReminders(['evening'], { time: '02:30' });

    await openReminders(['evening'], { reminders });

    expect(screen.getByText('2:30 AM')).toBeOnTheScreen();
    expect(screen.queryByText(/3:30/)).toBeNull();
  });

  test.each([
    ['brush_replace', 'Increase: Days between toothbrushes', ['2027-04-27T10:00']],
    ['dentist', 'Decrease: Months between checkups', ['2027-04-03T10:00', '2027-04-10T10:00']],
  ])('changing the %s interval moves its triggers', async (kind, buttonName, expectedTriggers) => {
    const careRecords = [buildBrushRecord('2027-01-22'), buildVisitRecord('2026-11-03')];
    const services = await openReminders([kind], { careRecords });

    await pressButton(buttonName);

    expect(listPendingTriggers(services)).toEqual(expectedTriggers);
  });
});

describe('the status of a reminder', () => {
  test.each([
    ['without a session', 'Next: today at 9:30 PM', []],
    ['after a session at 19:00', 'Next: tomorrow at 9:30 PM', [buildSession('2027-01-22T19:00')]],
  ])('for the evening, %s, is "%s"', async (_condition, expectedText, sessions) => {
    await openReminders(['evening'], { sessions });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['started today', 'Next: Apr 22 at 10:00 AM', [buildBrushRecord('2027-01-22')]],
    ['due yesterday', 'Next: Feb 20 at 10:00 AM', [buildBrushRecord('2026-10-23')]],
    ['without a record', 'Starts once you add a start date', []],
  ])('for a brush %s is "%s"', async (_condition, expectedText, careRecords) => {
    await openReminders(['brush_replace'], { careRecords });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('for a past appointment is "Continues once you log your visit"', async () => {
    await openReminders(['dentist'], { dentistAppointment: { date: '2027-01-20' } });

    expect(screen.getByText('Continues once you log your visit')).toBeOnTheScreen();
  });
});

describe('after the time changes to 22:15', () => {
  const REJECTING_STATE = { failingMethods: ['schedule'] };

  async function changeTimeWithFault(notifierState) {
    const services = await openReminders(['evening']);
    services.crashReporter.reportError = jest.fn();
    Object.assign(services.notifier.state, notifierState);
    await changeEveningTime('22:15');
    return services;
  }

  test.each([
    ['rejects', REJECTING_STATE],
    ['has not settled', { delaysMs: { schedule: 600_000 } }],
  ])('the status is "Not scheduled yet" when schedule %s', async (_condition, notifierState) => {
    await changeTimeWithFault(notifierState);

    expect(screen.getByText('Not scheduled yet')).toBeOnTheScreen();
  });

  test('a failure notice is shown when schedule rejects', async () => {
    await changeTimeWithFault(REJECTING_STATE);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('a successful Try again replaces the failure notice with the next time', async () => {
    const services = await changeTimeWithFault(REJECTING_STATE);
    services.notifier.state.failingMethods = [];

    await pressButton('Try again');

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(screen.getByText('Next: today at 10:15 PM')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  function openWithPermission(permission, enabledKinds = ['evening']) {
    return openReminders(enabledKinds, { fakeNotifier: { permission } });
  }

  test('acceptance: Notifications denied shows the message and schedules nothing', async () => {
    const services = await openWithPermission('denied', []);

    await toggleSwitch('Evening');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(services.notifier.state.calls).toEqual([]);
  });

  test('is not requested when Reminders opens', async () => {
    const services = await openWithPermission('undetermined');

    expect(services.notifier.state.promptCount).toBe(0);
  });

  test('is requested when the first reminder is enabled, which is then scheduled', async () => {
    const services = await openWithPermission('undetermined', []);

    await toggleSwitch('Evening');

    expect(services.notifier.state.promptCount).toBe(1);
    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('granted through Allow notifications schedules the enabled reminder', async () => {
    const services = await openWithPermission('undetermined');

    await pressButton('Allow notifications');

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('denied offers Open Settings, which opens the system settings', async () => {
    const services = await openWithPermission('denied');

    await pressButton('Open Settings');

    expect(services.device.state.openedUrls).toEqual(['app-settings:']);
  });

  test('granted in the system settings schedules on return to the foreground', async () => {
    const services = await openWithPermission('denied');
    services.notifier.state.permission = 'granted';

    await returnToForeground(services);

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('revoked in the system settings cancels on return to the foreground', async () => {
    const services = await openWithPermission('granted');
    services.notifier.state.permission = 'denied';

    await returnToForeground(services);

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(listPendingTriggers(services)).toEqual([]);
  });
});
