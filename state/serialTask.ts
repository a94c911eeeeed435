/**
 * Returns a function that runs `task` after its current run, if any. Calls that wait for the same
 * run share the next one. `task` must not reject.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  return () => {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun.then(() => {
      isRunQueued = false;
      return task();
    });
    return lastRun;
  };
}
