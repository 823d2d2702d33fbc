import { useFormatters } from '../../context/LocaleContext';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { useAppStore } from '../../context/RuntimeContext';
import { CARE_REMINDER_KINDS, getCareDueDayIndex } from '../../domain/care';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';
import { selectCalendarDayIndex } from '../../store/selectors';
import { ListRow } from '../common/ListRow';
import { REMINDER_ICONS } from '../reminders/reminderIcons';

/** A ListRow whose value is the day on which the draft's care of `kind` is next due. */
export function CareDueRow({ kind, ...rowProps }) {
  const { t } = useBrushTranslation();
  const { formatRelativeDay } = useFormatters();
  const { draft } = useOnboardingDraft();
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const reminderKind = CARE_REMINDER_KINDS[kind];

  function formatDueDay() {
    const lastDayIndex = draft.careDayIndexes[kind];
    if (lastDayIndex === null) return t('onboarding.review.noDate');
    const dueDayIndex = getCareDueDayIndex(kind, lastDayIndex, draft.reminders);
    if (dueDayIndex < todayIndex) return t('care.status.overdue');
    return formatRelativeDay(dueDayIndex, todayIndex);
  }

  return (
    <ListRow
      icon={REMINDER_ICONS[reminderKind]}
      title={t(`reminders.${reminderKind}.title`)}
      value={formatDueDay()}
      {...rowProps}
    />
  );
}
