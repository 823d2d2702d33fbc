import { StyleSheet, View } from 'react-native';

import { useBarLabels } from './useBarLabels';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { CountFigure } from '../common/CountFigure';
import { FadeIn } from '../common/FadeIn';
import { Text } from '../common/Text';

export function BarDetail({ bar, granularity }) {
  const { colors } = useTheme();
  const { getPeriodName } = useBarLabels(granularity);

  return (
    <FadeIn style={[styles.detail, { backgroundColor: colors.accentTint }]}>
      <Text variant="secondary" color="accentText" isBold isCentered>
        {getPeriodName(bar)}
      </Text>
      <View style={styles.figures}>
        <CountFigure count={bar.sessionCount} unitKey="stats.sessionsUnit" />
        <CountFigure count={Math.round(bar.durationSec / 60)} unitKey="stats.minutesUnit" />
        <CountFigure count={bar.flossDayCount} unitKey="stats.flossDaysUnit" />
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  detail: { ...shapes.button, gap: spacing.xs, padding: spacing.md },
  figures: { flexDirection: 'row' },
});
