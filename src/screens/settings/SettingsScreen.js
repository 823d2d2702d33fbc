import { useTranslation } from 'react-i18next';

import { DeleteAllDataRow } from '../../components/backup/DeleteAllDataRow';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { HealthRow } from '../../components/health/HealthRow';
import { ManageSubscriptionRow } from '../../components/pro/ManageSubscriptionRow';
import { ProBanner } from '../../components/pro/ProBanner';
import { RestorePurchasesRow } from '../../components/pro/RestorePurchasesRow';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { PlanSection } from '../../components/settings/PlanSection';
import { TimerSection } from '../../components/settings/TimerSection';
import { useAppStore, useServices } from '../../context/RuntimeContext';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const hasSubscribed = useAppStore(({ entitlement }) => entitlement.pro || entitlement.wasPro);

  return (
    <Screen kind="stack" title={t('settings.title')}>
      <ProBanner />
      <TimerSection />
      <AppearanceSection />
      <PlanSection />
      <ListGroup title={t('settings.sections.data')}>
        <HealthRow />
        <ListRow
          icon="archive"
          title={t('settings.backups')}
          onPress={() => navigation.navigate('Backups')}
        />
        <DeleteAllDataRow />
      </ListGroup>
      <ListGroup title={t('settings.sections.subscription')}>
        <RestorePurchasesRow />
        {hasSubscribed && <ManageSubscriptionRow />}
      </ListGroup>
      <ListGroup title={t('settings.sections.about')}>
        <ListRow
          icon="lock-closed"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon="sparkles" title={t('settings.version')} value={device.getAppVersion()} />
      </ListGroup>
    </Screen>
  );
}
