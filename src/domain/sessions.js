import { getUtcOffsetMin } from './days';

const COMPLETION_PERCENT = 80;

/** Returns the shortest `durationSec` that completes a session. */
export function getCompletionThresholdSec(targetSec) {
  return Math.ceil((targetSec * COMPLETION_PERCENT) / 100);
}

export function isCompletedDuration(durationSec, targetSec) {
  return durationSec >= getCompletionThresholdSec(targetSec);
}

/** Builds a session record. `startDate` and `now` are Dates. Only the timer knows `areasDone`. */
export function createSession({
  id,
  source,
  startDate,
  durationSec,
  targetSec,
  areasDone = 0,
  flossed = false,
  now,
}) {
  return {
    id,
    startedAt: startDate.toISOString(),
    utcOffsetMin: getUtcOffsetMin(startDate),
    durationSec,
    targetSec,
    completed: isCompletedDuration(durationSec, targetSec),
    flossed,
    areasDone,
    source,
    healthSampleId: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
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
