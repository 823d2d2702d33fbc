import { startReconciler } from './startReconciler';
import { SECOND_MS } from '../domain/days';
import { needsHealthSample } from '../domain/healthQueue';
import { selectIsHealthSyncActive } from '../store/selectors';
import { waitForAll } from '../utils/waitForAll';

// Each batch ends with one write of all sessions, and must finish within the reconciler's timeout.
const WRITE_BATCH_SIZE = 250;

function setSampleIds(store, sampleIdsBySessionId) {
  if (sampleIdsBySessionId.size === 0) return;
  store.setState(({ sessions }) => ({
    sessions: sessions.map((session) =>
      sampleIdsBySessionId.has(session.id)
        ? { ...session, healthSampleId: sampleIdsBySessionId.get(session.id) }
        : session,
    ),
  }));
}

// The sample is looked up first: its id may never have been stored, and HealthKit can reject the
// deletion of a sample that was already removed in the Health app.
async function deleteSample({ store, services: { healthStore } }, entry) {
  const startMs = Date.parse(entry.startedAt);
  const samples = await healthStore.readBrushing(new Date(startMs), new Date(startMs + SECOND_MS));
  const sample = samples.find(
    ({ id, syncId }) => id === entry.healthSampleId || syncId === entry.id,
  );
  // Undo or deleteAllData can remove `entry` during the read.
  if (sample && store.getState().healthQueue.includes(entry))
    await healthStore.deleteSample(sample.id);
}

async function processQueueEntry(runtime, entry) {
  const { store } = runtime;
  // The session exists if its deletion was not stored, or if format version 1 queued its write.
  const hasSession = store.getState().sessions.some(({ id }) => id === entry.id);
  if (hasSession) setSampleIds(store, new Map([[entry.id, null]]));
  else await deleteSample(runtime, entry);
  store.setState(({ healthQueue }) => ({
    healthQueue: healthQueue.filter((other) => other !== entry),
  }));
}

/** Writes the latest sessions that have no sample. Storing their ids triggers the next batch. */
async function writeBatch({ store, services: { healthStore } }) {
  const state = store.getState();
  if (!selectIsHealthSyncActive(state)) return;

  const sampleIds = new Map();
  async function writeSample({ id, startedAt, durationSec }) {
    const startDate = new Date(startedAt);
    const endDate = new Date(startDate.getTime() + durationSec * SECOND_MS);
    // With the session id as `syncId`, a repeated write replaces the earlier sample.
    sampleIds.set(id, await healthStore.writeBrushing(startDate, endDate, id));
  }

  const batch = state.sessions.filter(needsHealthSample).slice(-WRITE_BATCH_SIZE);
  await waitForAll(batch.map(writeSample)).finally(() => setSampleIds(store, sampleIds));
}

/** Deletes the samples in `healthQueue` and, while sync is on, writes each missing sample. */
export function startHealthSync(runtime) {
  const { services, actions, i18n } = runtime;

  async function reconcileState(state) {
    const isSyncActive = selectIsHealthSyncActive(state);
    if (!isSyncActive && state.healthQueue.length === 0) return;

    if (await services.healthStore.hasWriteAccess()) {
      const deletions = state.healthQueue.map((entry) => processQueueEntry(runtime, entry));
      await waitForAll(deletions).finally(() => writeBatch(runtime));
    } else if (isSyncActive) {
      actions.applyHealthAccess(false);
      actions.showToast({ message: i18n.t('health.sync.revoked') });
    }
  }

  return startReconciler(runtime, {
    name: 'health',
    selectInputs: (state) => [state.sessions, state.healthQueue, selectIsHealthSyncActive(state)],
    reconcileState,
    // HealthKit rejects reads while the device is locked.
    isFailureExpected: true,
  });
}
