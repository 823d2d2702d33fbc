import moment from 'moment';

import { SECOND_MS } from './days';
import { createSession } from './sessions';

const IMPORT_YEAR_COUNT = 2;
const IMPORT_RANGE_COUNT = 8;
export const DUPLICATE_TOLERANCE_MS = 60 * SECOND_MS;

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
  const earliestMs = getImportStartMs(now) - DUPLICATE_TOLERANCE_MS;
  return deletedStarts.filter((startedAt) => Date.parse(startedAt) >= earliestMs);
}

function parseAndSortTimestamps(timestamps) {
  // A typed array sorts numerically, with no comparator call per pair.
  return new Float64Array(timestamps.map(Date.parse)).sort();
}

/** Binary-searches `sortedStartsMs` for a value within DUPLICATE_TOLERANCE_MS of `startMs`. */
function hasMatchingStart(sortedStartsMs, startMs) {
  let lowIndex = 0;
  let highIndex = sortedStartsMs.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const differenceMs = sortedStartsMs[middleIndex] - startMs;
    if (Math.abs(differenceMs) <= DUPLICATE_TOLERANCE_MS) return true;
    if (differenceMs < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex - 1;
  }
  return false;
}

/**
 * Returns `{ newSamples, duplicateCount, deletedCount }`. A duplicate has the sample id or the start
 * of one of `sessions`, or the start of an earlier new sample. A deleted sample has a start in
 * `deletedStarts`.
 */
export function classifySamples(samples, { sessions, deletedStarts }) {
  const knownSampleIds = new Set(sessions.map((session) => session.healthSampleId));
  const sessionStartsMs = parseAndSortTimestamps(sessions.map((session) => session.startedAt));
  const deletedStartsMs = parseAndSortTimestamps(deletedStarts);
  const result = { newSamples: [], duplicateCount: 0, deletedCount: 0 };
  let latestNewStartMs = -Infinity;

  for (const sample of [...samples].sort((first, second) => first.startDate - second.startDate)) {
    const startMs = sample.startDate.getTime();
    const isDuplicate =
      knownSampleIds.has(sample.id) ||
      hasMatchingStart(sessionStartsMs, startMs) ||
      startMs - latestNewStartMs <= DUPLICATE_TOLERANCE_MS;

    if (isDuplicate) {
      result.duplicateCount += 1;
    } else if (hasMatchingStart(deletedStartsMs, startMs)) {
      result.deletedCount += 1;
    } else {
      result.newSamples.push(sample);
      latestNewStartMs = startMs;
    }
  }
  return result;
}

/** Returns whether any sample is not that of a timer session. Without read access, none is. */
export function hasExternalSample(samples, sessions) {
  const timerSessions = sessions.filter((session) => session.source === 'app');
  const writtenSampleIds = new Set(timerSessions.map((session) => session.healthSampleId));
  return samples.some((sample) => !writtenSampleIds.has(sample.id));
}

/** Builds the session for `sample`. It is completed whatever its duration. */
export function createImportedSession(sample, { id, dayStartHour, targetSec, now }) {
  const { startDate, endDate } = sample;
  const sampleDurationSec = Math.round((endDate - startDate) / SECOND_MS);
  const durationSec = Math.min(sampleDurationSec, MAX_IMPORTED_DURATION_SEC);
  return {
    ...createSession({
      id,
      source: 'health',
      startDate,
      dayStartHour,
      durationSec,
      targetSec,
      now,
    }),
    completed: true,
    healthSampleId: sample.id,
  };
}
