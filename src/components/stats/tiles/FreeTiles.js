import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountTile } from './StatTile';
import { MONTHS_PER_YEAR } from '../../../domain/days';
import { getPeriodPage } from '../../../domain/periods';
import { Flame } from '../../artwork/Flame';
import { MiniBars } from '../../charts/MiniBars';
import { MonthGrid } from '../../charts/MonthGrid';
import { IconDisc } from '../../common/IconDisc';

export function CurrentStreakTile({ statId, statistics: { currentStreak } }) {
  return (
    <CountTile statId={statId} count={currentStreak} unitKey="stats.daysUnit">
      <Flame size={36} isActive={currentStreak > 0} />
    </CountTile>
  );
}

export function LongestStreakTile({ statId, statistics }) {
  return (
    <CountTile statId={statId} count={statistics.longestStreak} unitKey="stats.daysUnit">
      <IconDisc icon="trophy" size={36} />
    </CountTile>
  );
}

export function ActivityTile({ statId, statistics }) {
  const { t } = useTranslation();
  const days = getPeriodPage(statistics, { granularity: 'daily' }).periods;
  return (
    <CountTile
      statId={statId}
      title={t('stats.thisWeek')}
      count={statistics.currentWeek.sessionCount}
      unitKey="stats.sessionsUnit"
    >
      <MiniBars
        barWidth={6}
        bars={days.map((day) => ({ value: day.sessionCount, color: 'accent' }))}
      />
    </CountTile>
  );
}

export function HeatmapTile({ statId, statistics }) {
  const { range, periods } = getPeriodPage(statistics, {
    granularity: 'monthly',
    pageSize: MONTHS_PER_YEAR,
  });
  return (
    <CountTile statId={statId} count={range.activeDayCount} unitKey="stats.activeDaysUnit">
      <View style={styles.month}>
        <MonthGrid statistics={statistics} range={periods.at(-1)} kind="sessions" />
      </View>
    </CountTile>
  );
}

const styles = StyleSheet.create({
  month: { width: 44 },
});
