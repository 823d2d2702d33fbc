import { createContext, useContext, useState } from 'react';

import { useAppStore } from './RuntimeContext';
import { applyPlanChanges, createDraft } from '../domain/onboarding';
import { selectCalendarDayIndex } from '../store/selectors';

const OnboardingDraftContext = createContext(null);

/** Holds the answers above the onboarding screens, so that going back keeps them. */
export function OnboardingDraftProvider({ children }) {
  const todayIndex = useAppStore(selectCalendarDayIndex);
  // State holds only `edits`, so the default careDayIndexes follow todayIndex.
  const [edits, setEdits] = useState({});
  const draft = { ...createDraft(todayIndex), ...edits };
  const { plan, reminders, careDayIndexes } = draft;

  const value = {
    draft,
    updatePlan(changes) {
      setEdits({ ...edits, plan: applyPlanChanges(plan, changes) });
    },
    updateReminder(kind, changes) {
      const reminder = { ...reminders[kind], ...changes };
      setEdits({ ...edits, reminders: { ...reminders, [kind]: reminder } });
    },
    setCareDayIndex(kind, dayIndex) {
      setEdits({ ...edits, careDayIndexes: { ...careDayIndexes, [kind]: dayIndex } });
    },
  };
  return <OnboardingDraftContext value={value}>{children}</OnboardingDraftContext>;
}

/** Returns `draft` (see domain/onboarding.js) and the functions that edit it. */
export function useOnboardingDraft() {
  return useContext(OnboardingDraftContext);
}
