import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { spacing } from '../../styles/layout';
import { Flame } from '../artwork/Flame';
import { Text } from '../common/Text';

export function StreakCount({ streak }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View accessible aria-label={t('common.streakCount', { count: streak })} style={styles.row}>
      <Flame size={42} isActive={streak > 0} />
      <Text variant="display">{formatNumber(streak)}</Text>
      <Text variant="heading" style={styles.unit}>
        {t('common.streakUnit', { count: streak })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  unit: { alignSelf: 'flex-end', marginBottom: 7 },
});
