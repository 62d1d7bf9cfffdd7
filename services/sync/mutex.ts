export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in the order of the calls. */
export function createMutex(): Mutex {
  let lastRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = lastRun.then(task, task);
    lastRun = run;
    return run;
  };
}
