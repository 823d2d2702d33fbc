import { getAverageSessionCount, getSessionCountChange } from '../../../src/domain/activity';
import { getPeriodPage, GRANULARITIES } from '../../../src/domain/periods';
import { setClock } from '../../utils/clock';
import { buildRecurringSessions } from '../../utils/periods';
import { buildDailySessions, buildSession, buildStatistics } from '../../utils/sessions';

describe('getAverageSessionCount', () => {
  function getAverage(sessions, granularity, options) {
    return getAverageSessionCount(
      getPeriodPage(buildStatistics(sessions, options), { granularity }),
    );
  }

  test.each([
    ['weekly', 14],
    ['monthly', null],
  ])(
    'for two sessions a day from 26 December to 3 January and firstWeekday 0, %s is %s',
    (granularity, expectedAverage) => {
      setClock('2027-01-03T22:00');
      const sessions = buildRecurringSessions('2026-12-26', '2027-01-03', ['07:30', '21:30']);

      expect(getAverage(sessions, granularity, { firstWeekday: 0 })).toBe(expectedAverage);
    },
  );

  test('excludes the days before the first session', () => {
    expect(getAverage([buildSession('2027-01-21T08:00')], 'daily')).toBe(1);
  });

  test('excludes today', () => {
    const sessions = [
      ...buildRecurringSessions('2027-01-18', '2027-01-21', ['07:30', '21:30']),
      buildSession('2027-01-22T07:30'),
    ];

    expect(getAverage(sessions, 'daily')).toBe(2);
  });

  test('includes finished days that have no session', () => {
    expect(getAverage([buildSession('2027-01-18T08:00')], 'daily')).toBe(0.25);
  });

  test('is null on the day of the first session', () => {
    expect(getAverage([buildSession('2027-01-22T08:00')], 'daily')).toBeNull();
  });
});

describe('getSessionCountChange', () => {
  function getChange(sessions, granularity, pageIndex = 0) {
    const statistics = buildStatistics(sessions);
    const page = getPeriodPage(statistics, { granularity, pageIndex });
    return getSessionCountChange(statistics, page, new Date());
  }

  test('is null when the previous page starts before the first session', () => {
    const sessions = buildRecurringSessions('2027-01-12', '2027-01-22', ['08:00']);

    expect(getChange(sessions, 'daily')).toBeNull();
  });

  test.each(GRANULARITIES)(
    'is 0 on the latest %s page for one session every day',
    (granularity) => {
      expect(getChange(buildDailySessions('2027-01-22', 400), granularity)).toBe(0);
    },
  );

  test.each([
    ['07:59', 0],
    ['08:01', -1],
  ])('at %s, with a daily 08:00 session until yesterday, is %i', (time, expectedChange) => {
    setClock(`2027-01-22T${time}`);

    expect(getChange(buildDailySessions('2027-01-21', 30), 'daily')).toBe(expectedChange);
  });

  test('compares two whole weeks for pageIndex 1', () => {
    const sessions = [
      ...buildRecurringSessions('2027-01-04', '2027-01-10', ['08:00']),
      ...buildRecurringSessions('2027-01-11', '2027-01-17', ['08:00', '21:00']),
    ];

    expect(getChange(sessions, 'daily', 1)).toBe(7);
  });
});
