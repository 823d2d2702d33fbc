import { commitSessionChanges } from '../commitSessionChanges';

export function createSettingsActions({ store }) {
  return {
    updatePlan(changes) {
      store.setState((state) => ({ plan: { ...state.plan, ...changes } }));
    },

    updatePreferences(changes) {
      store.setState((state) => ({ preferences: { ...state.preferences, ...changes } }));
    },

    /** Moving the day boundary moves sessions between days, which can unlock achievements. */
    setDayStartHour(dayStartHour) {
      const { preferences } = store.getState();
      commitSessionChanges(store, { preferences: { ...preferences, dayStartHour } });
    },
  };
}
