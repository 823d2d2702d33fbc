import { useTranslation } from 'react-i18next';

import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { MouthQuestions } from '../../components/plan/MouthQuestions';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function MouthStepScreen() {
  const { t } = useTranslation();
  const { draft, updatePlan } = useOnboardingDraft();
  const { brushType, braces, sensitiveGums } = draft.plan;
  const accessoryIds = [brushType, braces && 'braces', sensitiveGums && 'sensitiveGums'].filter(
    Boolean,
  );
  return (
    <OnboardingStep title={t('onboarding.mouth.title')} scene={{ accessoryIds }}>
      <MouthQuestions plan={draft.plan} onChange={updatePlan} />
    </OnboardingStep>
  );
}
