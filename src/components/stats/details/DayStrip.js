import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { getDayStatus } from '../../../domain/consistency';
import { DAYS_PER_WEEK, listDayIndexes } from '../../../domain/days';
import { shapes } from '../../../styles/layout';
import { Text } from '../../common/Text';

/** A mark per day of the week or month `range`: filled when active, and hollow when it cannot be missed. */
export function DayStrip({ statistics, range }) {
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const isWeek = range.dayCount === DAYS_PER_WEEK;
  const stylesByStatus = {
    active: { backgroundColor: colors.successFill },
    missed: { backgroundColor: colors.track },
    ahead: [styles.hollow, styles.dashed, { borderColor: colors.outline }],
    blank: [styles.hollow, { borderColor: colors.track }],
  };

  return (
    <View aria-hidden style={[styles.strip, isWeek && styles.weekStrip]}>
      {listDayIndexes(range).map((dayIndex) => {
        const status = getDayStatus(statistics, dayIndex);
        return (
          <View
            key={dayIndex}
            testID={`day-${status}`}
            style={[styles.day, stylesByStatus[status]]}
          >
            {isWeek && (
              <Text
                variant="caption"
                color={status === 'active' ? 'onFill' : 'secondaryText'}
                isBold
                allowFontScaling={false}
              >
                {formatDay(dayIndex, 'narrowWeekday')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  weekStrip: { gap: 6 },
  day: { ...shapes.control, flex: 1, height: 32, alignItems: 'center', justifyContent: 'center' },
  hollow: { borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
});
