import { useTranslation } from 'react-i18next';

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
      scene={{ accessoryIds: draft.plan.brushingTimes, mood: hasBrushingTime ? 'smile' : 'sleep' }}
      error={hasBrushingTime ? null : t('plan.brushingTimeRequired')}
    >
      <BrushingTimesChoice
        brushingTimes={draft.plan.brushingTimes}
        reminders={draft.reminders}
        hasReminder={() => true}
        onChange={(brushingTimes) => updatePlan({ brushingTimes })}
      />
    </OnboardingStep>
  );
}
