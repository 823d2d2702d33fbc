import { AREA_IDS } from './areas';
import { computeMean } from './numbers';

const ON_TARGET_TOLERANCE_SEC = 5;

// Some apps write an instant instead of a span.
const MIN_IMPORTED_DURATION_SEC = 10;

const TICK_STEPS_SEC = [30, 60, 120];
const MAX_TICK_STEP_COUNT = 5;

function hasMeasuredDuration({ completed, source, durationSec }) {
  return completed && (source !== 'health' || durationSec >= MIN_IMPORTED_DURATION_SEC);
}

/**
 * Compares the mean duration of the completed `sessions` with the mean of their own targets.
 * `comparison` is 'onTarget', 'short' or 'over'. Returns null when no session has a duration.
 */
export function summarizeDurations(sessions) {
  const measuredSessions = sessions.filter(hasMeasuredDuration);
  if (measuredSessions.length === 0) return null;
  const averageSec = Math.round(
    computeMean(measuredSessions.map((session) => session.durationSec)),
  );
  const targetSec = Math.round(computeMean(measuredSessions.map((session) => session.targetSec)));
  const differenceSec = Math.abs(averageSec - targetSec);
  const direction = averageSec < targetSec ? 'short' : 'over';
  return {
    averageSec,
    targetSec,
    differenceSec,
    comparison: differenceSec <= ON_TARGET_TOLERANCE_SEC ? 'onTarget' : direction,
  };
}

/** Returns evenly spaced axis values from 0 to at least `maxSec`. */
export function listDurationTicks(maxSec) {
  const stepSec =
    TICK_STEPS_SEC.find((step) => maxSec <= step * MAX_TICK_STEP_COUNT) ?? TICK_STEPS_SEC.at(-1);
  return Array.from(
    { length: Math.ceil(maxSec / stepSec) + 1 },
    (_, tickIndex) => tickIndex * stepSec,
  );
}

/**
 * Counts how often each area was left unfinished in `knownSessions`, those of `sessions` that store
 * `unfinishedAreaIds`. `areas` has a `{ id, skipCount }` for each area that ever was, most often first.
 */
export function countSkippedAreas(sessions) {
  // Including the version 1 sessions with 12 areasDone, but not the others, would bias the counts.
  const knownSessions = sessions.filter(
    (session) => session.source === 'app' && session.unfinishedAreaIds,
  );
  const skippedIds = knownSessions.flatMap((session) => session.unfinishedAreaIds);
  const areas = AREA_IDS.map((id) => ({
    id,
    skipCount: skippedIds.filter((skippedId) => skippedId === id).length,
  }))
    .filter(({ skipCount }) => skipCount > 0)
    .sort((first, second) => second.skipCount - first.skipCount);
  return { knownSessions, areas };
}
