import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppIconImage } from './AppIconImage';
import { useAppStore } from '../../context/RuntimeContext';
import { selectIconId } from '../../store/selectors';
import { ListRow } from '../common/ListRow';

export function AppIconRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const iconId = useAppStore(selectIconId);
  return (
    <ListRow
      leading={<AppIconImage iconId={iconId} size={40} />}
      title={t('appIcon.title')}
      value={t(`appIcon.names.${iconId}`)}
      onPress={() => navigation.navigate('AppIcon')}
    />
  );
}
