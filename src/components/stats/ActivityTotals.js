import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getAverageSessionCount, getSessionCountChange } from '../../domain/activity';
import { containsDay } from '../../domain/days';
import { selectNow } from '../../store/selectors';
import { Pill } from '../common/Pill';
import { Quantity } from '../common/Quantity';
import { Text } from '../common/Text';

const CHANGE_PILLS = {
  1: { direction: 'up', icon: 'caret-up', tone: 'success' },
  0: { direction: 'same', icon: 'remove', tone: 'neutral' },
  [-1]: { direction: 'down', icon: 'caret-down', tone: 'accent' },
};

/** The total, average and change of the sessions on `page`, each with its period. */
export function ActivityTotals({ statistics, page }) {
  const { t } = useTranslation();
  const { formatNumber, formatShortDay } = useFormatters();
  const { firstSessionDayIndex, todayIndex } = statistics;
  const { granularity, pageIndex, range } = page;
  const average = getAverageSessionCount(page);
  const change = getSessionCountChange(statistics, page, useAppStore(selectNow));
  const { direction, ...pillProps } = CHANGE_PILLS[Math.sign(change)];
  const textKey = `stats.activity.${granularity}`;

  function formatUnit() {
    const count = range.sessionCount;
    const isPartial =
      range.firstDayIndex < firstSessionDayIndex && containsDay(range, firstSessionDayIndex);
    if (isPartial)
      return t('stats.activity.totalSince', {
        count,
        date: formatShortDay(firstSessionDayIndex, todayIndex),
      });
    return t(
      granularity === 'daily' && pageIndex === 0
        ? 'stats.activity.totalThisWeek'
        : `${textKey}.total`,
      { count },
    );
  }

  return (
    <View style={styles.totals}>
      <Quantity value={formatNumber(range.sessionCount)} unit={formatUnit()} />
      {average !== null && (
        <Text variant="secondary" isBold>
          {t(`${textKey}.average`, { average: formatNumber(average) })}
        </Text>
      )}
      {change !== null && (
        <View accessible style={styles.change}>
          <Pill
            {...pillProps}
            label={t(`stats.activity.change.${direction}`, { difference: Math.abs(change) })}
          />
          <Text variant="caption" color="secondaryText" style={styles.baseline}>
            {t(`${textKey}.${pageIndex === 0 ? 'runningBaseline' : 'baseline'}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 2 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  baseline: { flex: 1 },
});
