import {
  formatIsoDate,
  formatIsoTime,
  getSessionMinuteOfDay,
  listRecentDayIndexes,
} from '../../../src/domain/days';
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
    'on 22 January, four active days that end on %s are a current streak of %i',
    (lastIsoDate, expectedStreak) => {
      expect(buildStatistics(buildDailySessions(lastIsoDate, 4)).currentStreak).toBe(
        expectedStreak,
      );
    },
  );

  test('an incomplete session counts toward nothing', () => {
    const statistics = buildStatistics([
      buildIncompleteSession('2027-01-22T08:00', { flossed: true }),
    ]);

    expect(statistics).toMatchObject({
      currentStreak: 0,
      currentFlossStreak: 0,
      activeDayCount: 0,
      completedSessionCount: 0,
    });
  });

  test.each([
    ['2027-03-29', 2],
    ['2026-10-26', 3],
  ])('a streak that ends on %s spans the daylight saving change', (lastIsoDate, dayCount) => {
    setClock(`${lastIsoDate}T12:00`);

    expect(buildStatistics(buildDailySessions(lastIsoDate, dayCount)).currentStreak).toBe(dayCount);
  });

  test.each([
    [0, 1],
    [4, 2],
  ])(
    'with dayStartHour %i, Monday 22:00 and Wednesday 00:30 are a streak of %i',
    (dayStartHour, expectedStreak) => {
      setClock('2027-01-20T12:00');
      const sessions = [
        buildSession('2027-01-18T22:00'),
        buildSession('2027-01-20T00:30', { dayStartHour }),
      ];

      expect(buildStatistics(sessions, { dayStartHour }).currentStreak).toBe(expectedStreak);
    },
  );
});

describe.each(['2027-01-05T23:00', '2027-01-06T12:00'])(
  'Berlin sessions opened in Los Angeles at %s',
  (now) => {
    const sessions = ['2027-01-04T07:30', '2027-01-05T21:30', '2027-01-06T07:30'].map((time) =>
      buildSession(time),
    );
    beforeEach(() => setClock(now, 'America/Los_Angeles'));

    test('keep their streak', () => {
      expect(buildStatistics(sessions).currentStreak).toBe(3);
    });

    test('keep their dates', () => {
      expect(buildStatistics(sessions).dayIndexes.map(formatIsoDate)).toEqual([
        '2027-01-04',
        '2027-01-05',
        '2027-01-06',
      ]);
    });

    test('keep their times', () => {
      expect(sessions.map(getSessionMinuteOfDay).map(formatIsoTime)).toEqual([
        '07:30',
        '21:30',
        '07:30',
      ]);
    });
  },
);

describe('today', () => {
  test('a Chicago morning session still belongs to today after the UTC date changes', () => {
    setClock('2027-01-22T19:00', 'America/Chicago');

    const { days, todayIndex } = buildStatistics([buildSession('2027-01-22T08:00')]);

    expect(days.get(todayIndex).completedCount).toBe(1);
  });

  test('the last 7 days at 00:30 after a 23-hour day are distinct and include that day', () => {
    setClock('2027-03-29T00:30');

    const isoDates = listRecentDayIndexes(buildStatistics([]).todayIndex, 7).map(formatIsoDate);

    expect(isoDates).toEqual([23, 24, 25, 26, 27, 28, 29].map((day) => `2027-03-${day}`));
  });
});

describe('weeks and months', () => {
  test.each([
    [1, 1],
    [0, 2],
  ])(
    'on a Monday with firstWeekday %i, Sunday and Monday give this week %i',
    (firstWeekday, expectedCount) => {
      setClock('2027-01-11T12:00');

      const { currentWeek } = buildStatistics(buildDailySessions('2027-01-11', 2), {
        firstWeekday,
      });

      expect(currentWeek.sessionCount).toBe(expectedCount);
    },
  );

  test('weekly consistency divides active days by 7', () => {
    expect(buildStatistics(buildDailySessions('2027-01-22', 11)).weeklyConsistencyPercent).toBe(71);
  });

  test('monthly consistency divides active days by the days elapsed', () => {
    expect(buildStatistics(buildDailySessions('2027-01-22', 11)).monthlyConsistencyPercent).toBe(
      50,
    );
  });
});

test('a session from before standard time has a whole UTC offset', () => {
  expect(buildSession('1890-05-05T08:00').utcOffsetMin).toBe(53);
});
