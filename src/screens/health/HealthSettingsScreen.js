import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { HealthImportCard } from '../../components/health/HealthImportCard';
import { HealthSyncSection } from '../../components/health/HealthSyncSection';
import { useOpenHealthAction } from '../../components/health/useOpenHealthAction';
import { useAppStore } from '../../context/RuntimeContext';
import { selectIsPro } from '../../store/selectors';

export function HealthSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isPro = useAppStore(selectIsPro);
  const openHealthAction = useOpenHealthAction();

  return (
    <Screen kind="stack" title={t('health.title')}>
      {isPro ? (
        <>
          <HealthSyncSection />
          <HealthImportCard />
          <ListGroup footnote={t('health.privacy')}>
            <ListRow
              icon="shield-checkmark"
              title={t('health.access.title')}
              subtitle={t('health.access.instructions')}
              onPress={openHealthAction.onPress}
            />
          </ListGroup>
        </>
      ) : (
        <EmptyState
          mood="smile"
          title={t('health.locked.title')}
          message={t('health.locked.message')}
          action={{
            label: t('health.locked.action'),
            onPress: () => navigation.navigate('Paywall', { featureId: 'health' }),
          }}
        />
      )}
    </Screen>
  );
}
