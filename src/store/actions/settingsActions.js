import { adjustBrushingReminders } from '../../domain/plan';
import { LATE_DAY_START_HOUR } from '../../domain/timesOfDay';
import { commitSessionChanges } from '../commitSessionChanges';

export function createSettingsActions({ store }) {
  /** Moving the day boundary moves sessions between days, which can unlock achievements. */
  function setDayStartHour(dayStartHour) {
    const { preferences } = store.getState();
    return commitSessionChanges(store, { preferences: { ...preferences, dayStartHour } });
  }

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

    setDayStartHour,

    /** Moves the boundary for a session that was just saved, so it can reach a milestone. */
    countLateSessionTowardPreviousDay() {
      const milestone = setDayStartHour(LATE_DAY_START_HOUR);
      if (milestone) store.setState({ pendingMilestone: milestone });
    },
  };
}
