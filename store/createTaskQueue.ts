export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in call order, whether or not one rejects. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
