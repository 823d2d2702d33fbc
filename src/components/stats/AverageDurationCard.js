import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Quantity } from './Quantity';
import { StatCard } from './StatCard';
import { useBarLabels } from './useBarLabels';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getAverageDurationSec, listActivityBars } from '../../domain/activity';
import { spacing } from '../../styles/layout';
import { BarChart } from '../charts/BarChart';
import { ChartFigure } from '../charts/ChartFigure';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

function TargetComparison({ averageSec, targetSec }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  return (
    <View style={styles.comparison}>
      <Quantity
        value={formatDuration(averageSec)}
        unit={t('stats.averageDuration.target', { duration: formatDuration(targetSec) })}
        label={formatSpokenDuration(averageSec)}
      />
      {averageSec >= targetSec ? (
        <Pill tone="success" icon="checkmark-circle" label={t('stats.averageDuration.onTarget')} />
      ) : (
        <Pill label={t('stats.averageDuration.short', { count: targetSec - averageSec })} />
      )}
    </View>
  );
}

function WeeklyDurations({ weeks, targetSec }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const { getAxisLabel, getPeriodName } = useBarLabels('weekly');
  const averages = weeks.map((week) => getAverageDurationSec([week]));
  return (
    <ChartFigure
      caption={t('stats.averageDuration.axis')}
      summaryItems={weeks.map(
        (week, weekIndex) => `${getPeriodName(week)}: ${formatSpokenDuration(averages[weekIndex])}`,
      )}
    >
      <BarChart
        height={108}
        yTicks={[0, Math.round(targetSec / 2), targetSec].map((value) => ({
          value,
          label: formatDuration(value),
        }))}
        bars={weeks.map((week, weekIndex) => ({
          value: averages[weekIndex],
          color: weekIndex === weeks.length - 1 ? 'accent' : 'mutedBar',
          axisLabel: getAxisLabel(week, weekIndex),
        }))}
      />
    </ChartFigure>
  );
}

export function AverageDurationCard({ statistics }) {
  const { t } = useTranslation();
  const targetSec = useAppStore((state) => state.plan.targetSec);
  const weeks = listActivityBars(statistics, 'weekly');
  const averageSec = getAverageDurationSec(weeks);

  return (
    <StatCard statId="averageDuration">
      {averageSec > 0 ? (
        <>
          <TargetComparison averageSec={averageSec} targetSec={targetSec} />
          <WeeklyDurations weeks={weeks} targetSec={targetSec} />
        </>
      ) : (
        <Text variant="secondary" color="secondaryText">
          {t('stats.averageDuration.empty')}
        </Text>
      )}
    </StatCard>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
