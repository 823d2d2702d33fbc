import { pruneDeletedStarts } from './healthImport';
import { subtractById } from './records';

/** Returns whether sync must write a sample for `session`. */
export function needsHealthSample({ source, completed, healthSampleId }) {
  return source === 'app' && completed && healthSampleId === null;
}

/** Returns the changes to the Health collections that accompany deleting `session`. */
export function getHealthChangesOnDelete(
  { healthQueue, healthDeletedStarts, preferences },
  session,
  { isPro, now },
) {
  const { id, source, startedAt, healthSampleId } = session;
  const changes = {};

  // While sync is on, a write can reach Apple Health before its sample id is stored.
  const mayHaveSample = healthSampleId !== null || preferences.healthSyncEnabled;
  if (mayHaveSample && source === 'app') {
    changes.healthQueue = [
      ...subtractById(healthQueue, [session]),
      { id, startedAt, healthSampleId },
    ];
  }

  // A session without a sample can still match another app's sample, which an import would add.
  if (mayHaveSample || isPro || preferences.lastHealthImportAt !== null) {
    changes.healthDeletedStarts = pruneDeletedStarts([...healthDeletedStarts, startedAt], now);
  }
  return changes;
}

/** Returns a deleted `session` that is added again. A timer session's sample must be written again. */
export function clearDeletedSampleId(session) {
  return session.source === 'app' ? { ...session, healthSampleId: null } : session;
}

/** Returns the changes that add a deleted `session` again, and reverse getHealthChangesOnDelete. */
export function getChangesOnUndoDelete({ sessions, healthQueue, healthDeletedStarts }, session) {
  return {
    sessions: [...sessions, clearDeletedSampleId(session)],
    healthQueue: subtractById(healthQueue, [session]),
    healthDeletedStarts: healthDeletedStarts.filter((startedAt) => startedAt !== session.startedAt),
  };
}
