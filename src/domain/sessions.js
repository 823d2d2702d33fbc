import { AREA_COUNT } from './areas';
import { getUtcOffsetMin } from './days';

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
    startedAt: startDate.toISOString(),
    utcOffsetMin: getUtcOffsetMin(startDate),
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

/** Returns `sessions` with `flossed` set on those whose id is in `sessionIds`. */
export function setSessionsFlossed(sessions, { sessionIds, flossed, now }) {
  return sessions.map((session) =>
    sessionIds.includes(session.id)
      ? { ...session, flossed, updatedAt: now.toISOString() }
      : session,
  );
}

/**
 * Returns the sessions of one day that a day's floss check changes: setting it marks the latest
 * session (a completed one if any), and clearing it unmarks all.
 */
export function getFlossCheckTargets(daySessions, flossed) {
  if (!flossed) return daySessions.filter((session) => session.flossed);
  const completedSessions = daySessions.filter((session) => session.completed);
  const candidates = completedSessions.length > 0 ? completedSessions : daySessions;
  return sortSessionsByStart(candidates).slice(-1);
}
