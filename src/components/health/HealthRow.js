import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/RuntimeContext';
import { selectIsHealthSyncActive, selectIsPro } from '../../store/selectors';
import { ListRow } from '../common/ListRow';
import { LockedRow } from '../pro/LockedRow';

export function HealthRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppStore(selectIsPro);
  const isSyncActive = useAppStore(selectIsHealthSyncActive);
  const title = t('health.title');

  if (!isPro) return <LockedRow featureId="health" icon="heart" title={title} />;

  return (
    <ListRow
      icon="heart"
      title={title}
      value={t(isSyncActive ? 'health.on' : 'health.off')}
      onPress={() => navigation.navigate('HealthSettings')}
    />
  );
}
