// An occurrence is one delivery of a daily reminder: `{ kind, dayIndex, minuteOfDay }`, where
// `dayIndex` is the calendar date.
import {
  createLocalDate,
  DAY_MS,
  getSessionWallClockMs,
  getWallClockDayIndex,
  HOUR_MS,
  MINUTE_MS,
} from './days';
import { listSessionsInRange } from './periods';
import { getDaySummary } from './statistics';
import { getTimeOfDaySpan, LATE_DAY_START_HOUR } from './timesOfDay';

const NEARBY_SESSION_MS = HOUR_MS;

function getOccurrenceWallClockMs({ dayIndex, minuteOfDay }) {
  return dayIndex * DAY_MS + minuteOfDay * MINUTE_MS;
}

/** Before 04:00, a morning reminder is early for its date, and any other is late for the day before. */
function getOccurrenceDayStartHour({ kind }) {
  return kind === 'morning' ? 0 : LATE_DAY_START_HOUR;
}

/** Returns the `{ startDate, dayStartHour }` of a session at the time of a brushing `occurrence`. */
export function getOccurrenceStart(occurrence, { dayStartHour }) {
  const isAfterMidnight = occurrence.minuteOfDay < LATE_DAY_START_HOUR * 60;
  return {
    startDate: createLocalDate(occurrence.dayIndex, occurrence.minuteOfDay),
    dayStartHour: isAfterMidnight ? getOccurrenceDayStartHour(occurrence) : dayStartHour,
  };
}

/** Returns the day that an occurrence of the floss reminder asks about. */
export function getFlossOccurrenceDayIndex(occurrence, { dayStartHour }) {
  return getWallClockDayIndex(getOccurrenceWallClockMs(occurrence), dayStartHour);
}

// An evening lasts until 04:00 here, whichever day the session counts toward.
function isCompletedBySession(occurrence, session) {
  const wallClockMs = getOccurrenceWallClockMs(occurrence);
  const sessionMs = getSessionWallClockMs(session);
  const targetDayIndex = getWallClockDayIndex(wallClockMs, getOccurrenceDayStartHour(occurrence));
  const { startMs, endMs } = getTimeOfDaySpan(targetDayIndex, occurrence.kind);
  if (startMs <= sessionMs && sessionMs < endMs) return true;

  // A session at a reminder that is set outside its time of day does not fill that time of day.
  const isSetOutside = wallClockMs < startMs || wallClockMs >= endMs;
  return isSetOutside && Math.abs(wallClockMs - sessionMs) <= NEARBY_SESSION_MS;
}

/** Returns whether the brushing or flossing that `occurrence` asks for is recorded. */
export function isOccurrenceDone(occurrence, statistics) {
  if (occurrence.kind === 'floss') {
    return getDaySummary(statistics, getFlossOccurrenceDayIndex(occurrence, statistics)).isFlossDay;
  }
  const nearbyDays = {
    firstDayIndex: occurrence.dayIndex - 1,
    lastDayIndex: occurrence.dayIndex + 1,
  };
  return listSessionsInRange(statistics, nearbyDays).some(
    (session) => session.completed && isCompletedBySession(occurrence, session),
  );
}
