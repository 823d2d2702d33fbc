import { useTranslation } from 'react-i18next';

import { SummaryMonths } from '../../components/summary/SummaryMonths';
import { SummarySheet } from '../../components/summary/SummarySheet';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getRangeSinceVisit } from '../../domain/summary';
import { selectCareSummaries } from '../../store/careSelectors';
import { selectCalendarDayIndex } from '../../store/selectors';

export function VisitSummaryScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { lastDayIndex } = useAppStore(selectCareSummaries).dentist_visit;
  const range = getRangeSinceVisit(lastDayIndex, useAppStore(selectCalendarDayIndex));
  return (
    <SummarySheet
      title={t(lastDayIndex === undefined ? 'summary.sixMonthsTitle' : 'summary.sinceVisitTitle')}
      periodName={t('common.range', {
        first: formatDay(range.firstDayIndex),
        last: formatDay(range.lastDayIndex),
      })}
      range={range}
      Days={SummaryMonths}
    />
  );
}
