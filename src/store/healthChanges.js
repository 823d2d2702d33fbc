import { selectIsHealthSyncActive, selectIsPro } from './selectors';
import { pruneDeletedStarts } from '../domain/healthImport';
import { subtractById } from '../domain/records';

function enqueueSession(healthQueue, { id, startedAt, healthSampleId }) {
  return [...healthQueue.filter((entry) => entry.id !== id), { id, startedAt, healthSampleId }];
}

/** Returns the state changes that accompany saving `session`. */
export function getHealthChangesOnSave(state, session) {
  const shouldWrite =
    session.source === 'app' && session.completed && selectIsHealthSyncActive(state);
  return shouldWrite ? { healthQueue: enqueueSession(state.healthQueue, session) } : {};
}

/** Returns the state changes that accompany deleting `session`. */
export function getHealthChangesOnDelete(state, session) {
  const changes = {};

  // A queued write may have reached Apple Health although its sample id is not stored.
  const mayHaveSample =
    session.healthSampleId !== null || state.healthQueue.some((entry) => entry.id === session.id);
  if (mayHaveSample && session.source === 'app') {
    changes.healthQueue = enqueueSession(state.healthQueue, session);
  }

  // A session without a sample can still match another app's sample, which an import would add.
  const usesImport = selectIsPro(state) || state.preferences.lastHealthImportAt !== null;
  if (mayHaveSample || usesImport) {
    const deletedStarts = [...state.healthDeletedStarts, session.startedAt];
    changes.healthDeletedStarts = pruneDeletedStarts(deletedStarts, new Date());
  }

  return changes;
}

/** Returns the state changes that add a deleted `session` again. */
export function getChangesOnUndoDelete(state, session) {
  // The sample of a timer session may already be deleted, so it must be written again.
  const healthSampleId = session.source === 'app' ? null : session.healthSampleId;
  return {
    sessions: [...state.sessions, { ...session, healthSampleId }],
    healthQueue: subtractById(state.healthQueue, [session]),
    healthDeletedStarts: state.healthDeletedStarts.filter((start) => start !== session.startedAt),
  };
}
