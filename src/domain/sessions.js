import { AREA_COUNT } from './areas';
import {
  getSessionCalendarDayIndex,
  getSessionHour,
  getSessionMinuteOfDay,
  getUtcOffsetMin,
} from './days';
import { LATE_DAY_START_HOUR } from './timesOfDay';

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {string} startedAt An ISO timestamp, as are `createdAt` and `updatedAt`.
 * @property {number} utcOffsetMin The device's offset at `startedAt`, in minutes east of UTC.
 * @property {0 | 4} dayStartHour A start before this hour counts toward the previous day.
 * @property {number} durationSec
 * @property {number} targetSec The plan's target when the session was saved.
 * @property {boolean} completed
 * @property {boolean} flossed
 * @property {number} areasDone 0 unless `source` is 'app'.
 * @property {?string[]} unfinishedAreaIds Skipped or unreached areas, or null when unknown.
 * @property {'app' | 'manual' | 'health'} source 'app' is the timer.
 * @property {?string} healthSampleId
 * @property {string} createdAt
 * @property {string} updatedAt The time of the user's last edit.
 */

const COMPLETION_PERCENT = 80;

/** Returns the shortest `durationSec` that completes a session. */
export function getCompletionThresholdSec(targetSec) {
  return Math.ceil((targetSec * COMPLETION_PERCENT) / 100);
}

export function isCompletedDuration(durationSec, targetSec) {
  return durationSec >= getCompletionThresholdSec(targetSec);
}

/** Returns the fields that store `startDate` together with the device's zone. */
export function createStartFields(startDate) {
  return { startedAt: startDate.toISOString(), utcOffsetMin: getUtcOffsetMin(startDate) };
}

/** Builds a {@link Session}. `startDate` and `now` are Dates. */
export function createSession({
  id,
  source,
  startDate,
  dayStartHour = 0,
  durationSec,
  targetSec,
  unfinishedAreaIds = null,
  flossed = false,
  now,
}) {
  return {
    id,
    ...createStartFields(startDate),
    dayStartHour,
    durationSec,
    targetSec,
    completed: isCompletedDuration(durationSec, targetSec),
    flossed,
    areasDone: unfinishedAreaIds ? AREA_COUNT - unfinishedAreaIds.length : 0,
    unfinishedAreaIds,
    source,
    healthSampleId: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Applies the device's UTC offset to each timer session created at or after `sinceTimestamp`. */
export function correctUtcOffsets(sessions, sinceTimestamp) {
  const sinceMs = Date.parse(sinceTimestamp);
  return sessions.map((session) =>
    session.source === 'app' && Date.parse(session.createdAt) >= sinceMs
      ? { ...session, utcOffsetMin: getUtcOffsetMin(new Date(session.startedAt)) }
      : session,
  );
}

/** Returns a copy of `sessions` in ascending order of start. */
export function sortSessionsByStart(sessions) {
  return [...sessions].sort(
    (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt),
  );
}

/** Returns `sessions` with `changes` applied to those whose id is in `sessionIds`. */
export function editSessions(sessions, { sessionIds, changes, now }) {
  return sessions.map((session) =>
    sessionIds.includes(session.id)
      ? { ...session, ...changes, updatedAt: now.toISOString() }
      : session,
  );
}

/** Returns whether `session` starts from 00:00 to 03:59, so that `dayStartHour` decides its day. */
export function startsAfterMidnight(session) {
  return getSessionHour(session) < LATE_DAY_START_HOUR;
}

/** Returns `unfinishedAreaIds`, which for a version 1 session is known only if all areas are done. */
export function getUnfinishedAreaIds(session) {
  return session.areasDone === AREA_COUNT ? [] : session.unfinishedAreaIds;
}

/** Returns the calendar `dayIndex`, the `minuteOfDay` and the `dayStartHour` of the session's start. */
export function getSessionStart(session) {
  return {
    dayIndex: getSessionCalendarDayIndex(session),
    minuteOfDay: getSessionMinuteOfDay(session),
    dayStartHour: session.dayStartHour,
  };
}
