import { getBrushingStatus } from './dayProgress';
import { DAYS_PER_WEEK, listDayIndexes } from './days';
import { computePercent, listMaxima } from './numbers';
import { getTrackedRange } from './periods';
import { getDaySummary, summarizeDayRange } from './statistics';

const MIN_PATTERN_MISS_COUNT = 2;
const MAX_WEAKEST_WEEKDAY_COUNT = 2;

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

function listMostMissed(counts) {
  return listMaxima(
    counts.filter(({ missedCount }) => missedCount >= MIN_PATTERN_MISS_COUNT),
    ({ missedCount, totalCount }) => missedCount / totalCount,
  );
}

/**
 * Counts how often each of `brushingTimes` was kept in `range`, as `times`. `weakestSlot` is the only
 * weekday and time of day that was missed most, or null. `weakestWeekdays` are the one or two weekdays
 * that were missed most, or empty. A weekday is given as a `dayIndex` that falls on it.
 */
export function getPlanAdherence(statistics, range, { brushingTimes, now }) {
  const dayIndexes = listDayIndexes(range);
  const statusLists = brushingTimes.map((timeOfDay) => ({
    timeOfDay,
    statuses: dayIndexes.map((dayIndex) =>
      getBrushingStatus(statistics, { dayIndex, timeOfDay }, now),
    ),
  }));
  const weekdays = dayIndexes.slice(0, DAYS_PER_WEEK).map((dayIndex, weekdayOffset) => {
    const isOnWeekday = (_, dayOffset) => dayOffset % DAYS_PER_WEEK === weekdayOffset;
    return {
      dayIndex,
      ...countStatuses(statusLists.flatMap(({ statuses }) => statuses.filter(isOnWeekday))),
      slots: statusLists.map(({ timeOfDay, statuses }) => ({
        dayIndex,
        timeOfDay,
        ...countStatuses(statuses.filter(isOnWeekday)),
      })),
    };
  });
  const weakestSlots = listMostMissed(weekdays.flatMap(({ slots }) => slots));
  const weakestWeekdays = listMostMissed(weekdays);

  return {
    times: statusLists.map(({ timeOfDay, statuses }) => ({
      timeOfDay,
      ...countStatuses(statuses),
    })),
    weakestSlot: weakestSlots.length === 1 ? weakestSlots[0] : null,
    weakestWeekdays: weakestWeekdays.length <= MAX_WEAKEST_WEEKDAY_COUNT ? weakestWeekdays : [],
  };
}
