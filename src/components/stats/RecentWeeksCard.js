import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STAT_DETAILS } from './details/statDetails';
import { StatCard } from './StatCard';
import { getPeriodPage } from '../../domain/periods';
import { spacing } from '../../styles/layout';
import { Text } from '../common/Text';

/** The card of a Pro statistic, with the chart of its detail screen for the latest weeks. */
export function RecentWeeksCard({ statId, statistics }) {
  const { t } = useTranslation();
  const { Chart } = STAT_DETAILS[statId];
  return (
    <StatCard statId={statId} hasDetail>
      <Text variant="caption" color="secondaryText" style={styles.period}>
        {t(`stats.${statId}.recentWeeks`)}
      </Text>
      <Chart
        statistics={statistics}
        view={{ page: getPeriodPage(statistics, { granularity: 'weekly' }) }}
      />
    </StatCard>
  );
}

const styles = StyleSheet.create({
  period: { marginTop: -spacing.md },
});
