/** Runs async tasks one at a time, in order. A rejection does not stop later tasks. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  let waitingCount = 0;

  function enqueueTask(task) {
    const startTask = () => {
      waitingCount -= 1;
      return task();
    };
    waitingCount += 1;
    lastResult = lastResult.then(startTask, startTask);
    return lastResult;
  }

  return { enqueueTask, hasWaitingTasks: () => waitingCount > 0 };
}
