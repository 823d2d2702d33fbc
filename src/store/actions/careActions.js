import { formatIsoDate } from '../../domain/days';

function createRecordFields({ dayIndex, note }) {
  return { date: formatIsoDate(dayIndex), note: note?.trim() || null };
}

export function createCareActions({ store, services }) {
  return {
    /** Returns the new record. A visit on or after the dentist appointment also removes that. */
    addCareRecord(kind, { dayIndex, note }) {
      const record = { id: services.createId(), kind, ...createRecordFields({ dayIndex, note }) };
      const { careRecords, dentistAppointment } = store.getState();
      const endsAppointment =
        kind === 'dentist_visit' &&
        dentistAppointment.date !== null &&
        record.date >= dentistAppointment.date;
      store.setState({
        careRecords: [...careRecords, record],
        dentistAppointment: endsAppointment ? { date: null } : dentistAppointment,
      });
      return record;
    },

    updateCareRecord(recordId, { dayIndex, note }) {
      const fields = createRecordFields({ dayIndex, note });
      store.setState(({ careRecords }) => ({
        careRecords: careRecords.map((record) =>
          record.id === recordId ? { id: record.id, kind: record.kind, ...fields } : record,
        ),
      }));
    },

    /** Books the appointment on `dayIndex`, or removes it when `dayIndex` is null. */
    setDentistAppointment(dayIndex) {
      store.setState({
        dentistAppointment: { date: dayIndex === null ? null : formatIsoDate(dayIndex) },
      });
    },

    deleteCareRecord(recordId) {
      store.setState(({ careRecords }) => ({
        careRecords: careRecords.filter((record) => record.id !== recordId),
      }));
    },
  };
}
