import { selectIsTimeZoneStale, selectStatistics } from './selectors';
import { evaluateAchievements } from '../domain/achievements';
import { addReachedMilestones } from '../domain/milestones';
import { getRestoredStreak } from '../domain/streaks';

function removeUnseenAdditions(records, previousRecords) {
  return records.filter((record) => record.seen || previousRecords.includes(record));
}

/**
 * Applies `changes` to the state and stores what they unlock, in one update. Every change that
 * affects statistics goes through here. While the time zone is stale, unlocks wait for the reload.
 *
 * Returns `restoredStreak` (see getRestoredStreak) and `undoChanges`, a function that applies
 * `getReverseChanges(state)` and removes the unlocks of this change that are still unseen.
 */
export function commitHistoryChanges(store, changes, getReverseChanges) {
  const now = new Date();
  // `nowMs` is outdated after a suspension.
  const previousState = { ...store.getState(), nowMs: now.getTime() };
  const previousRuns = selectStatistics(previousState).streakRuns;
  const nextState = { ...previousState, ...changes };
  const statistics = selectStatistics(nextState);

  const milestones =
    changes.milestones ??
    addReachedMilestones(previousState.milestones, previousRuns, statistics.streakRuns);
  const achievements = evaluateAchievements(nextState.achievements, statistics, now);
  store.setState(
    selectIsTimeZoneStale(nextState) ? nextState : { ...nextState, milestones, achievements },
  );

  function undoChanges() {
    store.setState((state) => ({
      ...getReverseChanges(state),
      achievements: removeUnseenAdditions(state.achievements, previousState.achievements),
      // Closing a celebration replaces the list, so an identical list has not been seen.
      milestones: state.milestones === milestones ? previousState.milestones : state.milestones,
    }));
  }

  return { restoredStreak: getRestoredStreak(previousRuns, statistics.streakRuns), undoChanges };
}
