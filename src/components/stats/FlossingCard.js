import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from './StatCard';
import { useBarLabels } from './useBarLabels';
import { useFormatters } from '../../context/LocaleContext';
import { listActivityBars } from '../../domain/activity';
import { DAYS_PER_WEEK } from '../../domain/days';
import { ChartFigure } from '../charts/ChartFigure';
import { TrendChart } from '../charts/TrendChart';
import { CountFigure } from '../common/CountFigure';
import { Figure } from '../common/Figure';

export function FlossingCard({ statistics }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getAxisLabel, getPeriodName } = useBarLabels('weekly');
  const { currentFlossStreak, longestFlossStreak, currentWeek } = statistics;
  const weeks = listActivityBars(statistics, 'weekly');

  return (
    <StatCard statId="flossing">
      <View style={styles.figures}>
        <CountFigure count={currentFlossStreak} unitKey="stats.flossing.currentStreak" />
        <Figure
          value={formatNumber(longestFlossStreak)}
          caption={t('stats.flossing.longestStreak')}
        />
        <Figure
          value={t('common.fraction', { part: currentWeek.flossDayCount, total: DAYS_PER_WEEK })}
          caption={t('stats.flossing.thisWeek')}
        />
      </View>
      <ChartFigure
        caption={t('stats.flossing.axis')}
        summaryItems={weeks.map((week) => `${getPeriodName(week)}: ${week.flossDayCount}`)}
      >
        <TrendChart
          height={116}
          color="floss"
          values={weeks.map((week) => week.flossDayCount)}
          maxValue={DAYS_PER_WEEK}
          xLabels={weeks.map(getAxisLabel)}
          yTicks={[0, 4, DAYS_PER_WEEK].map((value) => ({ value, label: formatNumber(value) }))}
        />
      </ChartFigure>
    </StatCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row' },
});
