import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

/** A ListRow for a choice that needs Pro. It opens the Paywall on the example of `featureId`. */
export function LockedRow({ featureId, title, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      label={t('pro.lockedChoice', { name: title })}
      accessory={<Pill icon="lock-closed" label={t('common.pro')} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Paywall', { featureId })}
      {...rowProps}
    />
  );
}
