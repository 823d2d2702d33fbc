import { useTranslation } from 'react-i18next';

import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { MouthQuestions } from '../../components/plan/MouthQuestions';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function MouthStepScreen() {
  const { t } = useTranslation();
  const { draft, updatePlan } = useOnboardingDraft();
  return (
    <OnboardingStep title={t('onboarding.mouth.title')} message={t('onboarding.mouth.message')}>
      <MouthQuestions plan={draft.plan} onChange={updatePlan} />
    </OnboardingStep>
  );
}
