import { useTranslation } from 'react-i18next';

import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { AgeBandChoice } from '../../components/plan/AgeBandChoice';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function AgeStepScreen() {
  const { t } = useTranslation();
  const { draft, updatePlan } = useOnboardingDraft();
  return (
    <OnboardingStep
      title={t('onboarding.age.title')}
      message={t('onboarding.age.message')}
      scene={{ accessoryIds: [draft.plan.ageBand] }}
    >
      <AgeBandChoice plan={draft.plan} onChange={updatePlan} />
    </OnboardingStep>
  );
}
