import {
  DAYS_PER_WEEK,
  getDayIndex,
  getMonthStartIndex,
  getSessionWallClockMs,
  getWallClockDayIndex,
  getWallClockHour,
  getWeekStartIndex,
} from './days';
import { computePercent, sumValues } from './numbers';
import { findStreakRuns } from './streaks';

/**
 * @typedef {object} DaySummary
 * @property {object[]} sessions Completed and incomplete sessions, unordered.
 * @property {number} completedCount
 * @property {number} completedDurationSec Sum over the completed sessions.
 * @property {boolean} isFlossDay Whether a completed session has the floss flag.
 */

// The only pass over all sessions. Everything else reads the per-day summaries.
function summarizeSessions(sessions, defaultDayStartHour) {
  const days = new Map();
  const hourCounts = new Array(24).fill(0);
  for (const session of sessions) {
    const wallClockMs = getSessionWallClockMs(session);
    const dayIndex = getWallClockDayIndex(wallClockMs, session.dayStartHour ?? defaultDayStartHour);
    let day = days.get(dayIndex);
    if (day === undefined) {
      day = { sessions: [], completedCount: 0, completedDurationSec: 0, isFlossDay: false };
      days.set(dayIndex, day);
    }
    day.sessions.push(session);
    if (session.completed) {
      day.completedCount += 1;
      day.completedDurationSec += session.durationSec;
      if (session.flossed) day.isFlossDay = true;
      hourCounts[getWallClockHour(wallClockMs)] += 1;
    }
  }
  return { days, hourCounts };
}

/** Totals the completed sessions from `firstDayIndex` to `lastDayIndex` inclusive. */
export function summarizeDayRange(days, firstDayIndex, lastDayIndex) {
  const summary = {
    firstDayIndex,
    lastDayIndex,
    dayCount: lastDayIndex - firstDayIndex + 1,
    sessionCount: 0,
    durationSec: 0,
    activeDayCount: 0,
    flossDayCount: 0,
  };
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
    const day = days.get(dayIndex);
    if (day?.completedCount > 0) {
      summary.sessionCount += day.completedCount;
      summary.durationSec += day.completedDurationSec;
      summary.activeDayCount += 1;
      if (day.isFlossDay) summary.flossDayCount += 1;
    }
  }
  return summary;
}

/**
 * Derives all statistics from `sessions`, in any order. `firstWeekday` is 0 (Sunday) to 6.
 * In the result, `days` maps a dayIndex to its {@link DaySummary}, lists of days are ascending,
 * and `hourCounts` holds the completed sessions per wall-clock hour.
 */
export function computeStatistics(sessions, { now, firstWeekday, dayStartHour = 0 }) {
  const todayIndex = getDayIndex(now, dayStartHour);
  const { days, hourCounts } = summarizeSessions(sessions, dayStartHour);

  const dayIndexes = [...days.keys()].sort((first, second) => first - second);
  const activeDayIndexes = dayIndexes.filter((dayIndex) => days.get(dayIndex).completedCount > 0);
  const flossDayIndexes = activeDayIndexes.filter((dayIndex) => days.get(dayIndex).isFlossDay);
  const streakRuns = findStreakRuns(activeDayIndexes, todayIndex);
  const flossRuns = findStreakRuns(flossDayIndexes, todayIndex);

  const weekStartIndex = getWeekStartIndex(todayIndex, firstWeekday);
  const currentWeek = summarizeDayRange(days, weekStartIndex, weekStartIndex + DAYS_PER_WEEK - 1);
  const monthToDate = summarizeDayRange(days, getMonthStartIndex(todayIndex), todayIndex);

  return {
    todayIndex,
    firstWeekday,
    dayStartHour,
    days,
    dayIndexes,
    activeDayIndexes,
    hourCounts,
    streakRuns,
    currentWeek,
    monthToDate,
    currentStreak: streakRuns.current.dayCount,
    longestStreak: streakRuns.longest.dayCount,
    currentFlossStreak: flossRuns.current.dayCount,
    longestFlossStreak: flossRuns.longest.dayCount,
    activeDayCount: activeDayIndexes.length,
    flossDayCount: flossDayIndexes.length,
    completedSessionCount: sumValues(hourCounts),
    weeklyConsistencyPercent: computePercent(currentWeek.activeDayCount, currentWeek.dayCount),
    monthlyConsistencyPercent: computePercent(monthToDate.activeDayCount, monthToDate.dayCount),
  };
}

/** Returns the runs of active days in `sessions`. */
export function listSessionRuns(sessions, now) {
  return computeStatistics(sessions, { now, firstWeekday: 0 }).streakRuns.all;
}
