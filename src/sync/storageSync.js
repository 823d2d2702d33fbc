import { startReconciler } from './startReconciler';
import { SECOND_MS } from '../domain/days';
import { COLLECTION_NAMES } from '../store/collections';

/** Writes each collection after it changes. */
export function startStorageSync(runtime) {
  return startReconciler(runtime, {
    name: 'storage',
    selectInputs: (state) => COLLECTION_NAMES.map((name) => state[name]),
    reconcileState: runtime.persistence.writeChanges,
    retryDelayMs: 5 * SECOND_MS,
    // A write fails when the device's storage is full.
    isFailureExpected: true,
  });
}
