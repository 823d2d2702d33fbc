import { buildInitialCareRecords, buildInitialReminders } from '../../domain/onboarding';

export function createOnboardingActions({ store, services }) {
  return {
    /** Stores `draft` in one update, so that `onboarded` is written after the answers. */
    completeOnboarding(draft) {
      store.setState(({ careRecords, preferences }) => ({
        plan: draft.plan,
        reminders: buildInitialReminders(draft),
        careRecords: [...careRecords, ...buildInitialCareRecords(draft, services.createId)],
        preferences: { ...preferences, onboarded: true },
      }));
    },
  };
}
