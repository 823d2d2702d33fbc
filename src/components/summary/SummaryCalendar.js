import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getDayStatus } from '../../domain/consistency';
import { containsDay, getWeekStartIndex, listDayIndexes } from '../../domain/days';
import { getDaySummary } from '../../domain/statistics';
import { shapes } from '../../styles/layout';
import { Text } from '../common/Text';

function DayCell({ statistics, dayIndex, dayNumber }) {
  const { colors } = useTheme();
  const { completedCount, isFlossDay } = getDaySummary(statistics, dayIndex);
  const status = getDayStatus(statistics, dayIndex);
  const backgrounds = {
    active: colors.intensity[Math.min(completedCount, 2) - 1],
    missed: colors.track,
  };
  return (
    <View style={[styles.day, { backgroundColor: backgrounds[status] }]}>
      <Text
        variant="caption"
        color={status === 'active' ? 'onAccent' : 'secondaryText'}
        isBold
        size={13}
      >
        {dayNumber}
      </Text>
      {isFlossDay && <View style={[styles.flossMark, { backgroundColor: colors.floss }]} />}
    </View>
  );
}

/** The days of the month `range`, shaded by sessions and marked for floss. */
export function SummaryCalendar({ statistics, range }) {
  const firstDayIndex = getWeekStartIndex(range.firstDayIndex, statistics.firstWeekday);
  return (
    <MaxFontScaleContext value={1.15}>
      <View aria-hidden style={styles.calendar}>
        {listDayIndexes({ ...range, firstDayIndex }).map((dayIndex) => (
          <View key={dayIndex} style={styles.cell}>
            {containsDay(range, dayIndex) && (
              <DayCell
                statistics={statistics}
                dayIndex={dayIndex}
                dayNumber={dayIndex - range.firstDayIndex + 1}
              />
            )}
          </View>
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  calendar: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '14.28%', padding: 2 },
  day: { ...shapes.control, height: 35, alignItems: 'center', justifyContent: 'center' },
  flossMark: { ...shapes.capsule, position: 'absolute', top: 3, right: 3, width: 7, height: 7 },
});
