import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { haveOverlap, MONTHS_PER_YEAR } from '../../domain/days';
import { getPeriodPage } from '../../domain/periods';
import { MonthGrid } from '../charts/MonthGrid';
import { Text } from '../common/Text';

/** A small calendar for each of the latest twelve months that overlap `range`. */
export function SummaryMonths({ statistics, range }) {
  const { formatDayTitle } = useFormatters();
  const { periods } = getPeriodPage(statistics, {
    granularity: 'monthly',
    pageSize: MONTHS_PER_YEAR,
  });
  const months = periods.filter((month) => haveOverlap(month, range));

  return (
    <View aria-hidden style={styles.months}>
      {months.map((month) => (
        <View
          key={month.firstDayIndex}
          style={[styles.month, months.length <= 6 && styles.largeMonth]}
        >
          <Text variant="caption" color="secondaryText" isBold>
            {formatDayTitle(month.firstDayIndex, 'shortMonth')}
          </Text>
          <MonthGrid
            statistics={statistics}
            range={{ ...month, firstDayIndex: Math.max(month.firstDayIndex, range.firstDayIndex) }}
            kind="sessions"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  month: { width: '25%', paddingHorizontal: 5 },
  largeMonth: { width: '33.3%' },
});
