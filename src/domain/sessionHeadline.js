import { getBrushingStatus, getDayProgress } from './dayProgress';
import { containsDay, getSessionDayIndex } from './days';

const PLAN_DONE_IDS = { 1: 'dayDone', 2: 'bothDone', 3: 'allThreeDone' };

function getFirstOfDayId({ streakRuns: { all, current }, activeDayIndexes }, dayIndex) {
  if (activeDayIndexes[0] === dayIndex) return 'first';
  if (!containsDay(current, dayIndex)) return 'extra';
  if (current.dayCount === 1) return 'returned';
  const earlierRuns = all.filter((run) => run !== current);
  const previousRecord = Math.max(...earlierRuns.map((run) => run.dayCount));
  return current.dayCount === previousRecord + 1 ? 'record' : null;
}

/**
 * Returns the `id` of the most notable true statement about the day of a session that was just
 * saved, and `nextTimeOfDay`, the next planned time that has not begun, or undefined.
 */
export function getSessionHeadline(session, { statistics, brushingTimes, now }) {
  const dayIndex = getSessionDayIndex(session);
  const { dots, completedCount, isPlanDone } = getDayProgress(statistics, dayIndex, brushingTimes);
  const filledDot = dots.find((dot) => dot.sessions[0]?.id === session.id);

  function getHeadlineId() {
    if (!session.completed) return 'incomplete';
    const firstOfDayId = completedCount === 1 ? getFirstOfDayId(statistics, dayIndex) : null;
    if (firstOfDayId) return firstOfDayId;
    if (filledDot && isPlanDone) return PLAN_DONE_IDS[dots.length];
    if (completedCount === 1) return 'streakDay';
    return filledDot ? filledDot.timeOfDay : 'extra';
  }

  return {
    id: getHeadlineId(),
    nextTimeOfDay: brushingTimes.find(
      (timeOfDay) => getBrushingStatus(statistics, { dayIndex, timeOfDay }, now) === 'later',
    ),
  };
}
