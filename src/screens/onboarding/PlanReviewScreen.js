import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { CareDueRow } from '../../components/onboarding/CareDueRow';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { DurationEditor } from '../../components/plan/DurationEditor';
import { PacingRow } from '../../components/plan/PacingRow';
import { ReminderTimeRow } from '../../components/plan/ReminderTimeRow';
import { REMINDER_ICONS } from '../../components/reminders/reminderIcons';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { useActions } from '../../context/RuntimeContext';
import { CARE_KINDS } from '../../domain/care';

export function PlanReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { draft, updatePlan, updateReminder } = useOnboardingDraft();
  const { completeOnboarding, requestNotificationPermission } = useActions();
  const { plan, reminders } = draft;

  function finishOnboarding() {
    completeOnboarding(draft);
    return requestNotificationPermission();
  }

  return (
    <OnboardingStep
      title={t('onboarding.review.title')}
      footer={
        <>
          <Text variant="caption" color="secondaryText" isCentered>
            {t('onboarding.review.permission')}
          </Text>
          <Button label={t('onboarding.review.finish')} onPress={finishOnboarding} />
        </>
      }
    >
      <DurationEditor plan={plan} ringSize={108} onChange={updatePlan} />
      <ListGroup>
        <PacingRow pacing={plan.pacing} onPress={() => navigation.navigate('DraftPacing')} />
        {plan.brushingTimes.map((timeOfDay) => (
          <ReminderTimeRow
            key={timeOfDay}
            icon={REMINDER_ICONS[timeOfDay]}
            title={t(`onboarding.review.reminders.${timeOfDay}`)}
            time={reminders[timeOfDay].time}
            onChange={(changes) => updateReminder(timeOfDay, changes)}
          />
        ))}
        {plan.flossGoal === 'daily' && (
          <SwitchRow
            icon="floss"
            tone="floss"
            title={t('onboarding.review.reminders.floss')}
            isOn={reminders.floss.enabled}
            onChange={(enabled) => updateReminder('floss', { enabled })}
          />
        )}
        {plan.flossGoal === 'daily' && reminders.floss.enabled && (
          <ReminderTimeRow
            icon="time"
            tone="floss"
            title={t('onboarding.review.flossTime')}
            time={reminders.floss.time}
            onChange={(changes) => updateReminder('floss', changes)}
          />
        )}
        {CARE_KINDS.map((kind) => (
          <CareDueRow
            key={kind}
            kind={kind}
            onPress={() => navigation.navigate('DraftCare', { kind })}
          />
        ))}
      </ListGroup>
    </OnboardingStep>
  );
}
