import type { Clock } from '@icm/domain/time/clock';

/** Runs the task at once, and then at most once in each gap. The last call is never dropped. */
export function throttled(clock: Clock, gapMs: number, task: () => unknown) {
  let endGap: (() => void) | undefined;
  let isOwed = false;

  function run() {
    isOwed = endGap !== undefined;
    if (isOwed) return;
    endGap = clock.after(gapMs, () => {
      endGap = undefined;
      if (isOwed) run();
    });
    task();
  }

  return { run, cancel: () => endGap?.() };
}
