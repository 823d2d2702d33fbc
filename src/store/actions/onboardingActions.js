import { getDayIndex } from '../../domain/days';
import { buildInitialCareRecords, buildInitialReminders } from '../../domain/onboarding';

export function createOnboardingActions({ store, services }) {
  return {
    /** Stores `draft` in one update, so that `onboarded` is written after the answers. */
    completeOnboarding(draft) {
      const newRecords = buildInitialCareRecords(draft, {
        createId: services.createId,
        todayIndex: getDayIndex(new Date()),
      });
      store.setState(({ careRecords, preferences }) => ({
        // A copy, so that `plan` is written even when it equals DEFAULT_PLAN.
        plan: { ...draft.plan },
        reminders: buildInitialReminders(draft),
        careRecords: [...careRecords, ...newRecords],
        preferences: { ...preferences, onboarded: true },
      }));
    },
  };
}
