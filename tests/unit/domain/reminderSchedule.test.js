import { REMINDER_KINDS } from '../../../src/domain/reminders';
import { buildReminderSchedule } from '../../../src/domain/reminderSchedule';
import {
  buildBrushRecord,
  buildReminders,
  buildVisitRecord,
  formatTriggers,
} from '../../utils/care';
import { setClock } from '../../utils/clock';
import { buildIncompleteSession, buildSession, buildStatistics } from '../../utils/sessions';

function buildSchedule(reminders, { sessions = [], dayStartHour = 0, ...inputs } = {}) {
  const statistics = buildStatistics(sessions, { dayStartHour });
  return buildReminderSchedule({
    reminders,
    statistics,
    careRecords: [],
    now: new Date(),
    ...inputs,
  });
}

function listTriggers(reminders, inputs) {
  return formatTriggers(buildSchedule(reminders, inputs));
}

describe('brushing reminders', () => {
  const morning = buildReminders(['morning']);
  const evening = buildReminders(['evening']);

  test('repeat daily at their times', () => {
    expect(listTriggers(buildReminders(['morning', 'evening']))).toEqual([
      'daily 07:30',
      'daily 21:30',
    ]);
  });

  test('a session at 07:00 replaces the morning trigger with 20 one-shots from tomorrow', () => {
    setClock('2027-01-22T07:02');

    const triggers = listTriggers(morning, { sessions: [buildSession('2027-01-22T07:00')] });

    expect(triggers).toHaveLength(20);
    expect([triggers[0], triggers.at(-1)]).toEqual(['2027-01-23T07:30', '2027-02-11T07:30']);
  });

  test('a session at 07:00 leaves the evening reminder', () => {
    setClock('2027-01-22T07:02');

    expect(listTriggers(evening, { sessions: [buildSession('2027-01-22T07:00')] })).toEqual([
      'daily 21:30',
    ]);
  });

  test('the daily trigger returns at the skipped time', () => {
    setClock('2027-01-22T07:30');

    expect(listTriggers(morning, { sessions: [buildSession('2027-01-22T07:00')] })).toEqual([
      'daily 07:30',
    ]);
  });

  test('an incomplete session skips nothing', () => {
    const sessions = [buildIncompleteSession('2027-01-22T19:00')];

    expect(listTriggers(evening, { sessions })).toEqual(['daily 21:30']);
  });

  test.each([0, 4])(
    'a session at 00:30 leaves the coming evening with dayStartHour %i',
    (dayStartHour) => {
      setClock('2027-01-22T00:33');
      const sessions = [buildSession('2027-01-22T00:30')];

      expect(listTriggers(evening, { sessions, dayStartHour })).toEqual(['daily 21:30']);
    },
  );

  test('a recent session in another bucket leaves a reminder that is set inside its bucket', () => {
    setClock('2027-01-22T17:55');
    const sessions = [buildSession('2027-01-22T17:50')];

    expect(listTriggers(buildReminders(['evening'], { time: '18:15' }), { sessions })).toEqual([
      'daily 18:15',
    ]);
  });

  test.each([
    ['21:23', 'daily 21:30'],
    ['21:24', '2027-01-23T21:30'],
    ['21:30', 'daily 21:30'],
  ])('a timer that is running at %s makes the next trigger %s', (time, expectedTrigger) => {
    setClock(`2027-01-22T${time}`);

    expect(listTriggers(evening, { isTimerRunning: true })[0]).toBe(expectedTrigger);
  });
});

describe.each([0, 4])('a reminder at an unusual time, with dayStartHour %i', (dayStartHour) => {
  test.each([
    ['evening', '00:30', '2027-01-22T23:00', '2027-01-24T00:30'],
    ['evening', '00:30', '2027-01-23T00:10', '2027-01-24T00:30'],
    ['evening', '00:30', '2027-01-23T00:40', 'daily 00:30'],
    ['evening', '17:30', '2027-01-22T13:00', 'daily 17:30'],
    ['evening', '17:30', '2027-01-22T17:00', '2027-01-23T17:30'],
    ['morning', '12:30', '2027-01-22T09:00', '2027-01-23T12:30'],
    ['morning', '12:30', '2027-01-22T12:10', '2027-01-23T12:30'],
    ['morning', '03:30', '2027-01-22T03:15', '2027-01-23T03:30'],
    ['morning', '03:30', '2027-01-22T04:15', 'daily 03:30'],
  ])(
    '%s at %s, after a session at %s, is next due %s',
    (kind, time, startTime, expectedTrigger) => {
      setClock(startTime);
      const inputs = { sessions: [buildSession(startTime)], dayStartHour };

      expect(listTriggers(buildReminders([kind], { time }), inputs)[0]).toBe(expectedTrigger);
    },
  );

  test('stays skipped when midnight passes', () => {
    setClock('2027-01-23T00:05');
    const inputs = { sessions: [buildSession('2027-01-22T19:00')], dayStartHour };

    expect(listTriggers(buildReminders(['evening'], { time: '00:30' }), inputs)[0]).toBe(
      '2027-01-24T00:30',
    );
  });
});

describe('care reminders', () => {
  const dentist = buildReminders(['dentist']);
  const careRecords = [buildVisitRecord('2026-08-31')];

  test.each([
    ['2027-02-28T09:59', ['2027-02-28T10:00', '2027-03-07T10:00']],
    ['2027-02-28T10:00', ['2027-03-07T10:00']],
    ['2027-03-07T10:00', []],
  ])('at %s the checkup and its follow-up leave %j', (now, expectedTriggers) => {
    setClock(now);

    expect(listTriggers(dentist, { careRecords })).toEqual(expectedTriggers);
  });

  test('need a record', () => {
    expect(listTriggers(buildReminders(['brush_replace', 'dentist']))).toEqual([]);
  });

  test('need to be enabled', () => {
    expect(listTriggers(buildReminders([]), { careRecords })).toEqual([]);
  });
});

describe('daylight saving', () => {
  test.each([
    ['2027-03-27', '2027-03-28T07:30'],
    ['2026-10-24', '2026-10-25T07:30'],
  ])(
    'a reminder skipped on %s keeps its time on the day of the change',
    (date, expectedTrigger) => {
      setClock(`${date}T07:02`);
      const sessions = [buildSession(`${date}T07:00`)];

      expect(listTriggers(buildReminders(['morning']), { sessions })[0]).toBe(expectedTrigger);
    },
  );

  test('a daily trigger keeps a time that the next day does not have', () => {
    setClock('2027-03-27T20:00');

    expect(listTriggers(buildReminders(['evening'], { time: '02:30' }))).toEqual(['daily 02:30']);
  });

  test('a brush from winter is due at 10:00 in summer time', () => {
    const careRecords = [buildBrushRecord('2027-01-22')];

    expect(listTriggers(buildReminders(['brush_replace']), { careRecords })).toEqual([
      '2027-04-22T10:00',
    ]);
  });
});

describe('after westward travel', () => {
  test('the ids are the same', () => {
    const inputs = { careRecords: [buildVisitRecord('2026-11-03')] };
    const listIds = () => buildSchedule(buildReminders(REMINDER_KINDS), inputs).map(({ id }) => id);
    const expectedIds = listIds();

    setClock('2027-01-22T11:00', 'America/Los_Angeles');

    expect(listIds()).toEqual(expectedIds);
  });

  test('a session dated tomorrow skips the reminder of that date', () => {
    const sessions = [buildSession('2027-01-06T07:30')];

    setClock('2027-01-05T23:00', 'America/Los_Angeles');

    expect(listTriggers(buildReminders(['morning']), { sessions })[0]).toBe('2027-01-07T07:30');
  });
});
