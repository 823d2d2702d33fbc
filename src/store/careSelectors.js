import memoizeOne from 'memoize-one';

import { selectCalendarDayIndex } from './selectors';
import { CARE_KINDS, getCareSummary } from '../domain/care';

const getCareSummariesMemoized = memoizeOne((careRecords, reminders, todayIndex) =>
  Object.fromEntries(
    CARE_KINDS.map((kind) => [kind, getCareSummary(kind, { careRecords, reminders, todayIndex })]),
  ),
);

/** Selects the results of getCareSummary, keyed by kind of care. */
export function selectCareSummaries(state) {
  return getCareSummariesMemoized(
    state.careRecords,
    state.reminders,
    selectCalendarDayIndex(state),
  );
}
