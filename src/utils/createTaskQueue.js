import { ignoreError } from './ignoreError';

/** Returns `enqueueTask(task)`, which runs `task` once all earlier tasks have settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}
