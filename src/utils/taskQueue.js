/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(runTask) {
    // The caller of a failed task receives its rejection; later tasks still run.
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}
