import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/layout';
import { Text } from '../common/Text';

/** Explains the shades of a MonthGrid of sessions. */
export function ShadeLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="caption" color="secondaryText" style={styles.legendTitle}>
        {t('stats.heatmap.legend')}
      </Text>
      {colors.heatmap.map((color, sessionCount) => (
        <View key={color} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="secondaryText">
            {sessionCount === colors.heatmap.length - 1 ? `${sessionCount}+` : sessionCount}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendTitle: { flex: 1 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
