import { sumValues } from '../../../src/domain/numbers';
import {
  getPeriodPage,
  getTrackedRange,
  GRANULARITIES,
  hasInsightData,
} from '../../../src/domain/periods';
import { buildDayRange } from '../../utils/periods';
import { buildDailySessions, buildSession, buildStatistics } from '../../utils/sessions';

describe('getPeriodPage', () => {
  test.each([
    ['daily', 0, '2027-01-18', '2027-01-24'],
    ['daily', 1, '2027-01-11', '2027-01-17'],
    ['weekly', 0, '2026-11-30', '2027-01-24'],
    ['monthly', 0, '2026-08-01', '2027-01-31'],
    ['monthly', 1, '2026-02-01', '2026-07-31'],
  ])('%s page %i ranges from %s to %s', (granularity, pageIndex, firstIsoDate, lastIsoDate) => {
    const { range } = getPeriodPage(buildStatistics([]), { granularity, pageIndex });

    expect(range).toMatchObject(buildDayRange(firstIsoDate, lastIsoDate));
  });

  test.each(GRANULARITIES)('the %s pages together count each session once', (granularity) => {
    const statistics = buildStatistics(buildDailySessions('2027-01-22', 400));
    const pages = [];

    do {
      pages.push(getPeriodPage(statistics, { granularity, pageIndex: pages.length }));
    } while (pages.at(-1).hasEarlierPage);

    expect(sumValues(pages.map(({ range }) => range.sessionCount))).toBe(400);
  });

  test.each([
    ['daily', '2027-01-20', ['blank', 'blank', 'whole', 'whole', 'running', 'blank', 'blank']],
    ['monthly', '2026-11-01', ['blank', 'blank', 'blank', 'whole', 'whole', 'running']],
    ['monthly', '2026-11-02', ['blank', 'blank', 'blank', 'partial', 'whole', 'running']],
  ])(
    '%s periods with the first session on %s have the statuses %j',
    (granularity, isoDate, expectedStatuses) => {
      const statistics = buildStatistics([buildSession(`${isoDate}T08:00`)]);

      const { periods } = getPeriodPage(statistics, { granularity });

      expect(periods.map(({ status }) => status)).toEqual(expectedStatuses);
    },
  );

  test.each([
    ['2027-01-17', true],
    ['2027-01-18', false],
  ])(
    'with only the floss date %s, hasEarlierPage of the week from 18 January is %s',
    (flossDate, expected) => {
      const statistics = buildStatistics([], { flossDates: [flossDate] });

      expect(getPeriodPage(statistics, { granularity: 'daily' }).hasEarlierPage).toBe(expected);
    },
  );
});

describe('getTrackedRange', () => {
  const january = buildDayRange('2027-01-01', '2027-01-31');

  test('omits the days before the first session and after today', () => {
    const statistics = buildStatistics([buildSession('2027-01-10T08:00')]);

    expect(getTrackedRange(statistics, january)).toMatchObject(
      buildDayRange('2027-01-10', '2027-01-22'),
    );
  });

  test('has dayCount 0 without sessions', () => {
    expect(getTrackedRange(buildStatistics([]), january).dayCount).toBe(0);
  });
});

describe('hasInsightData', () => {
  const range = buildDayRange('2026-11-30', '2027-01-24');

  test.each([
    [0, false],
    [27, false],
    [28, true],
  ])('for %i consecutive days of sessions is %s', (dayCount, expected) => {
    const sessions = buildDailySessions('2027-01-22', dayCount);

    expect(hasInsightData(buildStatistics(sessions), range, sessions)).toBe(expected);
  });

  test('is false when only three of seven elapsed weeks have sessions', () => {
    const sessions = buildDailySessions('2026-12-20', 21);

    expect(hasInsightData(buildStatistics(sessions), range, sessions)).toBe(false);
  });
});
