import { HOUR_MS, SECOND_MS } from './days';

export const MATCH_TOLERANCE_MS = 60 * SECOND_MS;

function getHourIndex(session) {
  return Math.floor(Date.parse(session.startedAt) / HOUR_MS);
}

function isImportOf(candidate, session) {
  const offsetMs = Date.parse(candidate.startedAt) - Date.parse(session.startedAt);
  const maxOffsetMs = session.durationSec * SECOND_MS + MATCH_TOLERANCE_MS;
  return (
    candidate.source === 'health' && offsetMs >= -MATCH_TOLERANCE_MS && offsetMs <= maxOffsetMs
  );
}

/**
 * Returns a function that lists the elements of `sessions` that duplicate a session. Two sessions are
 * duplicates when one is imported and starts within MATCH_TOLERANCE_MS of any part of the other.
 */
export function createDuplicateFinder(sessions) {
  const sessionsByHour = new Map();
  const listSessionsInHour = (hourIndex) => sessionsByHour.get(hourIndex) ?? [];
  for (const session of sessions) {
    const hourIndex = getHourIndex(session);
    sessionsByHour.set(hourIndex, [...listSessionsInHour(hourIndex), session]);
  }

  return function listDuplicates(session) {
    const hourIndex = getHourIndex(session);
    return [hourIndex, hourIndex - 1, hourIndex + 1]
      .flatMap(listSessionsInHour)
      .filter((other) => isImportOf(session, other) || isImportOf(other, session));
  };
}
