import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { PacingEditor } from '../../components/plan/PacingEditor';
import { useActions, useAppStore } from '../../context/RuntimeContext';

export function PacingScreen() {
  const { t } = useTranslation();
  const plan = useAppStore((state) => state.plan);
  const { updatePlan } = useActions();
  return (
    <Screen kind="stack" title={t('plan.pacing.title')}>
      <PacingEditor plan={plan} onChange={updatePlan} />
    </Screen>
  );
}
