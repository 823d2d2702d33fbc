import { selectIsHealthSyncActive, selectIsPro } from './selectors';
import { pruneDeletedStarts } from '../domain/healthImport';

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
