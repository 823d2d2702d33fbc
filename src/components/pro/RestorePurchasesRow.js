import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useActions } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { ListRow } from '../common/ListRow';

export function RestorePurchasesRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { restorePurchases, showToast } = useActions();
  const [isRestoring, setIsRestoring] = useState(false);

  async function handlePress() {
    setIsRestoring(true);
    const status = await restorePurchases();
    setIsRestoring(false);
    showToast({ message: t(`pro.restore.${status}`) });
  }

  return (
    <ListRow
      icon="refresh"
      title={t('pro.restore.title')}
      accessory={isRestoring && <ActivityIndicator color={colors.accentText} />}
      aria-busy={isRestoring}
      isDisabled={isRestoring}
      hasChevron={false}
      onPress={handlePress}
    />
  );
}
