export type SerialQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
