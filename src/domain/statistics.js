import {
  getDayIndex,
  getMonthRange,
  getSessionWallClockMs,
  getWallClockDayIndex,
  getWallClockHour,
  getWeekRange,
  parseIsoDate,
} from './days';
import { computePercent, sumValues } from './numbers';
import { findStreakRuns } from './streaks';

/**
 * @typedef {object} DaySummary
 * @property {import('./sessions').Session[]} sessions Completed and incomplete, unordered.
 * @property {number} completedCount
 * @property {number} completedDurationSec The sum over the completed sessions.
 * @property {boolean} isFlossDay
 */

/**
 * @typedef {object} Statistics Lists of days are ascending. An active day has a completed session.
 * @property {number} todayIndex
 * @property {number} firstWeekday 0 (Sunday) to 6.
 * @property {0 | 4} dayStartHour The setting that `todayIndex` is based on.
 * @property {Map<number, DaySummary>} days An entry per day that has a session or floss.
 * @property {number[]} dayIndexes The keys of `days`.
 * @property {number[]} activeDayIndexes
 * @property {number} firstSessionDayIndex Infinity when there is no session.
 * @property {number} firstSessionWallClockMs Infinity when there is no session.
 * @property {number} firstRecordDayIndex The first of `dayIndexes`, or Infinity.
 * @property {number[]} hourCounts Completed sessions per wall-clock hour.
 * @property {ReturnType<typeof findStreakRuns>} streakRuns
 * @property {ReturnType<typeof summarizeDayRange>} currentWeek
 * @property {ReturnType<typeof summarizeDayRange>} monthToDate
 * @property {number} currentStreak
 * @property {number} longestStreak
 * @property {number} currentFlossStreak
 * @property {number} longestFlossStreak
 * @property {number} activeDayCount
 * @property {number} flossDayCount
 * @property {number} completedSessionCount
 * @property {number} weeklyConsistencyPercent
 * @property {number} monthlyConsistencyPercent
 */

function createDaySummary() {
  return { sessions: [], completedCount: 0, completedDurationSec: 0, isFlossDay: false };
}

const EMPTY_DAY_SUMMARY = createDaySummary();

/** Returns the {@link DaySummary} of any day. */
export function getDaySummary({ days }, dayIndex) {
  return days.get(dayIndex) ?? EMPTY_DAY_SUMMARY;
}

/**
 * The only pass over all sessions, and the only definition of a floss day: a day that is in
 * `flossDates`, or has a flossed session, completed or not.
 */
function summarizeDays(sessions, { flossDates, dayStartHour }) {
  const days = new Map();
  const hourCounts = new Array(24).fill(0);

  function addDay(dayIndex) {
    const day = createDaySummary();
    days.set(dayIndex, day);
    return day;
  }

  for (const session of sessions) {
    const wallClockMs = getSessionWallClockMs(session);
    const dayIndex = getWallClockDayIndex(wallClockMs, session.dayStartHour ?? dayStartHour);
    const day = days.get(dayIndex) ?? addDay(dayIndex);
    day.sessions.push(session);
    if (session.flossed) day.isFlossDay = true;
    if (session.completed) {
      day.completedCount += 1;
      day.completedDurationSec += session.durationSec;
      hourCounts[getWallClockHour(wallClockMs)] += 1;
    }
  }
  for (const dayIndex of flossDates.map(parseIsoDate)) {
    const day = days.get(dayIndex) ?? addDay(dayIndex);
    day.isFlossDay = true;
  }
  return { days, hourCounts };
}

/** Totals the completed sessions and floss days from `firstDayIndex` to `lastDayIndex` inclusive. */
export function summarizeDayRange({ days }, { firstDayIndex, lastDayIndex }) {
  const summary = {
    firstDayIndex,
    lastDayIndex,
    dayCount: lastDayIndex - firstDayIndex + 1,
    sessionCount: 0,
    durationSec: 0,
    activeDayCount: 0,
    twiceDayCount: 0,
    flossDayCount: 0,
  };
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
    const day = days.get(dayIndex) ?? EMPTY_DAY_SUMMARY;
    summary.sessionCount += day.completedCount;
    summary.durationSec += day.completedDurationSec;
    if (day.completedCount >= 1) summary.activeDayCount += 1;
    if (day.completedCount >= 2) summary.twiceDayCount += 1;
    if (day.isFlossDay) summary.flossDayCount += 1;
  }
  return summary;
}

/**
 * Derives all statistics from `sessions` and `flossDates`, each in any order. `dayStartHour`
 * applies to `now`, and to a session that has none of its own.
 *
 * @returns {Statistics}
 */
export function computeStatistics(
  sessions,
  { now, firstWeekday, dayStartHour = 0, flossDates = [] },
) {
  const todayIndex = getDayIndex(now, dayStartHour);
  const { days, hourCounts } = summarizeDays(sessions, { flossDates, dayStartHour });

  const dayIndexes = [...days.keys()].sort((first, second) => first - second);
  const activeDayIndexes = dayIndexes.filter((dayIndex) => days.get(dayIndex).completedCount > 0);
  const flossDayIndexes = dayIndexes.filter((dayIndex) => days.get(dayIndex).isFlossDay);
  const streakRuns = findStreakRuns(activeDayIndexes, todayIndex);
  const flossRuns = findStreakRuns(flossDayIndexes, todayIndex);

  const firstSessionDayIndex =
    dayIndexes.find((dayIndex) => days.get(dayIndex).sessions.length > 0) ?? Infinity;
  const firstDaySessions = getDaySummary({ days }, firstSessionDayIndex).sessions;

  const currentWeek = summarizeDayRange({ days }, getWeekRange(todayIndex, firstWeekday));
  const monthToDate = summarizeDayRange(
    { days },
    { ...getMonthRange(todayIndex), lastDayIndex: todayIndex },
  );

  return {
    todayIndex,
    firstWeekday,
    dayStartHour,
    days,
    dayIndexes,
    activeDayIndexes,
    firstSessionDayIndex,
    firstSessionWallClockMs: Math.min(...firstDaySessions.map(getSessionWallClockMs)),
    firstRecordDayIndex: dayIndexes[0] ?? Infinity,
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
