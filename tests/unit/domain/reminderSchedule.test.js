import { DEFAULT_REMINDERS, REMINDER_KINDS } from '../../../src/domain/reminders';
import { buildReminders, buildVisitRecord, formatTriggers } from '../../utils/care';
import { setClock } from '../../utils/clock';
import { buildSchedule } from '../../utils/reminders';
import { buildIncompleteSession, buildSession } from '../../utils/sessions';

const MORNING_REMINDERS = buildReminders(['morning']);
const EVENING_REMINDERS = buildReminders(['evening']);
const FLOSS_REMINDERS = buildReminders(['floss'], { time: '21:45' });

function listTriggers(reminders, inputs) {
  return formatTriggers(buildSchedule(reminders, inputs));
}

function getNextDeliveryDate(reminders, inputs) {
  return new Date(buildSchedule(reminders, inputs)[0].timestampMs);
}

test('DEFAULT_REMINDERS schedule nothing', () => {
  expect(listTriggers(DEFAULT_REMINDERS)).toEqual([]);
});

describe('brushing reminders', () => {
  test('repeat daily at 07:30, 13:00 and 21:30 by default', () => {
    expect(listTriggers(buildReminders(['morning', 'afternoon', 'evening']))).toEqual([
      'daily 07:30',
      'daily 13:00',
      'daily 21:30',
    ]);
  });

  test('a session on Friday at 07:00 gives 6 weekly triggers and 9 one-shots for later Fridays', () => {
    setClock('2027-01-22T07:02');
    const sessions = [buildSession('2027-01-22T07:00')];

    expect(listTriggers(MORNING_REMINDERS, { sessions })).toEqual([
      ...['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu'].map((weekday) => `weekly ${weekday} 07:30`),
      ...['01-29', '02-05', '02-12', '02-19', '02-26', '03-05', '03-12', '03-19', '03-26'].map(
        (monthAndDay) => `2027-${monthAndDay}T07:30`,
      ),
    ]);
  });

  test('the daily trigger returns once the skipped 07:30 is reached', () => {
    setClock('2027-01-22T07:30');
    const sessions = [buildSession('2027-01-22T07:00')];

    expect(listTriggers(MORNING_REMINDERS, { sessions })).toEqual(['daily 07:30']);
  });

  test('a morning session does not skip the evening reminder', () => {
    const sessions = [buildSession('2027-01-22T07:00')];

    expect(listTriggers(EVENING_REMINDERS, { sessions })).toEqual(['daily 21:30']);
  });

  test('an incomplete evening session does not skip the evening reminder', () => {
    const sessions = [buildIncompleteSession('2027-01-22T19:00')];

    expect(listTriggers(EVENING_REMINDERS, { sessions })).toEqual(['daily 21:30']);
  });

  test.each([0, 4])(
    'a session at 00:30 with dayStartHour %i does not skip 21:30 of the same date',
    (dayStartHour) => {
      setClock('2027-01-22T00:33');
      const sessions = [buildSession('2027-01-22T00:30', { dayStartHour })];

      expect(listTriggers(EVENING_REMINDERS, { sessions, dayStartHour })).toEqual(['daily 21:30']);
    },
  );

  test('an afternoon session at 17:50 does not skip an evening reminder at 18:15', () => {
    setClock('2027-01-22T17:55');
    const reminders = buildReminders(['evening'], { time: '18:15' });
    const sessions = [buildSession('2027-01-22T17:50')];

    expect(listTriggers(reminders, { sessions })).toEqual(['daily 18:15']);
  });
});

describe.each([0, 4])(
  'a reminder after midnight or outside its time of day, dayStartHour %i',
  (dayStartHour) => {
    test.each([
      ['evening', '00:30', '2027-01-22T23:00', '2027-01-24T00:30'],
      ['evening', '00:30', '2027-01-23T00:10', '2027-01-24T00:30'],
      ['evening', '00:30', '2027-01-23T00:40', '2027-01-24T00:30'],
      ['evening', '17:30', '2027-01-22T16:29', '2027-01-22T17:30'],
      ['evening', '17:30', '2027-01-22T16:30', '2027-01-23T17:30'],
      ['morning', '12:30', '2027-01-22T09:00', '2027-01-23T12:30'],
      ['morning', '12:30', '2027-01-22T12:10', '2027-01-23T12:30'],
      ['morning', '03:30', '2027-01-22T03:15', '2027-01-23T03:30'],
      ['morning', '03:30', '2027-01-22T04:15', '2027-01-23T03:30'],
    ])(
      '%s at %s, after a session at %s, next fires at %s',
      (kind, time, startTime, expectedTime) => {
        setClock(startTime);
        const reminders = buildReminders([kind], { time });
        const inputs = { sessions: [buildSession(startTime, { dayStartHour })], dayStartHour };

        expect(getNextDeliveryDate(reminders, inputs)).toEqual(new Date(expectedTime));
      },
    );

    test('evening at 00:30, skipped by a session at 19:00, is still skipped at 00:05', () => {
      setClock('2027-01-23T00:05');
      const reminders = buildReminders(['evening'], { time: '00:30' });
      const inputs = {
        sessions: [buildSession('2027-01-22T19:00', { dayStartHour })],
        dayStartHour,
      };

      expect(getNextDeliveryDate(reminders, inputs)).toEqual(new Date('2027-01-24T00:30'));
    });
  },
);

describe('the floss reminder', () => {
  test.each([
    ['today is in flossDates', { flossDates: ['2027-01-22'] }],
    ['a session has flossed', { sessions: [buildSession('2027-01-22T08:00', { flossed: true })] }],
    [
      'an incomplete session has flossed',
      { sessions: [buildIncompleteSession('2027-01-22T08:00', { flossed: true })] },
    ],
  ])('is skipped today when %s', (_condition, inputs) => {
    expect(getNextDeliveryDate(FLOSS_REMINDERS, inputs)).toEqual(new Date('2027-01-23T21:45'));
  });

  test.each([
    ['only yesterday is in flossDates', { flossDates: ['2027-01-21'] }],
    ['the evening session has flossed false', { sessions: [buildSession('2027-01-22T19:00')] }],
  ])('repeats daily when %s', (_condition, inputs) => {
    expect(listTriggers(FLOSS_REMINDERS, inputs)).toEqual(['daily 21:45']);
  });

  test('at 00:30 with dayStartHour 4 is skipped by floss on the previous date', () => {
    const reminders = buildReminders(['floss'], { time: '00:30' });
    const inputs = { flossDates: ['2027-01-22'], dayStartHour: 4 };

    expect(getNextDeliveryDate(reminders, inputs)).toEqual(new Date('2027-01-24T00:30'));
  });
});

describe('daylight saving', () => {
  test.each(['2027-03-27', '2026-10-24'])(
    'a reminder skipped on Saturday %s fires at 07:30 on the day of the transition',
    (date) => {
      setClock(`${date}T07:02`);
      const sessions = [buildSession(`${date}T07:00`)];

      expect(listTriggers(MORNING_REMINDERS, { sessions })[0]).toBe('weekly Sun 07:30');
    },
  );

  test('a daily trigger keeps 02:30 when its first day has no 02:30', () => {
    setClock('2027-03-27T20:00');

    expect(listTriggers(buildReminders(['evening'], { time: '02:30' }))).toEqual(['daily 02:30']);
  });

  test('a weekly trigger keeps 02:30 when its first day has no 02:30', () => {
    setClock('2027-03-26T21:05');
    const reminders = buildReminders(['evening'], { time: '02:30' });
    const sessions = [buildSession('2027-03-26T21:00')];

    expect(listTriggers(reminders, { sessions })[0]).toBe('weekly Sun 02:30');
  });
});

describe('after westward travel', () => {
  test('the notification ids are unchanged', () => {
    const inputs = { careRecords: [buildVisitRecord('2026-11-03')] };
    const listIds = () => buildSchedule(buildReminders(REMINDER_KINDS), inputs).map(({ id }) => id);
    const expectedIds = listIds();

    setClock('2027-01-22T11:00', 'America/Los_Angeles');

    expect(listIds()).toEqual(expectedIds);
  });

  test('a session dated tomorrow skips the reminder of that date', () => {
    const sessions = [buildSession('2027-01-06T07:30')];

    setClock('2027-01-05T23:00', 'America/Los_Angeles');

    expect(getNextDeliveryDate(MORNING_REMINDERS, { sessions })).toEqual(
      new Date('2027-01-07T07:30'),
    );
  });
});
