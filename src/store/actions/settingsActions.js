import { togglePinnedStat } from '../../domain/pinnedStats';
import { adjustBrushingReminders } from '../../domain/plan';

export function updateInstallation(store, changes) {
  store.setState((state) => ({ installation: { ...state.installation, ...changes } }));
}

export function createSettingsActions({ store }) {
  return {
    updatePlan(changes) {
      store.setState((state) => ({ plan: { ...state.plan, ...changes } }));
    },

    /** Changes the planned times after onboarding, together with their reminders. */
    setBrushingTimes(brushingTimes) {
      store.setState(({ plan, reminders }) => ({
        plan: { ...plan, brushingTimes },
        reminders: adjustBrushingReminders(reminders, plan.brushingTimes, brushingTimes),
      }));
    },

    updatePreferences(changes) {
      store.setState((state) => ({ preferences: { ...state.preferences, ...changes } }));
    },

    updateInstallation: (changes) => updateInstallation(store, changes),

    /** Returns false, and changes nothing, when the limit of pins is reached. */
    togglePin(statId) {
      const pinnedStats = togglePinnedStat(store.getState().pinnedStats, statId);
      if (pinnedStats) store.setState({ pinnedStats });
      return pinnedStats !== null;
    },
  };
}
