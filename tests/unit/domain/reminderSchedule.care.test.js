import {
  buildBrushRecord,
  buildReminders,
  buildVisitRecord,
  formatTriggers,
} from '../../utils/care';
import { setClock } from '../../utils/clock';
import { buildSchedule } from '../../utils/reminders';

function listTriggers(inputs, enabledKinds = ['brush_replace', 'dentist']) {
  return formatTriggers(buildSchedule(buildReminders(enabledKinds), inputs));
}

test('care reminders without a record have no trigger', () => {
  expect(listTriggers({ careRecords: [] })).toEqual([]);
});

test('disabled care reminders have no trigger', () => {
  const careRecords = [buildBrushRecord('2027-01-02'), buildVisitRecord('2026-08-31')];

  expect(listTriggers({ careRecords }, [])).toEqual([]);
});

test('on 2027-01-20, a last visit on 2026-03-02 is reminded on 2027-01-30 at 10:00', () => {
  setClock('2027-01-20T12:00');

  expect(listTriggers({ careRecords: [buildVisitRecord('2026-03-02')] })).toEqual([
    '2027-01-30T10:00',
  ]);
});

test('a brush started in standard time is reminded at 10:00 in daylight saving time', () => {
  expect(listTriggers({ careRecords: [buildBrushRecord('2027-01-22')] })).toEqual([
    '2027-04-22T10:00',
  ]);
});

test.each([
  ['2027-02-28T09:59', ['2027-02-28T10:00', '2027-03-07T10:00']],
  ['2027-02-28T10:00', ['2027-03-07T10:00']],
  ['2027-03-07T10:00', ['2027-03-30T10:00']],
  ['2027-03-30T09:59', ['2027-03-30T10:00']],
  ['2027-03-30T10:00', ['2027-04-29T10:00']],
])('at %s, a checkup due on 2027-02-28 has the triggers %j', (wallClockTime, expectedTriggers) => {
  setClock(wallClockTime);

  expect(listTriggers({ careRecords: [buildVisitRecord('2026-08-31')] })).toEqual(expectedTriggers);
});

test.each([
  ['2027-01-29T09:59', ['2027-01-29T10:00']],
  ['2027-01-29T10:00', ['2027-02-28T10:00']],
  ['2027-02-28T10:00', ['2027-03-30T10:00']],
])('at %s, a brush due on 2027-01-29 has the triggers %j', (wallClockTime, expectedTriggers) => {
  setClock(wallClockTime);

  expect(listTriggers({ careRecords: [buildBrushRecord('2026-10-31')] })).toEqual(expectedTriggers);
});

describe('an appointment on 2027-02-10', () => {
  const dentistAppointment = { date: '2027-02-10' };
  const overdueVisit = buildVisitRecord('2026-07-10');

  test.each([
    ['overdue', [overdueVisit]],
    ['due on 2027-01-25', [buildVisitRecord('2026-07-25')]],
    ['without a record', []],
  ])('with the checkup %s has one trigger, on 2027-02-09 at 10:00', (_state, careRecords) => {
    expect(listTriggers({ careRecords, dentistAppointment })).toEqual(['2027-02-09T10:00']);
  });

  test.each(['2027-02-09T10:00', '2027-02-11T08:00'])('has no trigger at %s', (wallClockTime) => {
    setClock(wallClockTime);

    expect(listTriggers({ careRecords: [overdueVisit], dentistAppointment })).toEqual([]);
  });

  test('has no trigger while the dentist reminder is disabled', () => {
    expect(listTriggers({ dentistAppointment }, ['brush_replace'])).toEqual([]);
  });

  test('does not replace the trigger of the brush', () => {
    const careRecords = [buildBrushRecord('2026-10-31')];

    expect(listTriggers({ careRecords, dentistAppointment })).toContain('2027-01-29T10:00');
  });

  test('with its visit logged is followed by the triggers of the next checkup', () => {
    setClock('2027-02-10T15:00');
    const careRecords = [overdueVisit, buildVisitRecord('2027-02-10')];

    expect(listTriggers({ careRecords, dentistAppointment })).toEqual([
      '2027-08-10T10:00',
      '2027-08-17T10:00',
    ]);
  });
});
