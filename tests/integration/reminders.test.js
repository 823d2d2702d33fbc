import { act, screen } from '@testing-library/react-native';

import {
  buildBrushRecord,
  buildReminders,
  buildVisitRecord,
  listPendingTriggers,
} from '../utils/care';
import {
  advanceSeconds,
  pressButton,
  returnToForeground,
  setPickerValue,
  toggleSwitch,
} from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { completeSession, startBrushing } from '../utils/timer';

const DENIED_MESSAGE = 'Notifications are off in system settings';
const EVENING_REMINDERS = buildReminders(['evening']);

function renderPermittedApp(scenario) {
  return renderApp({ fakeNotifier: { permission: 'granted' }, ...scenario });
}

async function openReminders(scenario) {
  const services = await renderPermittedApp(scenario);
  await pressButton('Reminders');
  return services;
}

function openWithPermission(permission) {
  return openReminders({ reminders: EVENING_REMINDERS, fakeNotifier: { permission } });
}

describe('settings', () => {
  test('enabling a reminder schedules it', async () => {
    const services = await openReminders();

    await toggleSwitch('Evening');

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('an enabled reminder shows its next time', async () => {
    await openReminders();

    await toggleSwitch('Evening');

    expect(screen.getByText('Next: today at 9:30 PM')).toBeOnTheScreen();
  });

  test('disabling a reminder cancels only that one', async () => {
    const services = await openReminders({ reminders: buildReminders(['morning', 'evening']) });

    await toggleSwitch('Evening');

    expect(listPendingTriggers(services)).toEqual(['daily 07:30']);
  });

  test('a reminder outside the plan is scheduled', async () => {
    const services = await openReminders();

    await toggleSwitch('Afternoon');
    await pressButton('Back');

    expect(listPendingTriggers(services)).toEqual(['daily 13:00']);
  });

  test('a reminder outside the plan adds no dot', async () => {
    await openReminders();

    await toggleSwitch('Afternoon');
    await pressButton('Back');

    expect(screen.queryByText('Afternoon')).toBeNull();
  });

  test('a new time replaces the trigger', async () => {
    const services = await openReminders({ reminders: EVENING_REMINDERS });
    await pressButton('Evening reminder time, 9:30 PM');

    await setPickerValue('time', '2027-01-22T22:15');
    await advanceSeconds(0);

    expect(listPendingTriggers(services)).toEqual(['daily 22:15']);
  });

  test.each([
    ['brush_replace', 'Increase: Days between toothbrushes', ['2027-04-27T10:00']],
    ['dentist', 'Decrease: Months between checkups', ['2027-04-03T10:00', '2027-04-10T10:00']],
  ])('a new %s interval moves its triggers', async (kind, buttonName, expectedTriggers) => {
    const services = await openReminders({
      reminders: buildReminders([kind]),
      careRecords: [buildBrushRecord('2027-01-22'), buildVisitRecord('2026-11-03')],
    });

    await pressButton(buttonName);

    expect(listPendingTriggers(services)).toEqual(expectedTriggers);
  });

  test.each([
    ['Next: Apr 22 at 10:00 AM', [buildBrushRecord('2027-01-22')]],
    ['Next: tomorrow at 10:00 AM', [buildBrushRecord('2026-10-25')]],
    ['Due today', [buildBrushRecord('2026-10-24')]],
    ['Was due on Jan 21', [buildBrushRecord('2026-10-23')]],
    ['Starts once you add a start date', []],
  ])('the toothbrush reminder can say "%s"', async (expectedText, careRecords) => {
    await openReminders({ reminders: buildReminders(['brush_replace']), careRecords });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('acceptance: Notifications denied shows the message and schedules nothing', async () => {
    const services = await openReminders({ fakeNotifier: { permission: 'denied' } });

    await toggleSwitch('Evening');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(services.notifier.calls).toEqual([]);
  });

  test('is not requested by opening Reminders', async () => {
    const services = await openWithPermission('undetermined');

    expect(services.notifier.state.promptCount).toBe(0);
  });

  test('is requested when the first reminder is enabled', async () => {
    const services = await openReminders({ fakeNotifier: { permission: 'undetermined' } });

    await toggleSwitch('Evening');

    expect(services.notifier.state.promptCount).toBe(1);
    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('can be requested for a reminder that is already enabled', async () => {
    const services = await openWithPermission('undetermined');

    await pressButton('Allow notifications');

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('when denied links to the system settings', async () => {
    const services = await openWithPermission('denied');

    await pressButton('Open Settings');

    expect(services.device.state.openedUrls).toEqual(['app-settings:']);
  });

  test('granted in the system settings schedules on return', async () => {
    const services = await openWithPermission('denied');
    services.notifier.state.permission = 'granted';

    await returnToForeground(services);

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('revoked in the system settings cancels on return', async () => {
    const services = await openWithPermission('granted');
    services.notifier.state.permission = 'denied';

    await returnToForeground(services);

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(listPendingTriggers(services)).toEqual([]);
  });
});

describe('brushing', () => {
  test('a running timer skips the reminder that would interrupt it', async () => {
    const reminders = buildReminders(['evening'], { time: '20:01' });
    const services = await renderPermittedApp({ reminders });

    await startBrushing();

    expect(listPendingTriggers(services)[0]).toBe('2027-01-23T20:01');
  });

  test('a completed session moves the reminder to tomorrow', async () => {
    const services = await renderPermittedApp({ reminders: EVENING_REMINDERS });

    await completeSession(services);

    expect(listPendingTriggers(services)[0]).toBe('2027-01-23T21:30');
  });
});

describe('a notification tap', () => {
  async function pressNotification(kind) {
    const { notifier } = await renderPermittedApp({
      reminders: buildReminders([kind]),
      careRecords: [buildVisitRecord('2026-11-03')],
    });
    await act(async () => notifier.emitPress(notifier.state.pendingNotifications[0]));
  }

  test('on a brushing reminder opens the Timer', async () => {
    await pressNotification('evening');

    expect(screen.getByRole('button', { name: 'Tap to start now' })).toBeOnTheScreen();
  });

  test('on a care reminder opens Care', async () => {
    await pressNotification('dentist');

    expect(screen.getByRole('button', { name: 'Log visit' })).toBeOnTheScreen();
  });

  test.each([
    ['Timer', 'Tap to start now'],
    ['Care', 'Log visit'],
  ])('opens %s from a cold start', async (routeName, expectedButtonName) => {
    await renderApp({ fakeNotifier: { launchPress: { routeName } } });

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });
});
