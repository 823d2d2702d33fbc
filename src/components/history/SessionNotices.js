import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { Notice } from '../common/Notice';

export function IncompleteNotice({ targetSec }) {
  const { t } = useTranslation();
  const { formatCompletionThreshold } = useFormatters();
  const threshold = formatCompletionThreshold(targetSec);
  return <Notice message={t('history.incompleteNotice', { threshold })} />;
}

/** Appears when a start at `minuteOfDay` on the calendar day `dayIndex` counts toward the day before. */
export function PreviousDayNotice({ dayIndex, minuteOfDay }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const dayStartHour = useAppStore((state) => state.preferences.dayStartHour);
  if (minuteOfDay >= dayStartHour * 60) return null;
  const date = formatDay(dayIndex - 1, 'weekdayMonthDay');
  return <Notice icon="moon" message={t('history.previousDayNotice', { date })} />;
}
