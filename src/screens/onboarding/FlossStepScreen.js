import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '../../components/common/ChoiceCard';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

const FLOSS_GOAL_OPTIONS = [
  { flossGoal: 'daily', icon: 'floss', tone: 'floss' },
  { flossGoal: 'none', icon: 'time', tone: 'accent' },
];

const SCENES = {
  daily: { accessoryIds: ['flossBox', 'flossThread'], mood: 'cheer' },
  none: { accessoryIds: ['flossBox'], mood: 'smile' },
};

export function FlossStepScreen() {
  const { t } = useTranslation();
  const { draft, updatePlan } = useOnboardingDraft();
  return (
    <OnboardingStep
      title={t('onboarding.floss.title')}
      message={t('onboarding.floss.message')}
      scene={SCENES[draft.plan.flossGoal]}
    >
      {FLOSS_GOAL_OPTIONS.map(({ flossGoal, icon, tone }) => (
        <ChoiceCard
          key={flossGoal}
          icon={icon}
          tone={tone}
          title={t(`onboarding.floss.${flossGoal}.name`)}
          subtitle={t(`onboarding.floss.${flossGoal}.description`)}
          isSelected={flossGoal === draft.plan.flossGoal}
          onPress={() => updatePlan({ flossGoal })}
        />
      ))}
    </OnboardingStep>
  );
}
