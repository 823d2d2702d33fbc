import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FrontTeeth } from '../../components/artwork/FrontTeeth';
import { ChoiceCard } from '../../components/common/ChoiceCard';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { spacing } from '../../styles/layout';

const FLOSS_GOAL_OPTIONS = [
  { flossGoal: 'daily', icon: 'floss', tone: 'floss' },
  { flossGoal: 'none', icon: 'time', tone: 'accent' },
];

export function FlossStepScreen() {
  const { t } = useTranslation();
  const { draft, updatePlan } = useOnboardingDraft();
  return (
    <OnboardingStep title={t('onboarding.floss.title')} message={t('onboarding.floss.message')}>
      <View style={styles.artwork}>
        <FrontTeeth detail="floss" size={160} />
      </View>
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

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', marginBottom: spacing.md },
});
