import { pruneDeletedStarts } from './healthImport';
import { subtractById } from './records';

/** Returns whether sync must write a sample for `session`. */
export function needsHealthSample({ source, completed, healthSampleId }) {
  return source === 'app' && completed && healthSampleId === null;
}

/** Returns the changes to the Health collections that accompany deleting `session`. */
export function getHealthChangesOnDelete(
  { entitlement, healthQueue, healthDeletedStarts, preferences },
  session,
  { isPro, now },
) {
  const { id, source, startedAt, healthSampleId } = session;
  const changes = {};

  // A sample can exist without a stored id: during its write, and after a restore.
  const mayHaveSample = healthSampleId !== null || isPro || entitlement.wasPro;
  if (mayHaveSample && source === 'app') {
    changes.healthQueue = [
      ...subtractById(healthQueue, [session]),
      { id, startedAt, healthSampleId },
    ];
  }

  // A session without a sample can still match another app's sample, which an import would add.
  if (mayHaveSample || preferences.lastHealthImportAt !== null) {
    changes.healthDeletedStarts = pruneDeletedStarts([...healthDeletedStarts, startedAt], now);
  }
  return changes;
}

/** Clears the `healthSampleId` of a timer session, so that sync writes or replaces its sample. */
export function clearOwnSampleId(session) {
  return session.source === 'app' ? { ...session, healthSampleId: null } : session;
}

/** Returns the changes that add a deleted `session` again, and reverse getHealthChangesOnDelete. */
export function getChangesOnUndoDelete({ sessions, healthQueue, healthDeletedStarts }, session) {
  return {
    sessions: [...sessions, clearOwnSampleId(session)],
    healthQueue: subtractById(healthQueue, [session]),
    healthDeletedStarts: healthDeletedStarts.filter((startedAt) => startedAt !== session.startedAt),
  };
}
