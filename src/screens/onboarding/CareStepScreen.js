import { ListGroup } from '../../components/common/ListGroup';
import { DentistVisitGroup } from '../../components/onboarding/DentistVisitGroup';
import { DraftCareDayRow } from '../../components/onboarding/DraftCareDayRow';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';

export function CareStepScreen() {
  const { t } = useBrushTranslation();
  const { plan, careDayIndexes } = useOnboardingDraft().draft;
  const hasVisit = careDayIndexes.dentist_visit !== null;
  const scene = {
    accessoryIds: hasVisit ? [plan.brushType, 'calendar'] : [plan.brushType],
    mood: hasVisit ? 'cheer' : 'smile',
  };

  return (
    <OnboardingStep
      title={t('onboarding.care.title')}
      message={t('onboarding.care.message')}
      scene={scene}
    >
      <ListGroup title={t('onboarding.care.brushQuestion')}>
        <DraftCareDayRow kind="brush_replaced" />
      </ListGroup>
      <DentistVisitGroup title={t('onboarding.care.dentistQuestion')} />
    </OnboardingStep>
  );
}
