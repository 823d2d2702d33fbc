import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/RuntimeContext';
import { selectIsHealthSyncActive, selectIsPro } from '../../store/selectors';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

export function HealthRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppStore(selectIsPro);
  const isSyncActive = useAppStore(selectIsHealthSyncActive);
  const title = t('health.title');

  if (!isPro) {
    return (
      <ListRow
        icon="heart"
        title={title}
        label={`${title}, ${t('common.pro')}`}
        accessory={<Pill label={t('common.pro')} />}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  return (
    <ListRow
      icon="heart"
      title={title}
      value={t(isSyncActive ? 'health.on' : 'health.off')}
      onPress={() => navigation.navigate('HealthSettings')}
    />
  );
}
