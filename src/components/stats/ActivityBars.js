import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBarLabels } from './useBarLabels';
import { BarChart } from '../charts/BarChart';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The activity chart, with a control over each bar. It highlights the selected bar, or else today's. */
export function ActivityBars({
  bars,
  granularity,
  todayIndex,
  selectedBarIndex,
  onSelectionChange,
}) {
  const { t } = useTranslation();
  const { getAxisLabel, getPeriodName } = useBarLabels(granularity);
  const isUpcoming = (bar) => bar.firstDayIndex > todayIndex && bar.sessionCount === 0;
  const includesToday = (bar) => bar.firstDayIndex <= todayIndex && todayIndex <= bar.lastDayIndex;
  const highlightedIndex = selectedBarIndex ?? bars.findIndex(includesToday);

  return (
    <View>
      <BarChart
        height={140}
        bars={bars.map((bar, barIndex) => ({
          value: bar.sessionCount,
          color: barIndex === highlightedIndex ? 'accent' : 'mutedBar',
          valueLabel: isUpcoming(bar) ? undefined : String(bar.sessionCount),
          axisLabel: getAxisLabel(bar, barIndex),
        }))}
      />
      {bars.every((bar) => bar.sessionCount === 0) && (
        <Text variant="secondary" color="secondaryText" isCentered style={styles.emptyMessage}>
          {t('stats.activity.empty')}
        </Text>
      )}
      <View style={styles.targets}>
        {bars.map((bar, barIndex) => (
          <Touchable
            key={barIndex}
            label={`${getPeriodName(bar)}: ${t('common.sessionCount', { count: bar.sessionCount })}`}
            aria-selected={barIndex === selectedBarIndex}
            isDisabled={isUpcoming(bar)}
            isRepeatable
            onPress={() => onSelectionChange(barIndex === selectedBarIndex ? null : barIndex)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  target: { flex: 1 },
  emptyMessage: { position: 'absolute', top: '25%', left: 0, right: 0 },
});
