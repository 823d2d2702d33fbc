import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';
import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import {
  DAYS_PER_WEEK,
  formatIsoDate,
  getMonthRange,
  getMonthStartIndex,
  getWeekStartIndex,
  listDayIndexes,
  listRecentDayIndexes,
  parseIsoDate,
} from '../../domain/days';
import { getDaySummary } from '../../domain/statistics';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { PageSwipe } from '../common/PageSwipe';
import { PageSwitcher } from '../common/PageSwitcher';
import { Text } from '../common/Text';

// The library caches its theme and has one global locale. So it only lays out the grid, and our
// components draw everything that depends on the colour scheme or the language.
const CALENDAR_THEME = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

function WeekdayHeader({ firstDay }) {
  const { formatDay } = useFormatters();
  const weekEndIndex = getWeekStartIndex(DAYS_PER_WEEK, firstDay) - 1;
  return (
    <View aria-hidden style={styles.weekdays}>
      {listRecentDayIndexes(weekEndIndex, DAYS_PER_WEEK).map((dayIndex) => (
        <Text
          key={dayIndex}
          variant="caption"
          color="secondaryText"
          isBold
          isCentered
          style={styles.weekday}
        >
          {formatDay(dayIndex, 'narrowWeekday')}
        </Text>
      ))}
    </View>
  );
}

function buildMarkings(statistics, monthStartIndex, selectedDayIndex) {
  const { days, todayIndex } = statistics;
  const entries = listDayIndexes(getMonthRange(monthStartIndex)).map((dayIndex) => {
    const { sessions, completedCount, isFlossDay } = getDaySummary(statistics, dayIndex);
    const marking = {
      dayIndex,
      completedCount,
      isIncomplete: sessions.length > 0 && completedCount === 0,
      isFlossed: isFlossDay,
      isToday: dayIndex === todayIndex,
      isSelected: dayIndex === selectedDayIndex,
      isDisabled: dayIndex > todayIndex && !days.has(dayIndex),
    };
    return [formatIsoDate(dayIndex), marking];
  });
  return Object.fromEntries(entries);
}

/** `view` is `{ monthStartIndex, selectedDayIndex }`, where a null month is the current one. */
export function MonthCalendar({ statistics, view, onViewChange }) {
  const { t } = useTranslation();
  const { formatDayTitle } = useFormatters();
  const { selectedDayIndex } = view;
  const currentMonthStartIndex = getMonthStartIndex(statistics.todayIndex);
  const monthStartIndex =
    view.monthStartIndex ?? getMonthStartIndex(selectedDayIndex ?? statistics.todayIndex);
  const nextMonthStartIndex = getMonthStartIndex(monthStartIndex, 1);
  const paging = {
    previous: {
      label: t('history.previousMonth'),
      onPress: () => showMonth(getMonthStartIndex(monthStartIndex, -1)),
    },
    next: {
      label: t('history.nextMonth'),
      isDisabled:
        nextMonthStartIndex > Math.max(statistics.todayIndex, statistics.dayIndexes.at(-1)),
      onPress: () => showMonth(nextMonthStartIndex),
    },
  };

  function showMonth(startIndex) {
    const isCurrentMonth = startIndex === currentMonthStartIndex;
    onViewChange({ monthStartIndex: isCurrentMonth ? null : startIndex, selectedDayIndex: null });
  }

  function toggleDay({ dateString }) {
    const dayIndex = parseIsoDate(dateString);
    onViewChange({ ...view, selectedDayIndex: dayIndex === selectedDayIndex ? null : dayIndex });
  }

  return (
    <Card style={styles.card}>
      <PageSwitcher {...paging}>
        <Text role="heading" variant="heading" isCentered>
          {formatDayTitle(monthStartIndex, 'monthYear')}
        </Text>
      </PageSwitcher>
      <PageSwipe testID="calendar-swipe" {...paging}>
        <MaxFontScaleContext value={1.15}>
          <Calendar
            key={monthStartIndex}
            current={formatIsoDate(monthStartIndex)}
            firstDay={statistics.firstWeekday}
            markedDates={buildMarkings(statistics, monthStartIndex, selectedDayIndex)}
            hideExtraDays
            theme={CALENDAR_THEME}
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            onDayPress={toggleDay}
          />
        </MaxFontScaleContext>
      </PageSwipe>
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 14 },
  weekdays: { flexDirection: 'row', marginBottom: spacing.xs },
  weekday: { flex: 1 },
});
