import { getBrushingStatus } from './dayProgress';
import { DAYS_PER_WEEK, listDayIndexes } from './days';
import { computePercent, findUniqueMaximum } from './numbers';
import { getTrackedRange } from './periods';
import { getDaySummary, summarizeDayRange } from './statistics';

const MIN_PATTERN_MISS_COUNT = 2;

/**
 * Returns the consistency of the week or month `range`. `percent` is active days out of `dayCount`:
 * 7 for a week, and the elapsed days for a month. `attainablePercent` also counts the days that
 * cannot be missed: those before the first session, and from today on.
 */
export function getConsistency(statistics, range, granularity) {
  const { todayIndex } = statistics;
  const lastDayIndex =
    granularity === 'monthly' ? Math.min(range.lastDayIndex, todayIndex) : range.lastDayIndex;
  const { activeDayCount, dayCount } = summarizeDayRange(statistics, { ...range, lastDayIndex });
  const finishedDays = summarizeDayRange(
    statistics,
    getTrackedRange(statistics, { ...range, lastDayIndex: Math.min(lastDayIndex, todayIndex - 1) }),
  );
  const missedDayCount = finishedDays.dayCount - finishedDays.activeDayCount;
  return {
    activeDayCount,
    dayCount,
    missedDayCount,
    percent: computePercent(activeDayCount, dayCount),
    attainablePercent: computePercent(dayCount - missedDayCount, dayCount),
  };
}

/** Returns 'active', 'missed', 'ahead' (today or later) or 'blank' (before the first session). */
export function getDayStatus(statistics, dayIndex) {
  if (getDaySummary(statistics, dayIndex).completedCount > 0) return 'active';
  if (dayIndex >= statistics.todayIndex) return 'ahead';
  return dayIndex < statistics.firstSessionDayIndex ? 'blank' : 'missed';
}

function countStatuses(statuses) {
  const keptCount = statuses.filter((status) => status === 'done').length;
  const missedCount = statuses.filter((status) => status === 'missed').length;
  return { keptCount, missedCount, totalCount: keptCount + missedCount };
}

/**
 * Counts how often each of `brushingTimes` was kept in `range`, as `times`. `weakestSlot` is the
 * weekday and time of day that was missed most, with a `dayIndex` on that weekday, or null.
 */
export function getPlanAdherence(statistics, range, { brushingTimes, now }) {
  const dayIndexes = listDayIndexes(range);
  const statusLists = brushingTimes.map((timeOfDay) => ({
    timeOfDay,
    statuses: dayIndexes.map((dayIndex) =>
      getBrushingStatus(statistics, { dayIndex, timeOfDay }, now),
    ),
  }));
  const slots = statusLists.flatMap(({ timeOfDay, statuses }) =>
    dayIndexes.slice(0, DAYS_PER_WEEK).map((dayIndex, weekdayOffset) => ({
      dayIndex,
      timeOfDay,
      ...countStatuses(
        statuses.filter((_, dayOffset) => dayOffset % DAYS_PER_WEEK === weekdayOffset),
      ),
    })),
  );
  const slippingSlots = slots.filter((slot) => slot.missedCount >= MIN_PATTERN_MISS_COUNT);

  return {
    times: statusLists.map(({ timeOfDay, statuses }) => ({
      timeOfDay,
      ...countStatuses(statuses),
    })),
    weakestSlot: findUniqueMaximum(slippingSlots, (slot) => slot.missedCount / slot.totalCount),
  };
}
