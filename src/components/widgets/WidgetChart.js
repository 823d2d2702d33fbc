import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { Text } from '../common/Text';

function Bar({ bar: { heightFraction, isToday, countLabel, weekdayLabel, spokenLabel } }) {
  const { colors } = useTheme();
  const labelColor = isToday ? 'accentText' : 'secondaryText';
  const fillColor = isToday ? colors.accent : colors.mutedBar;
  return (
    <View accessible aria-label={spokenLabel} style={styles.column}>
      <View style={styles.plot}>
        <Text variant="caption" color={labelColor} isBold>
          {countLabel}
        </Text>
        <View
          style={[
            styles.fill,
            {
              height: `${heightFraction * 100}%`,
              backgroundColor: heightFraction > 0 ? fillColor : colors.track,
            },
          ]}
        />
      </View>
      <Text variant="caption" color={labelColor} isBold isCentered>
        {weekdayLabel}
      </Text>
    </View>
  );
}

export function WidgetChart({ chart: { title, emptyMessage, bars } }) {
  return (
    <View style={styles.chart}>
      <Text variant="secondary" isBold>
        {title}
      </Text>
      {bars.length > 0 ? (
        <View style={styles.bars}>
          {bars.map((bar) => (
            <Bar key={bar.spokenLabel} bar={bar} />
          ))}
        </View>
      ) : (
        <View style={styles.empty}>
          <Mascot mood="sleep" size={72} />
          <Text variant="caption" color="secondaryText" isBold isCentered>
            {emptyMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1 },
  bars: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs },
  // The margin holds the count above a bar of full height.
  plot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, marginTop: 26 },
  fill: { width: 26, minHeight: spacing.xs, borderRadius: spacing.sm },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
