import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { Text } from '../common/Text';

function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

export function CalendarLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={t('history.sessions')}>
        <Text variant="caption" isBold>
          {t('history.sessionCount', { sessionCount: 2 })}
        </Text>
      </LegendItem>
      <LegendItem label={t('history.flossed')}>
        <View style={[styles.flossMark, { backgroundColor: colors.floss }]} />
      </LegendItem>
      <LegendItem label={t('history.incomplete')}>
        <View style={[styles.incompleteMark, { borderColor: colors.secondaryText }]} />
      </LegendItem>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flossMark: { ...shapes.capsule, width: 8, height: 8 },
  incompleteMark: { width: 13, height: 13, borderRadius: 4, borderWidth: 2, borderStyle: 'dotted' },
});
