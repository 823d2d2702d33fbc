import { startReconciler } from './startReconciler';
import { SECOND_MS } from '../domain/days';
import { selectIsHealthSyncActive } from '../store/selectors';

/** Must be checked before each Health call, because the state can change during the previous one. */
function canProcessEntry(store, entry) {
  const state = store.getState();
  return selectIsHealthSyncActive(state) && state.healthQueue.includes(entry);
}

/** Removes `entry`, unless a deletion has replaced or erased it. */
function completeEntry(store, entry) {
  const { healthQueue } = store.getState();
  if (!healthQueue.includes(entry)) return;
  store.setState({ healthQueue: healthQueue.filter((other) => other !== entry) });
}

async function writeSample({ store, services, persistence }, entry, session) {
  const startDate = new Date(session.startedAt);
  const endDate = new Date(startDate.getTime() + session.durationSec * SECOND_MS);
  // With the session id as `syncId`, a write that is repeated after termination replaces the first.
  const healthSampleId = await services.healthStore.writeBrushing(startDate, endDate, session.id);

  const changes = { healthSampleId, updatedAt: new Date().toISOString() };
  store.setState(({ sessions }) => ({
    sessions: sessions.map((other) => (other.id === session.id ? { ...other, ...changes } : other)),
  }));
  // Until the sample id is stored, only the entry records that the session has a sample.
  if (await persistence.saveCollections()) completeEntry(store, entry);
}

// The sample is looked up first: its id may never have been stored, and HealthKit can reject the
// deletion of a sample that was already removed in the Health app.
async function deleteSample({ store, services: { healthStore } }, entry) {
  const startMs = Date.parse(entry.startedAt);
  const samples = await healthStore.readBrushing(new Date(startMs), new Date(startMs + SECOND_MS));
  if (!canProcessEntry(store, entry)) return;

  const sample = samples.find(
    ({ id, syncId }) => id === entry.healthSampleId || syncId === entry.id,
  );
  if (sample) await healthStore.deleteSample(sample.id);
  completeEntry(store, entry);
}

async function processEntry(runtime, entry) {
  const { store, services, actions, i18n } = runtime;
  const isGranted = await services.healthStore.requestAccess();
  if (!canProcessEntry(store, entry)) return;
  if (!isGranted) {
    actions.applyHealthAccess(false);
    actions.showToast({ message: i18n.t('health.sync.revoked') });
    return;
  }

  const session = store.getState().sessions.find(({ id }) => id === entry.id);
  if (!session) await deleteSample(runtime, entry);
  else if (session.healthSampleId === null) await writeSample(runtime, entry, session);
  else completeEntry(store, entry);
}

async function processQueue(runtime, healthQueue) {
  for (const entry of healthQueue) {
    try {
      if (canProcessEntry(runtime.store, entry)) await processEntry(runtime, entry);
    } catch {
      // HealthKit fails routinely while the phone is locked. The entry stays queued.
    }
  }
}

/** Applies `healthQueue` to Apple Health, and retries each minute and in the foreground. */
export function startHealthSync(runtime) {
  return startReconciler(runtime, {
    name: 'health',
    selectInputs: (state) => [state.healthQueue, selectIsHealthSyncActive(state), state.nowMs],
    reconcileState: (state) => processQueue(runtime, state.healthQueue),
  });
}
