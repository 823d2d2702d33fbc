import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from './StatCard';
import { useFormatters } from '../../context/LocaleContext';
import { getConsistency } from '../../domain/consistency';
import { spacing } from '../../styles/layout';
import { FigureRow } from '../common/Figure';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';

function ConsistencyRing({
  title,
  color,
  consistency: { percent, attainablePercent, activeDayCount, dayCount },
}) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const daysText = t('common.daysOfTotal', { part: activeDayCount, count: dayCount });
  return (
    <View
      accessible
      aria-label={[title, formatPercent(percent), daysText].join(', ')}
      style={styles.ring}
    >
      <ProgressRing
        progress={percent / 100}
        hollowProgress={attainablePercent / 100}
        size={96}
        strokeWidth={10}
        color={color}
      >
        <Text variant="heading">{formatPercent(percent)}</Text>
      </ProgressRing>
      <Text isBold isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {daysText}
      </Text>
    </View>
  );
}

export function ConsistencyCard({ statistics }) {
  const { t } = useTranslation();
  const { formatDayTitle } = useFormatters();
  const { currentWeek, monthToDate, todayIndex } = statistics;
  return (
    <StatCard statId="consistency" hasDetail>
      <FigureRow>
        <ConsistencyRing
          title={t('stats.thisWeek')}
          color="accent"
          consistency={getConsistency(statistics, currentWeek, 'weekly')}
        />
        <ConsistencyRing
          title={formatDayTitle(todayIndex, 'month')}
          color="success"
          consistency={getConsistency(statistics, monthToDate, 'monthly')}
        />
      </FigureRow>
    </StatCard>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, alignItems: 'center' },
  title: { marginTop: spacing.sm },
});
