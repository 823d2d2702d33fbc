import { CareArtwork } from '../../components/artwork/CareArtwork';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { DentistVisitGroup } from '../../components/onboarding/DentistVisitGroup';
import { DraftCareDayRow } from '../../components/onboarding/DraftCareDayRow';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';

function QuestionRow({ kind, title }) {
  return <ListRow leading={<CareArtwork kind={kind} size={76} />} title={title} />;
}

export function CareStepScreen() {
  const { t } = useBrushTranslation();
  return (
    <OnboardingStep title={t('onboarding.care.title')} message={t('onboarding.care.message')}>
      <ListGroup>
        <QuestionRow kind="brush_replaced" title={t('onboarding.care.brushQuestion')} />
        <DraftCareDayRow kind="brush_replaced" />
      </ListGroup>
      <DentistVisitGroup
        header={<QuestionRow kind="dentist_visit" title={t('onboarding.care.dentistQuestion')} />}
      />
    </OnboardingStep>
  );
}
