export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another, in the order in which they were handed in. */
export function serial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
