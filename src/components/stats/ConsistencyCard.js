import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from './StatCard';
import { useFormatters } from '../../context/LocaleContext';
import { spacing } from '../../styles/layout';
import { Notice } from '../common/Notice';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function ConsistencyCard({ statistics }) {
  const { t } = useTranslation();
  const { formatDayTitle, formatPercent } = useFormatters();
  const [explainedRingId, setExplainedRingId] = useState(null);
  const rings = [
    {
      id: 'week',
      title: t('stats.thisWeek'),
      color: 'accent',
      percent: statistics.weeklyConsistencyPercent,
      range: statistics.currentWeek,
    },
    {
      id: 'month',
      title: formatDayTitle(statistics.todayIndex, 'month'),
      color: 'success',
      percent: statistics.monthlyConsistencyPercent,
      range: statistics.monthToDate,
    },
  ];
  const explainedRing = rings.find((ring) => ring.id === explainedRingId);
  const getFormulaValues = ({ percent, range }) => ({
    active: range.activeDayCount,
    total: range.dayCount,
    percent: formatPercent(percent),
  });

  return (
    <StatCard statId="consistency">
      <View style={styles.rings}>
        {rings.map((ring) => {
          const daysText = t('stats.consistency.activeDays', {
            active: ring.range.activeDayCount,
            count: ring.range.dayCount,
          });
          return (
            <Touchable
              key={ring.id}
              label={[ring.title, formatPercent(ring.percent), daysText].join(', ')}
              aria-expanded={ring === explainedRing}
              isRepeatable
              onPress={() => setExplainedRingId(ring === explainedRing ? null : ring.id)}
              style={styles.ring}
            >
              <ProgressRing
                progress={ring.percent / 100}
                size={96}
                strokeWidth={10}
                color={ring.color}
              >
                <Text variant="heading">{formatPercent(ring.percent)}</Text>
              </ProgressRing>
              <Text isBold isCentered style={styles.title}>
                {ring.title}
              </Text>
              <Text variant="caption" color="secondaryText" isCentered>
                {daysText}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {explainedRing ? (
        <Notice
          icon="calculator"
          message={t(
            `stats.consistency.formulas.${explainedRing.id}`,
            getFormulaValues(explainedRing),
          )}
        />
      ) : (
        <Text variant="caption" color="secondaryText" isCentered>
          {t('stats.consistency.hint')}
        </Text>
      )}
    </StatCard>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', gap: spacing.md },
  ring: { flex: 1, alignItems: 'center' },
  title: { marginTop: spacing.sm },
});
