import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBarLabels } from './useBarLabels';
import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { FadeIn } from '../common/FadeIn';
import { Figure } from '../common/Figure';
import { Text } from '../common/Text';

export function BarDetail({ bar, granularity }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { getPeriodName } = useBarLabels(granularity);
  const figures = [
    { count: bar.sessionCount, unitKey: 'stats.sessionsUnit' },
    { count: Math.round(bar.durationSec / 60), unitKey: 'stats.minutesUnit' },
    { count: bar.flossDayCount, unitKey: 'stats.flossDaysUnit' },
  ];

  return (
    <FadeIn style={[styles.detail, { backgroundColor: colors.accentTint }]}>
      <Text variant="secondary" color="accentText" isBold isCentered>
        {getPeriodName(bar)}
      </Text>
      <View style={styles.figures}>
        {figures.map(({ count, unitKey }) => (
          <Figure key={unitKey} value={formatNumber(count)} caption={t(unitKey, { count })} />
        ))}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  detail: { ...shapes.button, gap: spacing.xs, padding: spacing.md },
  figures: { flexDirection: 'row' },
});
