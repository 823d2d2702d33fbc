import { getFilledTimeOfDay, TIMES_OF_DAY } from './timesOfDay';

/** Returns 'done', 'missed', 'next' or 'later' for each of today's `dots` at wall-clock `hour`. */
export function getDotStatuses(dots, hour, dayStartHour) {
  const currentIndex = TIMES_OF_DAY.indexOf(getFilledTimeOfDay(hour, dayStartHour));
  const isPending = (dot) => !dot.session && TIMES_OF_DAY.indexOf(dot.timeOfDay) >= currentIndex;
  const nextDot = dots.find(isPending);
  return dots.map((dot) => {
    if (dot.session) return 'done';
    if (!isPending(dot)) return 'missed';
    return dot === nextDot ? 'next' : 'later';
  });
}

/**
 * Returns the state of the streak: 'firstDay', 'ended', 'pending' (today is not yet active),
 * 'atRisk' (still pending in the evening), 'active' or 'allDone' (every dot of `today` is filled).
 */
export function getStreakStatus(statistics, today, hour) {
  if (statistics.completedSessionCount === 0) return 'firstDay';
  if (statistics.currentStreak === 0) return 'ended';
  if (statistics.streakRuns.current.lastDayIndex < statistics.todayIndex) {
    return getFilledTimeOfDay(hour, statistics.dayStartHour) === 'evening' ? 'atRisk' : 'pending';
  }
  return today.dots.every((dot) => dot.session) ? 'allDone' : 'active';
}
