import { useTranslation } from 'react-i18next';

import { FirstSessionPrompt } from '../../components/common/FirstSessionPrompt';
import { Screen } from '../../components/common/Screen';

export function StatsScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('tabs.Stats')}>
      <FirstSessionPrompt />
    </Screen>
  );
}
