/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
