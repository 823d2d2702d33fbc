import { addMonths, DAYS_PER_WEEK, parseIsoDate } from './days';
import { clampValue } from './numbers';

export const CARE_KINDS = ['brush_replaced', 'dentist_visit'];

/** The kind of reminder that holds the interval of each kind of care. */
export const CARE_REMINDER_KINDS = { brush_replaced: 'brush_replace', dentist_visit: 'dentist' };

export const MAX_NOTE_LENGTH = 300;
export const MAX_RECORD_AGE_DAYS = 20 * 365;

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

function findLatestCareRecord(careRecords, kind) {
  return sortCareRecords(careRecords).find((record) => record.kind === kind) ?? null;
}

function getDueStatus(remainingDayCount) {
  if (remainingDayCount < 0) return 'overdue';
  if (remainingDayCount === 0) return 'dueToday';
  return remainingDayCount <= DAYS_PER_WEEK ? 'soon' : 'onTrack';
}

/**
 * Describes the care of `kind` on the calendar day `todayIndex`. `status` is 'onTrack', 'soon',
 * 'dueToday' or 'overdue', or 'noDate' when there is no record to derive the other fields from.
 */
export function getCareSummary(kind, { careRecords, reminders, todayIndex }) {
  const latestRecord = findLatestCareRecord(careRecords, kind);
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
 * Compares a record of `kind` on `dayIndex` with `otherRecords`. A day holds one record per kind.
 * `newerRecord` is the record that would set the due date instead of this one, or null.
 */
export function findCareConflicts(kind, dayIndex, otherRecords) {
  const latestRecord = findLatestCareRecord(otherRecords, kind);
  return {
    isDuplicate: otherRecords.some(
      (record) => record.kind === kind && parseIsoDate(record.date) === dayIndex,
    ),
    newerRecord: latestRecord && parseIsoDate(latestRecord.date) > dayIndex ? latestRecord : null,
  };
}
