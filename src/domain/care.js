import { addMonths, DAYS_PER_WEEK, DAYS_PER_YEAR, parseIsoDate } from './days';
import { clampValue } from './numbers';

export const CARE_KINDS = ['brush_replaced', 'dentist_visit'];

/** The kind of reminder that holds the interval of each kind of care. */
export const CARE_REMINDER_KINDS = { brush_replaced: 'brush_replace', dentist_visit: 'dentist' };

export const MAX_NOTE_LENGTH = 300;
export const MAX_RECORD_AGE_DAYS = 20 * DAYS_PER_YEAR;
export const MAX_APPOINTMENT_LEAD_DAYS = 3 * DAYS_PER_YEAR;

/** Returns the day on which the care of `kind`, last done on `lastDayIndex`, is next due. */
export function getCareDueDayIndex(kind, lastDayIndex, reminders) {
  if (kind === 'brush_replaced') return lastDayIndex + reminders.brush_replace.intervalDays;
  return addMonths(lastDayIndex, reminders.dentist.intervalMonths);
}

/** Returns a copy of `careRecords` in descending order of date. */
export function sortCareRecords(careRecords) {
  return [...careRecords].sort(
    (first, second) => parseIsoDate(second.date) - parseIsoDate(first.date),
  );
}

// A record after todayIndex comes from a wrong clock.
function findLatestCareRecord(careRecords, kind, todayIndex) {
  return sortCareRecords(careRecords).find(
    (record) => record.kind === kind && parseIsoDate(record.date) <= todayIndex,
  );
}

function getDueStatus(remainingDayCount) {
  if (remainingDayCount < 0) return 'overdue';
  if (remainingDayCount === 0) return 'dueToday';
  return remainingDayCount <= DAYS_PER_WEEK ? 'soon' : 'onTrack';
}

function getDueSummary(kind, { careRecords, reminders, todayIndex }) {
  const latestRecord = findLatestCareRecord(careRecords, kind, todayIndex);
  if (!latestRecord) return { kind, status: 'noDate', needsAttention: false };

  const lastDayIndex = parseIsoDate(latestRecord.date);
  const dueDayIndex = getCareDueDayIndex(kind, lastDayIndex, reminders);
  const remainingDayCount = dueDayIndex - todayIndex;
  const status = getDueStatus(remainingDayCount);
  return {
    kind,
    status,
    needsAttention: status !== 'onTrack',
    latestRecord,
    lastDayIndex,
    dueDayIndex,
    remainingDayCount,
    remainingFraction: clampValue(remainingDayCount / (dueDayIndex - lastDayIndex), 0, 1),
  };
}

/**
 * Describes the care of `kind` on the calendar day `todayIndex`. `status` is 'onTrack', 'soon',
 * 'dueToday' or 'overdue', or 'noDate' when there is no record to derive the dates from. A dentist
 * appointment adds `appointmentDayIndex`, and makes it 'booked', or 'unconfirmed' once it is past.
 */
export function getCareSummary(kind, { dentistAppointment, ...inputs }) {
  const summary = getDueSummary(kind, inputs);
  if (kind !== 'dentist_visit' || !dentistAppointment?.date) return summary;

  const appointmentDayIndex = parseIsoDate(dentistAppointment.date);
  const isVisitLogged = summary.lastDayIndex >= appointmentDayIndex;
  if (isVisitLogged) return summary;

  const remainingDayCount = appointmentDayIndex - inputs.todayIndex;
  return {
    ...summary,
    status: remainingDayCount < 0 ? 'unconfirmed' : 'booked',
    needsAttention: remainingDayCount < 0,
    appointmentDayIndex,
    remainingDayCount,
    remainingFraction: 1,
  };
}

/** Returns the results of getCareSummary, keyed by kind of care. */
export function getCareSummaries(inputs) {
  return Object.fromEntries(CARE_KINDS.map((kind) => [kind, getCareSummary(kind, inputs)]));
}

/**
 * Compares a record of `kind` on `dayIndex` with `otherRecords`. A day holds one record per kind.
 * `newerRecord` is the record that would set the due date instead of this one, or null.
 */
export function findCareConflicts(kind, dayIndex, { otherRecords, todayIndex }) {
  const latestRecord = findLatestCareRecord(otherRecords, kind, todayIndex);
  return {
    isDuplicate: otherRecords.some(
      (record) => record.kind === kind && parseIsoDate(record.date) === dayIndex,
    ),
    newerRecord: latestRecord && parseIsoDate(latestRecord.date) > dayIndex ? latestRecord : null,
  };
}
