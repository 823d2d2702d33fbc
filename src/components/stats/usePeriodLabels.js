import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { selectTodayIndex } from '../../store/selectors';

/** Returns functions that name the periods of `page`, a result of getPeriodPage. */
export function usePeriodLabels({ granularity, range }) {
  const { t } = useTranslation();
  const { formatDay, formatDayRange, formatDayTitle } = useFormatters();
  const todayIndex = useAppStore(selectTodayIndex);

  function formatAxisLabel({ firstDayIndex, status }, periodIndex) {
    if (granularity === 'daily') return formatDay(firstDayIndex, 'shortWeekday');
    if (granularity === 'monthly') return formatDay(firstDayIndex, 'shortMonth');
    if (status === 'running') return t('stats.now');
    // A date is wider than one column.
    return periodIndex % 2 === 1 ? formatDay(firstDayIndex, 'monthDay') : null;
  }

  function formatPeriodName(period) {
    if (granularity === 'daily') return formatDayTitle(period.firstDayIndex, 'weekdayMonthDay');
    if (granularity === 'monthly') return formatDayTitle(period.firstDayIndex, 'monthYear');
    return formatDayRange(period, todayIndex);
  }

  function formatPageName() {
    if (granularity !== 'monthly') return formatDayRange(range, todayIndex);
    return t('common.range', {
      first: formatDay(range.firstDayIndex, 'shortMonthYear'),
      last: formatDay(range.lastDayIndex, 'shortMonthYear'),
    });
  }

  return { formatAxisLabel, formatPeriodName, formatPageName };
}
