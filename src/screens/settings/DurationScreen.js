import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { AreaDurationsDiagram } from '../../components/plan/AreaDurationsDiagram';
import { DurationEditor } from '../../components/plan/DurationEditor';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';

export function DurationScreen() {
  const { t } = useTranslation();
  const { formatCompletionThreshold } = useFormatters();
  const plan = useAppStore((state) => state.plan);
  const { updatePlan } = useActions();
  const threshold = formatCompletionThreshold(plan.targetSec);

  return (
    <Screen kind="stack" title={t('plan.duration.title')}>
      <DurationEditor plan={plan} onChange={updatePlan} />
      <Card>
        <AreaDurationsDiagram plan={plan} />
      </Card>
      <Notice icon="flame" message={t('settings.streakThreshold', { threshold })} />
    </Screen>
  );
}
