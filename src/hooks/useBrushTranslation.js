import { useTranslation } from 'react-i18next';

import { useOnboardingDraft } from '../context/OnboardingDraftContext';
import { useAppStore } from '../context/RuntimeContext';

/** Returns a `t` that prefers the key with the suffix `_electric` when the brush is electric. */
export function useBrushTranslation() {
  const { t } = useTranslation();
  const context = useBrushType();
  return { t: (key, values) => t(key, { context, ...values }) };
}

/** Returns the brush type of onboarding's draft, and outside onboarding that of the stored plan. */
export function useBrushType() {
  const storedType = useAppStore((state) => state.plan.brushType);
  return useOnboardingDraft()?.draft.plan.brushType ?? storedType;
}
