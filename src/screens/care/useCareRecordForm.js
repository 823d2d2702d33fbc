import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCareLogging } from '../../components/care/useCareLogging';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { findCareConflicts, getCareSummary } from '../../domain/care';
import { formatIsoDate, parseIsoDate } from '../../domain/days';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectCalendarDayIndex } from '../../store/selectors';

/** Edits the record `recordId` or, without one, a new record of `kind` dated `daysAgo`. */
export function useCareRecordForm({ kind, recordId, daysAgo = 0 }) {
  const { t } = useTranslation();
  const { deleteCareRecord, showToast, updateCareRecord } = useActions();
  const confirmAction = useConfirmation();
  const logCare = useCareLogging(kind);
  const reminders = useAppStore((state) => state.reminders);
  const todayIndex = useAppStore(selectCalendarDayIndex);

  // A snapshot, so that a save or a delete does not change the form while its sheet closes.
  const [careRecords] = useState(useAppStore((state) => state.careRecords));
  const record = careRecords.find(({ id }) => id === recordId);
  const otherRecords = careRecords.filter(({ id }) => id !== recordId);
  const initialDayIndex = record ? parseIsoDate(record.date) : todayIndex - daysAgo;
  const initialNote = record?.note ?? '';

  const [dayIndex, setDayIndex] = useState(initialDayIndex);
  const [note, setNote] = useState(initialNote);
  const closeScreen = useDiscardGuard(dayIndex !== initialDayIndex || note.trim() !== initialNote);
  const isStoredDate = Boolean(record) && dayIndex === initialDayIndex;
  const conflicts = findCareConflicts(kind, dayIndex, {
    otherRecords: isStoredDate ? [] : otherRecords,
    todayIndex,
  });

  const editedRecords = [...otherRecords, { kind, date: formatIsoDate(dayIndex) }];
  const { dueDayIndex } = getCareSummary(kind, {
    careRecords: editedRecords,
    reminders,
    todayIndex,
  });

  function saveRecord() {
    closeScreen();
    if (record) {
      updateCareRecord(recordId, { dayIndex, note });
      showToast({ message: t('care.form.updated') });
    } else {
      logCare({ dayIndex, note });
    }
  }

  async function deleteRecord() {
    const isConfirmed = await confirmAction({
      title: t('care.form.deleteTitle'),
      message: t('care.form.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    deleteCareRecord(recordId);
    showToast({ message: t('care.form.deleted') });
    closeScreen();
  }

  return {
    dayIndex,
    dueDayIndex,
    note,
    ...conflicts,
    setDayIndex,
    setNote,
    saveRecord,
    deleteRecord,
  };
}
