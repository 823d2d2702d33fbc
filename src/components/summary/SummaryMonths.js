import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { haveOverlap, MONTHS_PER_YEAR } from '../../domain/days';
import { clampValue } from '../../domain/numbers';
import { getPeriodPage } from '../../domain/periods';
import { MonthGrid } from '../charts/MonthGrid';
import { ShadeLegend } from '../charts/ShadeLegend';
import { Text } from '../common/Text';

/** A small calendar for each of the latest twelve months that overlap `range`. */
export function SummaryMonths({ statistics, range }) {
  const { formatDayTitle } = useFormatters();
  const { periods } = getPeriodPage(statistics, {
    granularity: 'monthly',
    pageSize: MONTHS_PER_YEAR,
  });
  const months = periods.filter((month) => haveOverlap(month, range));
  const columnCount = clampValue(Math.ceil(months.length / 2), 2, 4);

  return (
    <>
      <View aria-hidden style={styles.months}>
        {months.map((month) => (
          <View
            key={month.firstDayIndex}
            style={[styles.month, { width: `${99.9 / columnCount}%` }]}
          >
            <Text variant="caption" color="secondaryText" isBold>
              {formatDayTitle(month.firstDayIndex, 'shortMonth')}
            </Text>
            <MonthGrid
              statistics={statistics}
              range={{
                ...month,
                firstDayIndex: Math.max(month.firstDayIndex, range.firstDayIndex),
              }}
              kind="sessions"
            />
          </View>
        ))}
      </View>
      <ShadeLegend />
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  month: { paddingHorizontal: 5 },
});
