import { useTranslation } from 'react-i18next';

import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { useAppStore } from '../../context/RuntimeContext';
import { createLocalDate, getDayIndex } from '../../domain/days';
import { selectCalendarDayIndex } from '../../store/selectors';
import { DateTimeRow } from '../common/DateTimeRow';

/** Edits the day, today at the latest, on which the draft's care of `kind` was last done. */
export function CareDateRow({ kind, ...rowProps }) {
  const { t } = useTranslation();
  const { draft, setCareDayIndex } = useOnboardingDraft();
  const todayIndex = useAppStore(selectCalendarDayIndex);
  return (
    <DateTimeRow
      icon="calendar"
      title={t(`onboarding.care.lastDate.${kind}`)}
      mode="date"
      value={createLocalDate(draft.careDayIndexes[kind])}
      maximumDate={createLocalDate(todayIndex)}
      onChange={(date) => setCareDayIndex(kind, getDayIndex(date))}
      {...rowProps}
    />
  );
}
