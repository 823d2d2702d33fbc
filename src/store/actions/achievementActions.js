import { selectUnseenAchievements } from '../achievementSelectors';

function markAllSeen(records) {
  return records.map((record) => ({ ...record, seen: true }));
}

export function createAchievementActions({ store }) {
  return {
    /** Ends the pending celebration, if there is one. */
    markAchievementsSeen() {
      const state = store.getState();
      if (selectUnseenAchievements(state).length === 0) return;
      store.setState({
        achievements: markAllSeen(state.achievements),
        milestones: markAllSeen(state.milestones),
      });
    },
  };
}
