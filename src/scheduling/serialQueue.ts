type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each enqueued task starts after the previous one has resolved or rejected. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
