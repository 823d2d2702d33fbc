import { useTranslation } from 'react-i18next';

import { DraftSheet } from '../../components/onboarding/DraftSheet';
import { PacingEditor } from '../../components/plan/PacingEditor';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function DraftPacingScreen() {
  const { t } = useTranslation();
  const { draft, updatePlan } = useOnboardingDraft();
  return (
    <DraftSheet title={t('plan.pacing.title')}>
      <PacingEditor plan={draft.plan} onChange={updatePlan} />
    </DraftSheet>
  );
}
