import { parseIsoDate } from '../../../src/domain/days';
import { buildBrushRecord, buildVisitRecord, listPendingTriggers } from '../../utils/care';
import { flushSyncs } from '../../utils/clock';
import { returnToForeground } from '../../utils/interactions';
import { deliverNotification, launchWithReminders } from '../../utils/reminders';
import { buildSession } from '../../utils/sessions';

/** Delivers the reminder of `kind` at `wallClockTime`, and then brings the app to the foreground. */
async function deliverReminder(kind, wallClockTime, scenario) {
  const runtime = await launchWithReminders([kind], scenario);
  deliverNotification(runtime.services, wallClockTime);
  await returnToForeground(runtime.services);
  return runtime;
}

async function saveSession({ services, actions }, wallClockTime, durationSec = 120) {
  await returnToForeground(services, wallClockTime);
  actions.saveManualSession({ startDate: new Date(wallClockTime), durationSec });
  await flushSyncs();
}

function countDeliveries({ services }) {
  return services.notifier.state.deliveredIds.length;
}

describe.each([
  ['daily', '2027-01-23', []],
  ['weekly', '2027-01-23', [buildSession('2027-01-22T19:00')]],
  ['one-shot', '2027-01-29', [buildSession('2027-01-22T19:00')]],
])('an evening reminder delivered by a %s trigger on %s', (_triggerType, date, sessions) => {
  test('stays in Notification Center while that evening has no session', async () => {
    const runtime = await deliverReminder('evening', `${date}T21:30`, { sessions });

    expect(countDeliveries(runtime)).toBe(1);
  });

  test('is removed by a session at 21:40', async () => {
    const runtime = await deliverReminder('evening', `${date}T21:30`, { sessions });

    await saveSession(runtime, `${date}T21:40`);

    expect(countDeliveries(runtime)).toBe(0);
  });
});

describe('a morning reminder delivered at 07:30', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await deliverReminder('morning', '2027-01-23T07:30');
  });

  test('is removed by a session at 07:40, and its trigger stays pending', async () => {
    await saveSession(runtime, '2027-01-23T07:40');

    expect(countDeliveries(runtime)).toBe(0);
    expect(listPendingTriggers(runtime.services)).toEqual(['daily 07:30']);
  });

  test('stays after an incomplete session at 07:40', async () => {
    await saveSession(runtime, '2027-01-23T07:40', 50);

    expect(countDeliveries(runtime)).toBe(1);
  });

  test('stays after an evening session', async () => {
    await saveSession(runtime, '2027-01-23T21:00');

    expect(countDeliveries(runtime)).toBe(1);
  });

  test('is removed when a session at 07:00 on the next day cancels its daily trigger', async () => {
    await saveSession(runtime, '2027-01-24T07:00');

    expect(countDeliveries(runtime)).toBe(0);
  });
});

describe('a delivered floss reminder', () => {
  test.each([
    ['its own date', 0, '2027-01-22'],
    ['the previous date', 1, '2027-01-21'],
  ])('after checkFlossDay for %s has %i deliveries', async (_day, expectedCount, date) => {
    const runtime = await deliverReminder('floss', '2027-01-22T21:45');

    runtime.actions.checkFlossDay(parseIsoDate(date));
    await flushSyncs();

    expect(countDeliveries(runtime)).toBe(expectedCount);
  });
});

describe.each([
  ['due', 'brush_replace', '2027-01-29', buildBrushRecord('2026-10-31')],
  ['overdue', 'brush_replace', '2027-01-29', buildBrushRecord('2026-10-01')],
  ['follow-up', 'dentist', '2027-01-27', buildVisitRecord('2026-07-20')],
  ['overdue', 'dentist', '2027-01-30', buildVisitRecord('2026-03-02')],
])('a delivered %s %s reminder', (_messageType, kind, date, record) => {
  const scenario = { careRecords: [record] };

  test('stays in Notification Center while no record is added', async () => {
    const runtime = await deliverReminder(kind, `${date}T10:00`, scenario);

    expect(countDeliveries(runtime)).toBe(1);
  });

  test('is removed by a new record of its kind', async () => {
    const runtime = await deliverReminder(kind, `${date}T10:00`, scenario);

    runtime.actions.addCareRecord(record.kind, { dayIndex: parseIsoDate(date) });
    await flushSyncs();

    expect(countDeliveries(runtime)).toBe(0);
  });
});

test('a delivered overdue dentist reminder is removed when an appointment is booked', async () => {
  const careRecords = [buildVisitRecord('2026-03-02')];
  const runtime = await deliverReminder('dentist', '2027-01-30T10:00', { careRecords });

  runtime.actions.setDentistAppointment(parseIsoDate('2027-02-10'));
  await flushSyncs();

  expect(countDeliveries(runtime)).toBe(0);
});

describe('a delivered appointment reminder', () => {
  let runtime;

  beforeEach(async () => {
    const dentistAppointment = { date: '2027-02-10' };
    runtime = await deliverReminder('dentist', '2027-02-09T10:00', { dentistAppointment });
  });

  test('stays in Notification Center while the appointment is tomorrow', () => {
    expect(countDeliveries(runtime)).toBe(1);
  });

  test('is removed when the appointment moves to another date', async () => {
    runtime.actions.setDentistAppointment(parseIsoDate('2027-02-17'));
    await flushSyncs();

    expect(countDeliveries(runtime)).toBe(0);
  });

  test('is removed when the visit is logged', async () => {
    await returnToForeground(runtime.services, '2027-02-10T15:00');

    runtime.actions.addCareRecord('dentist_visit', { dayIndex: parseIsoDate('2027-02-10') });
    await flushSyncs();

    expect(countDeliveries(runtime)).toBe(0);
  });
});
