import { shallow } from 'zustand/shallow';

import { serializeTask } from '../store/serializeTask';

/**
 * Calls `reconcileState(state)` now and whenever an element of `selectInputs(state)` changes.
 * Runs never overlap, and a rejected run is reported. Returns a function that stops it.
 */
export function startReconciler({ store, services }, { selectInputs, reconcileState }) {
  const requestRun = serializeTask(async () => {
    try {
      await reconcileState(store.getState());
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  });

  requestRun();
  let previousInputs = selectInputs(store.getState());
  return store.subscribe(() => {
    const inputs = selectInputs(store.getState());
    if (!shallow(inputs, previousInputs)) requestRun();
    previousInputs = inputs;
  });
}
