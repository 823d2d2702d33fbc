import {
  containsDay,
  DAYS_PER_WEEK,
  getMonthRange,
  getSessionDayIndex,
  getWeekRange,
  intersectRanges,
  listDayIndexes,
  spanRanges,
} from './days';
import { getDaySummary, summarizeDayRange } from './statistics';

/**
 * @typedef {ReturnType<typeof summarizeDayRange> & { status: string }} Period A day, week or month.
 *   `status` is 'whole', 'running' (includes today), 'partial' (the first session is inside it) or
 *   'blank' (before the first session or after today).
 */

const PAGE_SIZES = { daily: DAYS_PER_WEEK, weekly: 8, monthly: 6 };
const MIN_INSIGHT_WEEK_COUNT = 4;

export const GRANULARITIES = Object.keys(PAGE_SIZES);

/** Returns the part of `range` from the first session through today. */
export function getTrackedRange({ firstSessionDayIndex, todayIndex }, range) {
  return intersectRanges(range, { firstDayIndex: firstSessionDayIndex, lastDayIndex: todayIndex });
}

/** `periodOffset` is 0 for the last period of the latest page. */
function getPeriodRange({ todayIndex, firstWeekday, currentWeek }, granularity, periodOffset) {
  if (granularity === 'monthly') return getMonthRange(todayIndex, periodOffset);
  if (granularity === 'weekly')
    return getWeekRange(todayIndex + periodOffset * DAYS_PER_WEEK, firstWeekday);
  const dayIndex = currentWeek.lastDayIndex + periodOffset;
  return { firstDayIndex: dayIndex, lastDayIndex: dayIndex };
}

function getPeriodStatus(statistics, range) {
  if (containsDay(range, statistics.todayIndex)) return 'running';
  if (getTrackedRange(statistics, range).dayCount === 0) return 'blank';
  return range.firstDayIndex < statistics.firstSessionDayIndex ? 'partial' : 'whole';
}

/**
 * Returns `pageSize` consecutive {@link Period}s, and their totals as `range`.
 * Page 0 includes today, and page 1 precedes it.
 */
export function getPeriodPage(
  statistics,
  { granularity, pageIndex = 0, pageSize = PAGE_SIZES[granularity] },
) {
  const firstOffset = 1 - pageSize * (pageIndex + 1);
  const periods = Array.from({ length: pageSize }, (_, periodIndex) => {
    const range = getPeriodRange(statistics, granularity, firstOffset + periodIndex);
    return { ...summarizeDayRange(statistics, range), status: getPeriodStatus(statistics, range) };
  });
  return {
    granularity,
    pageIndex,
    periods,
    range: summarizeDayRange(statistics, spanRanges(periods)),
    hasEarlierPage: statistics.firstRecordDayIndex < periods[0].firstDayIndex,
  };
}

/** Lists the completed and incomplete sessions that count toward the days of `range`. */
export function listSessionsInRange(statistics, range) {
  return listDayIndexes(range).flatMap((dayIndex) => getDaySummary(statistics, dayIndex).sessions);
}

/** Returns whether `sessions` occur in four finished weeks of `range`, counted from the first of them. */
export function hasInsightData(statistics, range, sessions) {
  const dayIndexes = sessions.map(getSessionDayIndex);
  const firstDayIndex = Math.min(...dayIndexes);
  const getWeekIndex = (dayIndex) => Math.floor((dayIndex - firstDayIndex) / DAYS_PER_WEEK);
  const finishedWeekCount = getWeekIndex(getTrackedRange(statistics, range).lastDayIndex + 1);
  const weekIndexes = dayIndexes
    .map(getWeekIndex)
    .filter((weekIndex) => weekIndex < finishedWeekCount);
  return new Set(weekIndexes).size >= MIN_INSIGHT_WEEK_COUNT;
}
