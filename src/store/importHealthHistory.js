import { commitHistoryChanges } from './commitHistoryChanges';
import { selectIsPro } from './selectors';
import { SECOND_MS } from '../domain/days';
import { convertSamples, listImportRanges, pruneDeletedStarts } from '../domain/healthImport';
import { applyTimeout } from '../utils/applyTimeout';

const READ_TIMEOUT_MS = 20 * SECOND_MS;

// deleteAllData sets `onboarded` to false, which cancels a running import.
function isImportAllowed(state) {
  return state.preferences.onboarded && selectIsPro(state);
}

/** Resolves to the samples of the import period, or to null once the import is no longer allowed. */
async function readSamples({ store, services: { healthStore } }, onProgress) {
  const ranges = listImportRanges(new Date());
  // A sample that crosses a boundary is in two ranges.
  const samplesById = new Map();
  let isCancelled = false;
  const unsubscribe = store.subscribe((state) => {
    if (!isImportAllowed(state)) isCancelled = true;
  });

  try {
    // The result is ignored, because reading can be allowed when writing is not.
    await healthStore.requestAccess();
    for (const [rangeIndex, { sinceDate, untilDate }] of ranges.entries()) {
      if (isCancelled) break;
      const request = healthStore.readBrushing(sinceDate, untilDate);
      const samples = await applyTimeout(request, READ_TIMEOUT_MS);
      samples.forEach((sample) => samplesById.set(sample.id, sample));
      onProgress({ progress: (rangeIndex + 1) / ranges.length, sampleCount: samplesById.size });
    }
    return isCancelled ? null : [...samplesById.values()];
  } finally {
    unsubscribe();
  }
}

function commitSamples({ store, services }, samples) {
  const now = new Date();
  const { sessions, healthDeletedStarts: deletedStarts, plan, preferences } = store.getState();
  const { newSessions, ...skippedCounts } = convertSamples(samples, {
    sessions,
    deletedStarts,
    createId: services.createId,
    dayStartHour: preferences.dayStartHour,
    targetSec: plan.targetSec,
    now,
  });
  // Without read access, HealthKit returns only this app's samples, and no error.
  const isReadAccessProven = samples.some((sample) => !sample.isOwn);
  if (!isReadAccessProven && newSessions.length === 0) return { status: 'empty' };

  commitHistoryChanges(store, {
    sessions: newSessions.length > 0 ? [...sessions, ...newSessions] : sessions,
    healthDeletedStarts: pruneDeletedStarts(deletedStarts, now),
    preferences: { ...preferences, lastHealthImportAt: now.toISOString() },
  });
  return {
    status: isReadAccessProven ? 'imported' : 'ownOnly',
    addedCount: newSessions.length,
    ...skippedCounts,
  };
}

/**
 * Adds all new samples as sessions in one update, or none. Calls
 * `onProgress({ progress, sampleCount })` after each read. Resolves to `{ status }`: 'failed',
 * 'cancelled' or 'empty', or else 'imported' or 'ownOnly' (every sample is this app's) with
 * `addedCount`, `duplicateCount` and `deletedCount`.
 */
export async function importHealthHistory(dependencies, onProgress) {
  const { store } = dependencies;
  if (!isImportAllowed(store.getState())) return { status: 'cancelled' };

  let samples;
  try {
    samples = await readSamples(dependencies, onProgress);
  } catch {
    return { status: 'failed' };
  }
  return samples === null ? { status: 'cancelled' } : commitSamples(dependencies, samples);
}
