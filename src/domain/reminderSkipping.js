import {
  DAY_MS,
  getSessionHour,
  getSessionWallClockMs,
  getWallClockDayIndex,
  getWallClockHour,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from './days';
import { TARGET_SEC_RANGE } from './plan';
import { getTimeOfDay, LATE_DAY_START_HOUR } from './timesOfDay';

const RECENT_SESSION_MS = HOUR_MS;

// The longest session, plus a margin for the lead-in.
const MAX_TIMER_RUN_MS = TARGET_SEC_RANGE.maximum * SECOND_MS + MINUTE_MS;

/**
 * Returns whether the completed `session` makes one occurrence of a brushing reminder unnecessary.
 * An evening lasts until morning here, whichever day `dayStartHour` counts its sessions toward.
 */
export function isFulfilledBySession({ kind, dayIndex, minuteOfDay }, session) {
  const wallClockMs = dayIndex * DAY_MS + minuteOfDay * MINUTE_MS;
  // Before 04:00, a morning reminder is early for its date and any other is late for the day before.
  const targetDayIndex =
    kind === 'morning' ? dayIndex : getWallClockDayIndex(wallClockMs, LATE_DAY_START_HOUR);
  const isInTargetBucket =
    getWallClockDayIndex(getSessionWallClockMs(session), LATE_DAY_START_HOUR) === targetDayIndex &&
    getTimeOfDay(getSessionHour(session)) === kind;
  if (isInTargetBucket) return true;

  // Brushing just before a reminder that is set outside its bucket does not fill that bucket.
  const isSetOutsideBucket = getTimeOfDay(getWallClockHour(wallClockMs)) !== kind;
  const elapsedMs = wallClockMs - getSessionWallClockMs(session);
  return isSetOutsideBucket && elapsedMs >= 0 && elapsedMs <= RECENT_SESSION_MS;
}

/** Returns whether a timer that is running at `now` can still be running at `occurrence`. */
export function canInterruptTimer(occurrence, now) {
  return occurrence.timestampMs - now.getTime() <= MAX_TIMER_RUN_MS;
}
