import { selectStatistics } from './selectors';
import { evaluateAchievements } from '../domain/achievements';
import { MINUTE_MS } from '../domain/days';
import { getCrossedMilestone } from '../domain/streaks';

/**
 * Applies `changes` to the state and evaluates achievements, in one update. Every change that
 * affects statistics goes through here. Returns the streak milestone that it crossed, or null.
 */
export function commitHistoryChanges(store, changes) {
  const now = new Date();
  const state = store.getState();
  // `nowMs` is outdated after a suspension. Keeping a current value avoids needless renders.
  const isClockCurrent = Math.floor(state.nowMs / MINUTE_MS) === Math.floor(now / MINUTE_MS);
  const previousState = isClockCurrent ? state : { ...state, nowMs: now.getTime() };
  const previousStreak = selectStatistics(previousState).currentStreak;

  const nextState = { ...previousState, ...changes };
  const statistics = selectStatistics(nextState);
  const achievements = evaluateAchievements(nextState.achievements, statistics, now);
  store.setState({ ...nextState, achievements });

  return getCrossedMilestone(previousStreak, statistics.currentStreak);
}
