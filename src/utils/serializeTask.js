/**
 * Wraps an async `task` so that its runs never overlap. Calls made during a run share one further
 * run. Each call returns the promise of a run that starts after the call.
 */
export function serializeTask(task) {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun() {
    isRunQueued = false;
    return task();
  }

  return function requestRun() {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
