import { FlexibleScene } from '../../components/artwork/scenes/FlexibleScene';
import { ListGroup } from '../../components/common/ListGroup';
import { CareDueRow } from '../../components/onboarding/CareDueRow';
import { DentistVisitGroup } from '../../components/onboarding/DentistVisitGroup';
import { DraftCareDayRow } from '../../components/onboarding/DraftCareDayRow';
import { DraftSheet } from '../../components/onboarding/DraftSheet';
import { IntervalRow } from '../../components/reminders/IntervalRow';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { CARE_REMINDER_KINDS } from '../../domain/care';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';

/** Edits the interval and the last date of the care named by `route.params.kind`. */
export function DraftCareScreen({ route }) {
  const { t } = useBrushTranslation();
  const { draft, updateReminder } = useOnboardingDraft();
  const { kind } = route.params;
  const reminderKind = CARE_REMINDER_KINDS[kind];
  const isDentist = kind === 'dentist_visit';

  return (
    <DraftSheet title={t(`care.${kind}.title`)}>
      <FlexibleScene accessoryIds={[isDentist ? 'calendar' : draft.plan.brushType]} mood="smile" />
      <ListGroup>
        <IntervalRow
          kind={reminderKind}
          reminder={draft.reminders[reminderKind]}
          onChange={(changes) => updateReminder(reminderKind, changes)}
        />
        <CareDueRow kind={kind} icon="notifications" title={t('onboarding.review.nextDue')} />
      </ListGroup>
      {isDentist ? (
        <DentistVisitGroup />
      ) : (
        <ListGroup>
          <DraftCareDayRow kind={kind} isInitiallyExpanded />
        </ListGroup>
      )}
    </DraftSheet>
  );
}
