import {
  DAY_MS,
  DAYS_PER_WEEK,
  getMonthStartIndex,
  getSessionWallClockMs,
  getWallClockMs,
  getWeekStartIndex,
} from './days';
import { sumValues } from './numbers';
import { summarizeDayRange } from './statistics';

const BAR_COUNTS = { daily: DAYS_PER_WEEK, weekly: 8, monthly: 6 };

export const GRANULARITIES = Object.keys(BAR_COUNTS);

/** Returns the first day of a bar. `barOffset` is 0 for the last bar of the latest page. */
function getBarStartIndex({ todayIndex, firstWeekday }, granularity, barOffset) {
  if (granularity === 'monthly') return getMonthStartIndex(todayIndex, barOffset);
  const weekStartIndex = getWeekStartIndex(todayIndex, firstWeekday);
  if (granularity === 'weekly') return weekStartIndex + barOffset * DAYS_PER_WEEK;
  return weekStartIndex + DAYS_PER_WEEK - 1 + barOffset;
}

/** Returns one summarizeDayRange result per bar. Page 0 includes today, and page 1 precedes it. */
export function listActivityBars(statistics, granularity, pageIndex = 0) {
  const barCount = BAR_COUNTS[granularity];
  const firstBarOffset = 1 - barCount * (pageIndex + 1);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = getBarStartIndex(statistics, granularity, firstBarOffset + barIndex);
    const nextStartIndex = getBarStartIndex(statistics, granularity, firstBarOffset + barIndex + 1);
    return summarizeDayRange(
      { days: statistics.days },
      { firstDayIndex: startIndex, lastDayIndex: nextStartIndex - 1 },
    );
  });
}

/** Counts the sessions of the page before `pageIndex`. For page 0, only up to the same elapsed time. */
function countComparableSessions(statistics, { granularity, pageIndex, now }) {
  const { days, todayIndex } = statistics;
  const bars = listActivityBars(statistics, granularity, pageIndex + 1);
  if (pageIndex > 0) return sumValues(bars.map((bar) => bar.sessionCount));

  const pageDayCount = sumValues(bars.map((bar) => bar.dayCount));
  const cutoffDayIndex = Math.min(todayIndex - pageDayCount, bars.at(-1).lastDayIndex);
  const cutoffWallClockMs = getWallClockMs(now) - pageDayCount * DAY_MS;
  const cutoffDaySessions = (days.get(cutoffDayIndex)?.sessions ?? []).filter(
    (session) => session.completed && getSessionWallClockMs(session) <= cutoffWallClockMs,
  );
  const earlierDays = summarizeDayRange(
    { days: days },
    { firstDayIndex: bars[0].firstDayIndex, lastDayIndex: cutoffDayIndex - 1 },
  );
  return earlierDays.sessionCount + cutoffDaySessions.length;
}

/**
 * Describes one page of the activity chart. `average` is per bar, from the first session to today.
 * `change` is the difference from the previous page, or null when no history precedes the page.
 */
export function getActivityPage(statistics, { granularity, pageIndex, now }) {
  const { activeDayIndexes, todayIndex } = statistics;
  const bars = listActivityBars(statistics, granularity, pageIndex);
  const historyStartIndex = Math.min(activeDayIndexes[0] ?? todayIndex, todayIndex);
  const elapsedBars = bars.filter(
    (bar) => bar.lastDayIndex >= historyStartIndex && bar.firstDayIndex <= todayIndex,
  );
  const total = sumValues(bars.map((bar) => bar.sessionCount));
  const hasEarlierPage = historyStartIndex < bars[0].firstDayIndex;

  return {
    bars,
    total,
    average: total / Math.max(elapsedBars.length, 1),
    hasEarlierPage,
    change: hasEarlierPage
      ? total - countComparableSessions(statistics, { granularity, pageIndex, now })
      : null,
  };
}

/** Returns the mean duration of the completed sessions in `bars`, or 0 when there are none. */
export function getAverageDurationSec(bars) {
  const sessionCount = sumValues(bars.map((bar) => bar.sessionCount));
  const durationSec = sumValues(bars.map((bar) => bar.durationSec));
  return sessionCount === 0 ? 0 : Math.round(durationSec / sessionCount);
}

/** Summarizes the 365 days that end today. */
export function summarizePastYear({ days, todayIndex }) {
  return summarizeDayRange(
    { days: days },
    { firstDayIndex: todayIndex - 364, lastDayIndex: todayIndex },
  );
}

/** Returns the first day of each of the last `weekCount` weeks. */
export function listWeekStartIndexes({ currentWeek }, weekCount) {
  return Array.from(
    { length: weekCount },
    (_, weekIndex) => currentWeek.firstDayIndex - (weekCount - 1 - weekIndex) * DAYS_PER_WEEK,
  );
}
