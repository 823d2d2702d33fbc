import { useTranslation } from 'react-i18next';

import { useActions, useAppStore } from '../../context/RuntimeContext';
import { selectCareSummaries } from '../../store/careSelectors';

/** Returns a function that books a day, or removes the appointment for null, and offers Undo. */
export function useAppointmentChange() {
  const { t } = useTranslation();
  const { setDentistAppointment, showToast } = useActions();
  const { appointmentDayIndex = null } = useAppStore(selectCareSummaries).dentist_visit;

  return function changeAppointment(dayIndex) {
    setDentistAppointment(dayIndex);
    showToast({
      message: t(dayIndex === null ? 'care.appointment.removed' : 'care.appointment.saved'),
      actions: [
        { label: t('common.undo'), onPress: () => setDentistAppointment(appointmentDayIndex) },
      ],
    });
  };
}
