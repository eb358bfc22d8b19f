/** The only source of time and timers. Entry points hand in the real one; tests, their own. */
export interface Clock {
  /** Milliseconds since 1970. */
  now: () => number;
  /** Returns a function that cancels the call. */
  after: (delayMs: number, run: () => void) => () => void;
}

export function repeat(clock: Clock, everyMs: number, run: () => void): () => void {
  const tick = () => {
    cancel = clock.after(everyMs, tick);
    run();
  };
  let cancel = clock.after(everyMs, tick);
  return () => cancel();
}
