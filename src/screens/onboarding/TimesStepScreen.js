import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { BrushingTimesChoice } from '../../components/plan/BrushingTimesChoice';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function TimesStepScreen() {
  const { t } = useTranslation();
  const { draft, updatePlan } = useOnboardingDraft();
  const hasBrushingTime = draft.plan.brushingTimes.length > 0;

  return (
    <OnboardingStep
      title={t('onboarding.times.title')}
      message={t('onboarding.times.message')}
      canContinue={hasBrushingTime}
    >
      <BrushingTimesChoice
        brushingTimes={draft.plan.brushingTimes}
        reminders={draft.reminders}
        hasReminder={() => true}
        onChange={(brushingTimes) => updatePlan({ brushingTimes })}
      />
      {!hasBrushingTime && <Notice tone="danger" message={t('plan.brushingTimeRequired')} />}
    </OnboardingStep>
  );
}
