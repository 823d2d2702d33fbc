import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCalendar } from '../../components/summary/SummaryCalendar';
import { SummarySheet } from '../../components/summary/SummarySheet';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { formatIsoDate, getMonthRange } from '../../domain/days';
import { findRecentlyEndedMonth, getMonthHighlight } from '../../domain/summary';
import { selectStatistics } from '../../store/selectors';

export function MonthSummaryScreen({ route }) {
  const { t } = useTranslation();
  const { formatDay, formatDayTitle } = useFormatters();
  const { updateInstallation } = useActions();
  const statistics = useAppStore(selectStatistics);
  const { monthStartIndex } = route.params;
  const range = getMonthRange(monthStartIndex);
  const isRecentlyEnded = findRecentlyEndedMonth(statistics)?.firstDayIndex === monthStartIndex;

  useEffect(() => {
    if (isRecentlyEnded) updateInstallation({ openedSummaryDate: formatIsoDate(monthStartIndex) });
  }, [isRecentlyEnded, monthStartIndex, updateInstallation]);

  return (
    <SummarySheet
      title={t('summary.monthTitle', { month: formatDay(monthStartIndex, 'month') })}
      periodName={formatDayTitle(monthStartIndex, 'monthYear')}
      range={range}
      highlightId={getMonthHighlight(statistics, range)}
      Days={SummaryCalendar}
    />
  );
}
