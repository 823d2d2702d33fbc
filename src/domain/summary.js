import { addMonths, containsDay, getMonthRange, intersectRanges } from './days';
import { getFlossRate } from './flossRate';
import { getTrackedRange } from './periods';
import { getDaySummary, summarizeDayRange } from './statistics';

const DEFAULT_VISIT_MONTH_COUNT = 6;
const SUMMARY_NOTICE_DAY_COUNT = 5;

/** Returns whether every day of the summarized month is active. */
export function isPerfectMonth({ activeDayCount, dayCount }) {
  return activeDayCount === dayCount;
}

/**
 * Describes the part of `range` from the first record through today. `brushed`, `twice` and `flossed`
 * are each `part` out of `total` days, where today counts once it is in `part` or is the only day.
 * `bestStreak` counts only the days inside `range`. `isEmpty` means that no day is decided yet.
 */
export function getPeriodSummary(statistics, range) {
  const { firstRecordDayIndex, streakRuns, todayIndex } = statistics;
  const recordedRange = intersectRanges(range, {
    firstDayIndex: firstRecordDayIndex,
    lastDayIndex: todayIndex,
  });
  const totals = summarizeDayRange(statistics, recordedRange);
  const trackedRange = getTrackedRange(statistics, range);
  const flossRate = getFlossRate(statistics, range);

  function countDecidedDays(minSessionCount) {
    const isTodayOpen =
      containsDay(trackedRange, todayIndex) &&
      getDaySummary(statistics, todayIndex).completedCount < minSessionCount;
    return isTodayOpen ? trackedRange.dayCount - 1 : trackedRange.dayCount;
  }

  return {
    ...totals,
    isEmpty: countDecidedDays(1) === 0 && flossRate.dayCount === 0,
    brushed: { part: totals.activeDayCount, total: Math.max(countDecidedDays(1), 1) },
    twice: { part: totals.twiceDayCount, total: Math.max(countDecidedDays(2), 1) },
    flossed: { part: flossRate.flossDayCount, total: Math.max(flossRate.dayCount, 1) },
    minuteCount: Math.round(totals.durationSec / 60),
    bestStreak: Math.max(
      0,
      ...streakRuns.all.map((run) => intersectRanges(run, recordedRange).dayCount),
    ),
  };
}

function isBestFlossMonth(statistics, month) {
  const earlierCounts = [];
  let range = getMonthRange(month.firstDayIndex, -1);
  while (range.firstDayIndex >= statistics.firstRecordDayIndex) {
    earlierCounts.push(summarizeDayRange(statistics, range).flossDayCount);
    range = getMonthRange(range.firstDayIndex, -1);
  }
  // A record needs one whole earlier month, and must also exceed the partial month in `range`.
  const partialCount = summarizeDayRange(statistics, range).flossDayCount;
  return earlierCounts.length > 0 && month.flossDayCount > Math.max(partialCount, ...earlierCounts);
}

/** Returns 'perfect', 'bestFloss' or null for the month `range`. */
export function getMonthHighlight(statistics, range) {
  const month = summarizeDayRange(statistics, range);
  if (isPerfectMonth(month)) return 'perfect';
  return isBestFlossMonth(statistics, month) ? 'bestFloss' : null;
}

/** Returns the days from `lastVisitDayIndex`, or from six months ago without one, through today. */
export function getRangeSinceVisit(lastVisitDayIndex, todayIndex) {
  return {
    firstDayIndex: lastVisitDayIndex ?? addMonths(todayIndex, -DEFAULT_VISIT_MONTH_COUNT),
    lastDayIndex: todayIndex,
  };
}

/** Returns the totals of last month in the first days of a month, if it had an active day, or null. */
export function findRecentlyEndedMonth(statistics) {
  const lastMonth = summarizeDayRange(statistics, getMonthRange(statistics.todayIndex, -1));
  const isRecent = statistics.todayIndex - lastMonth.lastDayIndex <= SUMMARY_NOTICE_DAY_COUNT;
  return isRecent && lastMonth.activeDayCount > 0 ? lastMonth : null;
}
