import memoizeOne from 'memoize-one';

import { selectCalendarDayIndex } from './selectors';
import { getCareSummaries } from '../domain/care';

const getCareSummariesMemoized = memoizeOne(
  (careRecords, dentistAppointment, reminders, todayIndex) =>
    getCareSummaries({ careRecords, dentistAppointment, reminders, todayIndex }),
);

export function selectCareSummaries(state) {
  return getCareSummariesMemoized(
    state.careRecords,
    state.dentistAppointment,
    state.reminders,
    selectCalendarDayIndex(state),
  );
}
