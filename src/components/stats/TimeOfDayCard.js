import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from './StatCard';
import { useFormatters } from '../../context/LocaleContext';
import { getTimeOfDayPattern } from '../../domain/timesOfDay';
import { BarChart } from '../charts/BarChart';
import { ChartFigure } from '../charts/ChartFigure';
import { Figure } from '../common/Figure';
import { Icon, TIME_OF_DAY_ICONS } from '../common/Icon';
import { Text } from '../common/Text';

const LABELLED_HOUR_STEP = 6;

function HourHistogram({ hours }) {
  const { t } = useTranslation();
  const { formatHour, formatNumber } = useFormatters();
  const peakCount = Math.max(...hours.map(({ sessionCount }) => sessionCount));
  return (
    <ChartFigure
      caption={t('stats.timeOfDay.axis')}
      summaryItems={hours
        .filter(({ sessionCount }) => sessionCount > 0)
        .map(({ hour, sessionCount }) => `${formatHour(hour)}: ${formatNumber(sessionCount)}`)}
    >
      <BarChart
        height={116}
        yTicks={[0, peakCount].map((value) => ({ value, label: formatNumber(value) }))}
        bars={hours.map(({ hour, timeOfDay, sessionCount }) => ({
          value: sessionCount,
          color: timeOfDay,
          axisLabel: hour % LABELLED_HOUR_STEP === 0 ? formatHour(hour) : null,
        }))}
      />
    </ChartFigure>
  );
}

function BucketShares({ shares }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.shares}>
      {shares.map(({ timeOfDay, percent }) => (
        <Figure
          key={timeOfDay}
          leading={<Icon name={TIME_OF_DAY_ICONS[timeOfDay]} color={timeOfDay} />}
          value={formatPercent(percent)}
          caption={t(`timesOfDay.${timeOfDay}`)}
        />
      ))}
    </View>
  );
}

export function TimeOfDayCard({ statistics }) {
  const { t } = useTranslation();
  const { formatHour } = useFormatters();
  const pattern = getTimeOfDayPattern(statistics.hourCounts);
  return (
    <StatCard statId="timeOfDay">
      <Text variant="secondary" color="secondaryText">
        {pattern
          ? t('stats.timeOfDay.pattern', { time: formatHour(pattern.peakHour) })
          : t('stats.timeOfDay.empty')}
      </Text>
      {pattern && <HourHistogram hours={pattern.hours} />}
      {pattern && <BucketShares shares={pattern.shares} />}
    </StatCard>
  );
}

const styles = StyleSheet.create({
  shares: { flexDirection: 'row' },
});
