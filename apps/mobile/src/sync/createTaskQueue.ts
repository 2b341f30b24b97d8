export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue(): RunTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not cancel later tasks.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
