import * as fc from 'fast-check';
import moment from 'moment';

import { BADGE_FAMILIES } from '../../../src/domain/badges';
import {
  getMonthHighlight,
  getPeriodSummary,
  getRangeSinceVisit,
} from '../../../src/domain/summary';
import {
  checkPeriodProperty,
  countIncluded,
  filterByDates,
  sumField,
} from '../../utils/periodProperties';
import { listRecentDates } from '../../utils/randomHistory';
import { buildSession, buildStatistics } from '../../utils/sessions';

function computeReferenceSummary(reference, rangeDates) {
  const { completedSessions, firstRecordDate, firstSessionDate, flossDates, today } = reference;
  const dates = rangeDates.filter((date) => date >= firstRecordDate && date <= today);
  const sessions = filterByDates(completedSessions, dates);
  const dailyCounts = dates.map((date) => filterByDates(sessions, [date]).length);
  const runs = dailyCounts.map(Math.sign).join('').split('0');

  function computeFraction(firstDate, isAchieved) {
    const decidedDates = dates.filter(
      (date, index) => date >= firstDate && (date < today || isAchieved(date, index)),
    );
    return { part: dates.filter(isAchieved).length, total: Math.max(decidedDates.length, 1) };
  }

  return {
    dayCount: dates.length,
    brushed: computeFraction(firstSessionDate, (_, index) => dailyCounts[index] >= 1),
    twice: computeFraction(firstSessionDate, (_, index) => dailyCounts[index] >= 2),
    flossed: computeFraction(firstRecordDate, (date) => flossDates.includes(date)),
    sessionCount: sessions.length,
    minuteCount: Math.round(sumField(sessions, 'durationSec') / 60),
    bestStreak: Math.max(...runs.map((run) => run.length)),
  };
}

test('getPeriodSummary equals the reference for each month', () => {
  checkPeriodProperty('monthly', ({ statistics, page, reference }) => {
    expect(page.periods.map((month) => getPeriodSummary(statistics, month))).toMatchObject(
      reference.periods.map((dates) => computeReferenceSummary(reference, dates)),
    );
  });
});

test('getPeriodSummary equals the reference since a visit 45 days ago', () => {
  checkPeriodProperty('monthly', ({ statistics, reference }) => {
    const range = getRangeSinceVisit(statistics.todayIndex - 45, statistics.todayIndex);

    expect(getPeriodSummary(statistics, range)).toMatchObject(
      computeReferenceSummary(reference, listRecentDates(reference.today, 46)),
    );
  });
});

test('getMonthHighlight equals the reference for each month', () => {
  checkPeriodProperty('monthly', ({ statistics, page, reference }) => {
    const flossMonths = [...new Set(reference.flossDates)].map((date) => date.slice(0, 7));
    const countFlossDays = (month) => flossMonths.filter((other) => other === month).length;
    const expected = reference.periods.map((dates) => {
      if (countIncluded(dates, reference.activeDates) === dates.length) return 'perfect';
      const month = dates[0].slice(0, 7);
      const previousStart = moment(dates[0]).subtract(1, 'month').format('YYYY-MM-DD');
      const earlierCounts = flossMonths.filter((other) => other < month).map(countFlossDays);
      const isRecord = countFlossDays(month) > Math.max(0, ...earlierCounts);
      return isRecord && previousStart >= reference.firstRecordDate ? 'bestFloss' : null;
    });

    expect(page.periods.map((month) => getMonthHighlight(statistics, month))).toEqual(expected);
  });
});

test('the count of perfect months equals the reference', () => {
  const dates = listRecentDates('2026-12-31', 184);
  fc.assert(
    fc.property(fc.subarray(dates, { maxLength: 8 }), (missedDates) => {
      const statistics = buildStatistics(
        dates
          .filter((date) => !missedDates.includes(date))
          .map((date) => buildSession(`${date}T08:00`)),
      );
      const missedMonths = new Set(missedDates.map((date) => date.slice(0, 7)));

      expect(BADGE_FAMILIES.perfectMonth.getCount(statistics)).toBe(6 - missedMonths.size);
    }),
    { seed: 7, numRuns: 40 },
  );
});
