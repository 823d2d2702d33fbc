import { DAY_MS, getSessionWallClockMs, getWallClockMs } from './days';
import { computeMean } from './numbers';
import { getPeriodPage } from './periods';
import { getDaySummary, summarizeDayRange } from './statistics';

/** Counts the completed sessions of `range`, up to the same elapsed time as `now` in the next range. */
function countSessionsToSameTime(statistics, range, now) {
  const cutoffDayIndex = Math.min(statistics.todayIndex - range.dayCount, range.lastDayIndex);
  const cutoffWallClockMs = getWallClockMs(now) - range.dayCount * DAY_MS;
  const cutoffDaySessions = getDaySummary(statistics, cutoffDayIndex).sessions.filter(
    (session) => session.completed && getSessionWallClockMs(session) <= cutoffWallClockMs,
  );
  const earlierDays = summarizeDayRange(statistics, { ...range, lastDayIndex: cutoffDayIndex - 1 });
  return earlierDays.sessionCount + cutoffDaySessions.length;
}

/** Returns the mean number of sessions in the whole periods of `page`, or null when it has none. */
export function getAverageSessionCount({ periods }) {
  const sessionCounts = periods
    .filter(({ status }) => status === 'whole')
    .map((period) => period.sessionCount);
  return sessionCounts.length > 0 ? computeMean(sessionCounts) : null;
}

/**
 * Returns the sessions of `page` minus those of the page before, or null when that page began before
 * the first session. The latest page is compared up to the same elapsed time.
 */
export function getSessionCountChange(statistics, { granularity, pageIndex, range }, now) {
  const previousRange = getPeriodPage(statistics, { granularity, pageIndex: pageIndex + 1 }).range;
  if (previousRange.firstDayIndex < statistics.firstSessionDayIndex) return null;
  const previousCount =
    pageIndex === 0
      ? countSessionsToSameTime(statistics, previousRange, now)
      : previousRange.sessionCount;
  return range.sessionCount - previousCount;
}
