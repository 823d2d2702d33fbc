import { useState } from 'react';

/** Returns `[pendingTaskName, runTask]`. `runTask(taskName, task)` resolves as `task()` does. */
export function usePendingTask() {
  const [pendingTaskName, setPendingTaskName] = useState(null);

  async function runTask(taskName, task) {
    setPendingTaskName(taskName);
    // A long history blocks the JavaScript thread, so the progress indicator must mount first.
    await new Promise((resolve) => setTimeout(resolve, 0));
    try {
      return await task();
    } finally {
      setPendingTaskName(null);
    }
  }

  return [pendingTaskName, runTask];
}
