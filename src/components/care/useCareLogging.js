import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { findCareConflicts, getCareDueDayIndex } from '../../domain/care';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';
import { useHaptics } from '../../hooks/useHaptics';
import { selectCareSummaries } from '../../store/careSelectors';
import { selectCalendarDayIndex } from '../../store/selectors';

/** Returns a function that adds a record of `kind`, and confirms it in a toast with Undo. */
export function useCareLogging(kind) {
  const { t } = useBrushTranslation();
  const { formatShortDay } = useFormatters();
  const { addCareRecord, deleteCareRecord, setDentistAppointment, showToast } = useActions();
  const careRecords = useAppStore((state) => state.careRecords);
  const reminders = useAppStore((state) => state.reminders);
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const { appointmentDayIndex = null } = useAppStore(selectCareSummaries).dentist_visit;
  const playPulse = useHaptics();

  function undoLogging(recordId) {
    deleteCareRecord(recordId);
    setDentistAppointment(appointmentDayIndex);
  }

  return function logCare({ dayIndex, note }) {
    const { newerRecord } = findCareConflicts(kind, dayIndex, {
      otherRecords: careRecords,
      todayIndex,
    });
    const date = formatShortDay(getCareDueDayIndex(kind, dayIndex, reminders), todayIndex);
    const record = addCareRecord(kind, { dayIndex, note });
    playPulse();
    showToast({
      message: newerRecord ? t('care.addedToPast') : t(`care.${kind}.added`, { date }),
      actions: [{ label: t('common.undo'), onPress: () => undoLogging(record.id) }],
    });
  };
}
