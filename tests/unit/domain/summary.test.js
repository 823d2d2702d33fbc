import { getMonthRange, parseIsoDate } from '../../../src/domain/days';
import {
  findRecentlyEndedMonth,
  getMonthHighlight,
  getPeriodSummary,
  getRangeSinceVisit,
} from '../../../src/domain/summary';
import { setClock } from '../../utils/clock';
import { buildDayRange } from '../../utils/periods';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';

const december = buildDayRange('2026-12-01', '2026-12-31');

describe('getPeriodSummary', () => {
  test('totals the completed sessions and floss days inside the range', () => {
    const sessions = [
      buildSession('2026-11-30T08:00'),
      buildSession('2026-12-05T08:00', { flossed: true }),
      buildSession('2026-12-05T21:00', { durationSec: 160 }),
      buildSession('2026-12-06T08:00'),
      buildIncompleteSession('2026-12-06T21:00'),
    ];
    const statistics = buildStatistics(sessions, { flossDates: ['2026-12-20', '2027-01-01'] });

    expect(getPeriodSummary(statistics, december)).toMatchObject({
      activeDayCount: 2,
      twiceDayCount: 1,
      flossDayCount: 2,
      sessionCount: 3,
      minuteCount: 7,
    });
  });

  test('bestStreak counts only the days of a run that are inside the range', () => {
    const statistics = buildStatistics(buildDailySessions('2026-12-04', 30));

    expect(getPeriodSummary(statistics, december).bestStreak).toBe(4);
  });

  test('brushed.total excludes the days before the first session', () => {
    const statistics = buildStatistics([buildSession('2026-12-26T08:00')]);

    expect(getPeriodSummary(statistics, december).brushed.total).toBe(6);
  });

  test('excludes a session that is dated after today', () => {
    const statistics = buildStatistics(buildDailySessions('2027-01-23', 3));

    const summary = getPeriodSummary(statistics, buildDayRange('2027-01-01', '2027-01-31'));

    expect(summary).toMatchObject({ brushed: { part: 2, total: 2 }, bestStreak: 2 });
  });

  test('has dayCount 0 when the range ends before the first record', () => {
    const statistics = buildStatistics([buildSession('2027-01-05T08:00')]);

    expect(getPeriodSummary(statistics, december).dayCount).toBe(0);
  });
});

describe('getMonthHighlight', () => {
  test.each([
    [31, 'perfect'],
    [30, null],
  ])('of a December with %i active days is %s', (dayCount, expectedId) => {
    const statistics = buildStatistics(buildDailySessions('2026-12-31', dayCount));

    expect(getMonthHighlight(statistics, december)).toBe(expectedId);
  });

  test.each([
    ['bestFloss', 'a whole month with fewer', ['2026-11-01']],
    [null, 'a whole month with as many', ['2026-11-01', '2026-11-02']],
    [null, 'only a partial month', ['2026-11-02']],
    [null, 'a partial month with more', ['2026-10-29', '2026-10-30', '2026-10-31']],
  ])('is %s when two floss days in December follow %s', (expectedId, _condition, earlierDates) => {
    const flossDates = [...earlierDates, '2026-12-10', '2026-12-11'];

    expect(getMonthHighlight(buildStatistics([], { flossDates }), december)).toBe(expectedId);
  });
});

describe('getRangeSinceVisit', () => {
  test('ranges from lastVisitDayIndex to todayIndex', () => {
    const range = getRangeSinceVisit(parseIsoDate('2026-03-02'), parseIsoDate('2027-01-22'));

    expect(range).toEqual(buildDayRange('2026-03-02', '2027-01-22'));
  });

  test.each([
    ['2027-01-22', '2026-07-22'],
    ['2027-08-31', '2027-02-28'],
  ])('without a visit, on %s starts on %s', (todayIsoDate, expectedIsoDate) => {
    const range = getRangeSinceVisit(undefined, parseIsoDate(todayIsoDate));

    expect(range).toEqual(buildDayRange(expectedIsoDate, todayIsoDate));
  });
});

describe('findRecentlyEndedMonth', () => {
  const sessions = [buildSession('2026-12-10T08:00')];

  test.each(['2027-01-01', '2027-01-05'])('returns December on %s', (isoDate) => {
    setClock(`${isoDate}T12:00`);

    expect(findRecentlyEndedMonth(buildStatistics(sessions))).toMatchObject(december);
  });

  test('returns null on the sixth day of a month', () => {
    setClock('2027-01-06T12:00');

    expect(findRecentlyEndedMonth(buildStatistics(sessions))).toBeNull();
  });

  test('returns null when the previous month has no active day', () => {
    setClock('2027-02-01T12:00');

    expect(findRecentlyEndedMonth(buildStatistics(sessions))).toBeNull();
  });
});

test('getPeriodSummary omits today from each total that today has not achieved yet', () => {
  const statistics = buildStatistics(buildDailySessions('2027-01-22', 3));

  const summary = getPeriodSummary(statistics, getMonthRange(statistics.todayIndex));

  expect(summary).toMatchObject({
    brushed: { total: 3 },
    twice: { total: 2 },
    flossed: { total: 2 },
  });
});
