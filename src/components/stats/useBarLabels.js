import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { selectTodayIndex } from '../../store/selectors';

/** Returns functions that name the results of listActivityBars for `granularity`. */
export function useBarLabels(granularity) {
  const { formatDay, formatDayRange } = useFormatters();
  const todayIndex = useAppStore(selectTodayIndex);

  return {
    getAxisLabel({ firstDayIndex }, barIndex) {
      if (granularity === 'daily') return formatDay(firstDayIndex, 'shortWeekday');
      if (granularity === 'monthly') return formatDay(firstDayIndex, 'shortMonth');
      // A date is wider than one column.
      return barIndex % 2 === 1 ? formatDay(firstDayIndex, 'monthDay') : null;
    },

    getPeriodName(bar) {
      if (granularity === 'daily') return formatDay(bar.firstDayIndex, 'weekdayMonthDay');
      if (granularity === 'monthly') return formatDay(bar.firstDayIndex, 'monthYear');
      return formatDayRange(bar, todayIndex);
    },
  };
}
