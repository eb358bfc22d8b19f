import { Mutex } from 'async-mutex';

/** Calls made while the task runs share one further run, which starts after they were made. */
export function oneAtATime<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const turn = new Mutex();
  let waiting: Promise<Result> | undefined;
  return () =>
    (waiting ??= turn.runExclusive(() => {
      waiting = undefined;
      return task();
    }));
}
