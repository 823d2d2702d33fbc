import { adjustBrushingReminders } from '../../domain/plan';
import { commitSessionChanges } from '../commitSessionChanges';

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

    /** Moving the day boundary moves sessions between days, which can unlock achievements. */
    setDayStartHour(dayStartHour) {
      const { preferences } = store.getState();
      commitSessionChanges(store, { preferences: { ...preferences, dayStartHour } });
    },
  };
}
