import { intersectRanges } from './days';
import { computePercent } from './numbers';
import { getDaySummary, summarizeDayRange } from './statistics';

/**
 * Returns the floss days of `range` out of `dayCount`, its days since the first record. Today counts
 * only once it is a floss day. `percent` is null when `dayCount` is 0.
 */
export function getFlossRate(statistics, range) {
  const { firstRecordDayIndex, todayIndex } = statistics;
  const lastDayIndex = getDaySummary(statistics, todayIndex).isFlossDay
    ? todayIndex
    : todayIndex - 1;
  const { flossDayCount, dayCount } = summarizeDayRange(
    statistics,
    intersectRanges(range, { firstDayIndex: firstRecordDayIndex, lastDayIndex }),
  );
  return {
    flossDayCount,
    dayCount,
    percent: dayCount > 0 ? computePercent(flossDayCount, dayCount) : null,
  };
}
