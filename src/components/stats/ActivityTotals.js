import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Quantity } from './Quantity';
import { useFormatters } from '../../context/LocaleContext';
import { spacing } from '../../styles/layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

function getChangeAppearance(change) {
  if (change > 0) return { direction: 'up', icon: 'caret-up', tone: 'success' };
  if (change < 0) return { direction: 'down', icon: 'caret-down', tone: 'accent' };
  return { direction: 'same', icon: 'remove', tone: 'neutral' };
}

/** The total, average and change of an activity `page`. */
export function ActivityTotals({ page: { total, average, change }, granularity, isCurrentPeriod }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { direction, icon, tone } = getChangeAppearance(change);

  return (
    <View style={styles.row}>
      <View style={styles.totals}>
        <Quantity value={formatNumber(total)} unit={t('stats.sessionsUnit', { count: total })} />
        <Text variant="caption" color="secondaryText">
          {t(`stats.activity.${granularity}.average`, { average: formatNumber(average) })}
        </Text>
      </View>
      {change !== null && (
        <View accessible style={styles.change}>
          <Pill
            tone={tone}
            icon={icon}
            label={t(`stats.activity.change.${direction}`, { difference: Math.abs(change) })}
          />
          <Text variant="caption" color="secondaryText" style={styles.baseline}>
            {t(
              isCurrentPeriod
                ? 'stats.activity.change.runningBaseline'
                : 'stats.activity.change.baseline',
            )}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  totals: { flex: 1 },
  change: { flex: 1, alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.sm },
  baseline: { textAlign: 'right' },
});
