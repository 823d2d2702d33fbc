import memoizeOne from 'memoize-one';

import { selectStatistics } from './selectors';
import { listAchievementStates, listUnseenAchievements } from '../domain/achievements';

const listStatesMemoized = memoizeOne((achievements, milestones, statistics) =>
  listAchievementStates({ achievements, milestones }, statistics),
);
const listUnseenMemoized = memoizeOne(listUnseenAchievements);

export function selectAchievementStates(state) {
  return listStatesMemoized(state.achievements, state.milestones, selectStatistics(state));
}

/** Selects the items of the pending celebration. */
export function selectUnseenAchievements(state) {
  return listUnseenMemoized(selectAchievementStates(state));
}
