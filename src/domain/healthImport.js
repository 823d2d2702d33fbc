import moment from 'moment';

import { SECOND_MS } from './days';
import { createDuplicateFinder, MATCH_TOLERANCE_MS } from './sessionMatching';
import { createSession } from './sessions';

const IMPORT_YEAR_COUNT = 2;
const IMPORT_RANGE_COUNT = 8;

// An event that another app left running for hours would distort the average duration.
const MAX_IMPORTED_DURATION_SEC = 600;

function getImportStartMs(now) {
  return moment(now).subtract(IMPORT_YEAR_COUNT, 'years').valueOf();
}

/** Splits the import period into consecutive `{ sinceDate, untilDate }`, one per progress step. */
export function listImportRanges(now) {
  const startMs = getImportStartMs(now);
  const rangeMs = (now.getTime() - startMs) / IMPORT_RANGE_COUNT;
  return Array.from({ length: IMPORT_RANGE_COUNT }, (_, rangeIndex) => ({
    sinceDate: new Date(startMs + rangeIndex * rangeMs),
    untilDate: new Date(startMs + (rangeIndex + 1) * rangeMs),
  }));
}

/** Returns the timestamps in `deletedStarts` that an import at or after `now` can still match. */
export function pruneDeletedStarts(deletedStarts, now) {
  const earliestMs = getImportStartMs(now) - MATCH_TOLERANCE_MS;
  return deletedStarts.filter((startedAt) => Date.parse(startedAt) >= earliestMs);
}

/**
 * Joins samples that overlap or are at most MATCH_TOLERANCE_MS apart, as a paused electric brush
 * writes them. `coveredMs` excludes the gaps, and counts an overlap once.
 */
function joinSamples(samples) {
  const events = [];
  for (const sample of [...samples].sort((first, second) => first.startDate - second.startDate)) {
    const startMs = sample.startDate.getTime();
    const endMs = sample.endDate.getTime();
    const isContinuation = startMs - events.at(-1)?.endMs <= MATCH_TOLERANCE_MS;
    if (!isContinuation) events.push({ sampleIds: [], startMs, endMs: startMs, coveredMs: 0 });

    const event = events.at(-1);
    event.sampleIds.push(sample.id);
    event.coveredMs += Math.max(endMs - Math.max(startMs, event.endMs), 0);
    event.endMs = Math.max(event.endMs, endMs);
  }
  return events;
}

/** An imported session is completed whatever its duration. */
function createImportedSession({ sampleIds, startMs, coveredMs }, { createId, ...fields }) {
  const durationSec = Math.min(Math.round(coveredMs / SECOND_MS), MAX_IMPORTED_DURATION_SEC);
  return {
    ...createSession({
      ...fields,
      id: createId(),
      source: 'health',
      startDate: new Date(startMs),
      durationSec,
    }),
    completed: true,
    healthSampleId: sampleIds[0],
  };
}

/**
 * Converts `samples` to `newSessions`. `duplicateCount` counts the events that match one of `sessions`,
 * and `deletedCount` those that match one of `deletedStarts`. `sessionOptions` is
 * `{ createId, dayStartHour, targetSec, now }`.
 */
export function convertSamples(samples, { sessions, deletedStarts, ...sessionOptions }) {
  const knownSampleIds = new Set(sessions.map((session) => session.healthSampleId));
  const listDuplicates = createDuplicateFinder(sessions);
  // The duration of a deleted session is not stored, so targetSec substitutes for it.
  const listDeletions = createDuplicateFinder(
    deletedStarts.map((startedAt) => ({ startedAt, durationSec: sessionOptions.targetSec })),
  );
  const result = { newSessions: [], duplicateCount: 0, deletedCount: 0 };

  for (const event of joinSamples(samples)) {
    const session = createImportedSession(event, sessionOptions);
    const hasKnownSample = event.sampleIds.some((id) => knownSampleIds.has(id));
    if (hasKnownSample || listDuplicates(session).length > 0) result.duplicateCount += 1;
    else if (listDeletions(session).length > 0) result.deletedCount += 1;
    else result.newSessions.push(session);
  }
  return result;
}
