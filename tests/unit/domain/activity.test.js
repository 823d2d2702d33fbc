import {
  getActivityPage,
  getAverageDurationSec,
  listActivityBars,
} from '../../../src/domain/activity';
import { formatIsoDate } from '../../../src/domain/days';
import { GRANULARITIES } from '../../../src/domain/periods';
import { setClock } from '../../utils/clock';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';

function getPage(sessions, granularity, pageIndex = 0) {
  return getActivityPage(buildStatistics(sessions), { granularity, pageIndex, now: new Date() });
}

test.each([
  ['daily', 0, '2027-01-18', '2027-01-24'],
  ['daily', 1, '2027-01-11', '2027-01-17'],
  ['weekly', 0, '2026-11-30', '2027-01-24'],
  ['monthly', 0, '2026-08-01', '2027-01-31'],
  ['monthly', 1, '2026-02-01', '2026-07-31'],
])('%s page %i runs from %s to %s', (granularity, pageIndex, ...expectedRange) => {
  const { bars } = getPage([], granularity, pageIndex);

  expect([bars[0].firstDayIndex, bars.at(-1).lastDayIndex].map(formatIsoDate)).toEqual(
    expectedRange,
  );
});

test.each(GRANULARITIES)(
  'paging back through the %s pages counts every session once',
  (granularity) => {
    const sessions = buildDailySessions('2027-01-22', 400);
    const pages = [getPage(sessions, granularity)];

    while (pages.at(-1).hasEarlierPage) pages.push(getPage(sessions, granularity, pages.length));

    expect(pages.reduce((sum, page) => sum + page.total, 0)).toBe(400);
  },
);

test('the average ignores days before the first session and after today', () => {
  expect(getPage(buildDailySessions('2027-01-22', 2), 'daily').average).toBe(1);
});

describe('the change on the previous period', () => {
  test('is null when no history precedes the page', () => {
    expect(getPage(buildDailySessions('2027-01-22', 5), 'daily').change).toBeNull();
  });

  test.each(GRANULARITIES)('is 0 for a constant habit in a running %s period', (granularity) => {
    expect(getPage(buildDailySessions('2027-01-22', 400), granularity).change).toBe(0);
  });

  test('is 0 before the usual time of a session that is still to come today', () => {
    setClock('2027-01-22T07:00');

    expect(getPage(buildDailySessions('2027-01-21', 30), 'daily').change).toBe(0);
  });

  test('compares whole periods once they have ended', () => {
    expect(getPage(buildDailySessions('2027-01-17', 9), 'daily', 1).change).toBe(5);
  });
});

test('the average duration covers completed sessions only', () => {
  const statistics = buildStatistics([
    buildSession('2027-01-05T08:00', { durationSec: 100 }),
    buildSession('2027-01-21T08:00'),
    buildIncompleteSession('2027-01-22T08:00'),
  ]);

  expect(getAverageDurationSec(listActivityBars(statistics, 'weekly'))).toBe(110);
});
