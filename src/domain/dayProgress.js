import { getSessionCalendarDayIndex, getSessionHour, getWallClockMs } from './days';
import { sortSessionsByStart, startsAfterMidnight } from './sessions';
import { getDaySummary } from './statistics';
import { getFilledTimeOfDay, getTimeOfDaySpan, TIMES_OF_DAY } from './timesOfDay';

function getSessionTimeOfDay(session) {
  return getFilledTimeOfDay(getSessionHour(session), session.dayStartHour);
}

function listCompletedSessions(statistics, dayIndex) {
  return getDaySummary(statistics, dayIndex).sessions.filter((session) => session.completed);
}

/** Returns whether a completed session fills `timeOfDay` on `dayIndex`. */
export function isTimeOfDayFilled(statistics, dayIndex, timeOfDay) {
  return listCompletedSessions(statistics, dayIndex).some(
    (session) => getSessionTimeOfDay(session) === timeOfDay,
  );
}

/**
 * Compares one day with the planned `brushingTimes`. Each of `dots` has the completed `sessions` of
 * its time of day, in order of start. `unplannedSessions` are the other completed sessions.
 */
export function getDayProgress(statistics, dayIndex, brushingTimes) {
  const completedSessions = sortSessionsByStart(listCompletedSessions(statistics, dayIndex));
  const dots = TIMES_OF_DAY.filter((timeOfDay) => brushingTimes.includes(timeOfDay)).map(
    (timeOfDay) => {
      const sessions = completedSessions.filter(
        (session) => getSessionTimeOfDay(session) === timeOfDay,
      );
      return { timeOfDay, sessions, isDone: sessions.length > 0 };
    },
  );

  return {
    dayIndex,
    dots,
    isPlanDone: dots.every((dot) => dot.isDone),
    completedCount: completedSessions.length,
    unplannedSessions: completedSessions.filter(
      (session) => !brushingTimes.includes(getSessionTimeOfDay(session)),
    ),
    isFlossDay: getDaySummary(statistics, dayIndex).isFlossDay,
  };
}

/**
 * Returns the status of `timeOfDay` on `dayIndex` at `now`: 'done', 'later' (not begun), 'open'
 * (in progress), 'missed', or 'blank' (ended before the first session).
 */
export function getBrushingStatus(statistics, { dayIndex, timeOfDay }, now) {
  if (isTimeOfDayFilled(statistics, dayIndex, timeOfDay)) return 'done';
  const { startMs, endMs } = getTimeOfDaySpan(dayIndex, timeOfDay);
  const wallClockMs = getWallClockMs(now);
  if (wallClockMs < startMs) return 'later';
  if (wallClockMs < endMs) return 'open';
  return endMs > statistics.firstSessionWallClockMs ? 'missed' : 'blank';
}

/** Returns the status of floss on `dayIndex`: 'done', 'open', 'missed' or 'blank'. */
export function getFlossStatus(statistics, dayIndex) {
  if (getDaySummary(statistics, dayIndex).isFlossDay) return 'done';
  if (dayIndex >= statistics.todayIndex) return 'open';
  return dayIndex >= statistics.firstSessionDayIndex ? 'missed' : 'blank';
}

/** Returns whether it is evening at wall-clock `hour`, and the current streak still lacks today. */
export function isStreakAtRisk({ streakRuns, todayIndex, dayStartHour }, hour) {
  return (
    streakRuns.current.lastDayIndex === todayIndex - 1 &&
    getFilledTimeOfDay(hour, dayStartHour) === 'evening'
  );
}

/** Returns whether `session` starts after midnight, and no other session fills the evening before. */
export function canFillNightBefore(statistics, session) {
  if (!session.completed || !startsAfterMidnight(session)) return false;
  const [eveningDot] = getDayProgress(statistics, getSessionCalendarDayIndex(session) - 1, [
    'evening',
  ]).dots;
  return eveningDot.sessions.every(({ id }) => id === session.id);
}
