import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CareDayRow } from '../../components/care/CareDayRow';
import { DueDatePreview } from '../../components/care/DueDatePreview';
import { useAppointmentChange } from '../../components/care/useAppointmentChange';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { MAX_APPOINTMENT_LEAD_DAYS } from '../../domain/care';
import { createLocalDate, DAYS_PER_WEEK } from '../../domain/days';
import { CARE_REMINDER_MINUTE_OF_DAY } from '../../domain/reminderSchedule';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectCareSummaries } from '../../store/careSelectors';
import { selectCalendarDayIndex } from '../../store/selectors';

/** Books, moves or cancels the dentist appointment. */
export function AppointmentScreen() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { setReminderEnabled } = useActions();
  const changeAppointment = useAppointmentChange();
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const isReminderEnabled = useAppStore((state) => state.reminders.dentist.enabled);
  // A snapshot, so that a save does not change the form while its sheet closes.
  const [{ appointmentDayIndex = null, lastDayIndex }] = useState(
    useAppStore(selectCareSummaries).dentist_visit,
  );
  const initialDayIndex = Math.max(appointmentDayIndex ?? todayIndex + DAYS_PER_WEEK, todayIndex);
  const [dayIndex, setDayIndex] = useState(initialDayIndex);
  const closeScreen = useDiscardGuard(dayIndex !== initialDayIndex);

  function saveAppointment(nextDayIndex) {
    closeScreen();
    changeAppointment(nextDayIndex);
  }

  return (
    <Screen
      kind="sheet"
      title={t('care.appointment.title')}
      footer={<Button label={t('common.save')} onPress={() => saveAppointment(dayIndex)} />}
    >
      <DueDatePreview kind="dentist_visit" dueDayIndex={dayIndex} />
      <ListGroup>
        <CareDayRow
          title={t('care.form.date')}
          dayIndex={dayIndex}
          minimumDate={createLocalDate(lastDayIndex === todayIndex ? todayIndex + 1 : todayIndex)}
          maximumDate={createLocalDate(todayIndex + MAX_APPOINTMENT_LEAD_DAYS)}
          isInitiallyExpanded
          onChange={setDayIndex}
        />
        <SwitchRow
          icon="notifications"
          title={t('care.appointment.reminder')}
          subtitle={t('care.appointment.reminderHint', {
            time: formatTime(CARE_REMINDER_MINUTE_OF_DAY),
          })}
          isOn={isReminderEnabled}
          onChange={(enabled) => setReminderEnabled('dentist', enabled)}
        />
      </ListGroup>
      {appointmentDayIndex !== null && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('care.appointment.remove')}
          isCompact
          onPress={() => saveAppointment(null)}
        />
      )}
    </Screen>
  );
}
