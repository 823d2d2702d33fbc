import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from './StatCard';
import { useFormatters } from '../../context/LocaleContext';
import { spacing } from '../../styles/layout';
import { Flame } from '../artwork/Flame';
import { Icon } from '../common/Icon';
import { Quantity } from '../common/Quantity';
import { Text } from '../common/Text';

function StreakCard({ statId, symbol, run, todayIndex }) {
  const { t } = useTranslation();
  const { formatDayRange, formatNumber } = useFormatters();
  return (
    <StatCard statId={statId} isHalfWidth>
      <Quantity
        leading={symbol}
        label={t('common.dayCount', { count: run.dayCount })}
        value={formatNumber(run.dayCount)}
        unit={t('stats.daysUnit', { count: run.dayCount })}
      />
      <Text variant="caption" color="secondaryText">
        {run.dayCount > 0 ? formatDayRange(run, todayIndex) : t('stats.noStreak')}
      </Text>
    </StatCard>
  );
}

export function StreakCards({ statistics: { currentStreak, streakRuns, todayIndex } }) {
  return (
    <View style={styles.row}>
      <StreakCard
        statId="currentStreak"
        symbol={<Flame size={26} isActive={currentStreak > 0} />}
        run={streakRuns.current}
        todayIndex={todayIndex}
      />
      <StreakCard
        statId="longestStreak"
        symbol={<Icon name="trophy" size={24} color="accent" />}
        run={streakRuns.longest}
        todayIndex={todayIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
