import { shallow } from 'zustand/shallow';

import { SECOND_MS } from '../domain/days';
import { applyTimeout } from '../utils/applyTimeout';
import { serializeTask } from '../utils/serializeTask';

const RUN_TIMEOUT_MS = 30 * SECOND_MS;
const DEFAULT_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Calls `reconcileState(state)` at launch, in the foreground, and whenever an element of
 * `selectInputs(state)` changes. A run that rejects or times out puts `name` in `failedSyncNames`
 * and is retried. The first of consecutive failures is reported, unless `isFailureExpected`.
 * Returns a function that stops the reconciler.
 */
export function startReconciler(
  { store, services },
  { name, selectInputs, reconcileState, retryDelayMs = DEFAULT_RETRY_DELAY_MS, isFailureExpected },
) {
  let runTimeout;
  let retryTimeout;
  let isStopped = false;

  function handleSuccess() {
    const { failedSyncNames } = store.getState();
    if (!failedSyncNames.includes(name)) return;
    store.setState({ failedSyncNames: failedSyncNames.filter((other) => other !== name) });
  }

  function handleFailure(error) {
    if (isStopped) return;
    retryTimeout = setTimeout(requestRun, retryDelayMs);
    const { failedSyncNames } = store.getState();
    if (failedSyncNames.includes(name)) return;
    store.setState({ failedSyncNames: [...failedSyncNames, name] });
    if (!isFailureExpected) services.crashReporter.reportError(error);
  }

  const requestRun = serializeTask(async () => {
    clearTimeout(retryTimeout);
    try {
      await applyTimeout(reconcileState(store.getState()), RUN_TIMEOUT_MS);
      handleSuccess();
    } catch (error) {
      handleFailure(error);
    }
  });

  // A run starts in a later task, so that it never delays the render of the change.
  function scheduleRun() {
    clearTimeout(runTimeout);
    runTimeout = setTimeout(requestRun, 0);
  }

  const unsubscribe = store.subscribe(
    (state) => [state.foregroundCount, state.syncRequestCount, ...selectInputs(state)],
    scheduleRun,
    { equalityFn: shallow, fireImmediately: true },
  );

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(runTimeout);
    clearTimeout(retryTimeout);
  };
}
