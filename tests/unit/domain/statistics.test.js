import { formatIsoDate, formatIsoTime, getSessionMinuteOfDay } from '../../../src/domain/days';
import { setClock } from '../../utils/clock';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';

describe('streaks', () => {
  test.each([
    ['2027-01-22', 4],
    ['2027-01-21', 4],
    ['2027-01-20', 0],
  ])(
    'on 22 January, 4 active days that end on %s give currentStreak %i',
    (lastIsoDate, expectedStreak) => {
      expect(buildStatistics(buildDailySessions(lastIsoDate, 4)).currentStreak).toBe(
        expectedStreak,
      );
    },
  );

  test('an incomplete session adds no active day and no completed session', () => {
    expect(buildStatistics([buildIncompleteSession('2027-01-22T08:00')])).toMatchObject({
      currentStreak: 0,
      activeDayCount: 0,
      completedSessionCount: 0,
    });
  });

  test.each([
    ['2027-03-29', 2],
    ['2026-10-26', 3],
  ])('a run that ends on %s keeps its %i days across daylight saving', (lastIsoDate, dayCount) => {
    setClock(`${lastIsoDate}T12:00`);

    expect(buildStatistics(buildDailySessions(lastIsoDate, dayCount)).currentStreak).toBe(dayCount);
  });

  test.each([
    [0, 1],
    [4, 2],
  ])(
    'Monday 22:00, and Wednesday 00:30 with dayStartHour %i, give currentStreak %i',
    (dayStartHour, expectedStreak) => {
      setClock('2027-01-20T12:00');
      const sessions = [
        buildSession('2027-01-18T22:00'),
        buildSession('2027-01-20T00:30', { dayStartHour }),
      ];

      expect(buildStatistics(sessions).currentStreak).toBe(expectedStreak);
    },
  );

  test('on 20 January, a session dated 1 March leaves currentStreak at 10', () => {
    setClock('2027-01-20T12:00');
    const sessions = [...buildDailySessions('2027-01-20', 10), buildSession('2027-03-01T08:00')];

    expect(buildStatistics(sessions)).toMatchObject({ currentStreak: 10, longestStreak: 10 });
  });
});

describe('the dayStartHour option', () => {
  test.each([
    [0, '2027-01-22T03:59', '2027-01-22'],
    [4, '2027-01-22T03:59', '2027-01-21'],
    [4, '2027-01-22T04:00', '2027-01-22'],
  ])('%i at %s sets todayIndex to %s', (dayStartHour, now, expectedDate) => {
    setClock(now);

    expect(formatIsoDate(buildStatistics([], { dayStartHour }).todayIndex)).toBe(expectedDate);
  });

  test('does not move a 00:30 session that stores dayStartHour 0', () => {
    const sessions = [buildSession('2027-01-20T00:30', { dayStartHour: 0 })];

    const { activeDayIndexes } = buildStatistics(sessions, { dayStartHour: 4 });

    expect(activeDayIndexes.map(formatIsoDate)).toEqual(['2027-01-20']);
  });

  test('applies to a 00:30 session that stores no dayStartHour', () => {
    const sessions = [buildSession('2027-01-20T00:30', { dayStartHour: undefined })];

    const { activeDayIndexes } = buildStatistics(sessions, { dayStartHour: 4 });

    expect(activeDayIndexes.map(formatIsoDate)).toEqual(['2027-01-19']);
  });
});

describe('floss days', () => {
  test.each(['2027-01-22T20:00', '2027-01-23T07:00'])(
    'at %s, 6 floss days and a flossed 84 s session on 22 January give currentFlossStreak 7',
    (now) => {
      setClock(now);
      const sessions = [
        ...buildDailySessions('2027-01-21', 6, { flossed: true }),
        buildIncompleteSession('2027-01-22T08:00', { durationSec: 84, flossed: true }),
      ];

      expect(buildStatistics(sessions).currentFlossStreak).toBe(7);
    },
  );

  test('a date in flossDates is a floss day and not an active day', () => {
    expect(buildStatistics([], { flossDates: ['2027-01-22'] })).toMatchObject({
      flossDayCount: 1,
      activeDayCount: 0,
      currentStreak: 0,
    });
  });

  test('flossDates and flossed sessions form one run', () => {
    const sessions = [buildSession('2027-01-21T08:00', { flossed: true })];
    const flossDates = ['2027-01-22', '2027-01-20'];

    expect(buildStatistics(sessions, { flossDates }).currentFlossStreak).toBe(3);
  });

  test('a date in flossDates that also has a flossed session counts once', () => {
    const sessions = [buildSession('2027-01-22T08:00', { flossed: true })];

    expect(buildStatistics(sessions, { flossDates: ['2027-01-22'] }).flossDayCount).toBe(1);
  });
});

describe.each(['2027-01-05T23:00', '2027-01-06T12:00'])(
  'sessions recorded in Berlin, with the device in Los Angeles at %s,',
  (now) => {
    const sessions = ['2027-01-04T07:30', '2027-01-05T21:30', '2027-01-06T07:30'].map((time) =>
      buildSession(time),
    );
    beforeEach(() => setClock(now, 'America/Los_Angeles'));

    test('give currentStreak 3', () => {
      expect(buildStatistics(sessions).currentStreak).toBe(3);
    });

    test('keep their Berlin dates', () => {
      expect(buildStatistics(sessions).dayIndexes.map(formatIsoDate)).toEqual([
        '2027-01-04',
        '2027-01-05',
        '2027-01-06',
      ]);
    });

    test('keep their Berlin wall-clock times', () => {
      expect(sessions.map(getSessionMinuteOfDay).map(formatIsoTime)).toEqual([
        '07:30',
        '21:30',
        '07:30',
      ]);
    });
  },
);

describe('todayIndex', () => {
  test('is the local date at 19:00 in Chicago, when the UTC date is the next day', () => {
    setClock('2027-01-22T19:00', 'America/Chicago');

    expect(formatIsoDate(buildStatistics([]).todayIndex)).toBe('2027-01-22');
  });

  test('is the new date at 00:30 after a 23-hour day', () => {
    setClock('2027-03-29T00:30');

    expect(formatIsoDate(buildStatistics([]).todayIndex)).toBe('2027-03-29');
  });
});

describe('weeks and months', () => {
  test.each([
    [1, 1],
    [0, 2],
  ])(
    'on a Monday with firstWeekday %i, sessions on Sunday and Monday give currentWeek.sessionCount %i',
    (firstWeekday, expectedCount) => {
      setClock('2027-01-11T12:00');

      const { currentWeek } = buildStatistics(buildDailySessions('2027-01-11', 2), {
        firstWeekday,
      });

      expect(currentWeek.sessionCount).toBe(expectedCount);
    },
  );

  test('weeklyConsistencyPercent is 71 for 5 active days out of 7', () => {
    expect(buildStatistics(buildDailySessions('2027-01-22', 11)).weeklyConsistencyPercent).toBe(71);
  });

  test('monthlyConsistencyPercent is 50 for 11 active days out of 22 elapsed', () => {
    expect(buildStatistics(buildDailySessions('2027-01-22', 11)).monthlyConsistencyPercent).toBe(
      50,
    );
  });
});

test('utcOffsetMin is rounded to 53 for a date in 1890, when the offset was fractional', () => {
  expect(buildSession('1890-05-05T08:00').utcOffsetMin).toBe(53);
});
