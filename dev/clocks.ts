import type { Clock } from '@icm/domain/time/clock';
import { systemClock } from '../server/src/system-clock';

const toMs = (time: number | string) => new Date(time).getTime();

/** Stands still until it is moved. */
export function manualClock(start: number | string) {
  let now = toMs(start);
  const timers = new Set<{ at: number; run: () => void }>();
  const nextDue = (by: number) =>
    [...timers].filter(({ at }) => at <= by).sort((a, b) => a.at - b.at)[0];

  return {
    now: () => now,
    after(delayMs: number, run: () => void) {
      const timer = { at: now + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Changes the time as someone setting a clock does: timers keep their remaining wait. */
    set(time: number | string) {
      for (const timer of timers) timer.at += toMs(time) - now;
      now = toMs(time);
    },
    /** Lets time pass, firing the timers that fall due on the way. */
    advance(ms: number) {
      const end = now + ms;
      for (let timer = nextDue(end); timer; timer = nextDue(end)) {
        timers.delete(timer);
        now = timer.at;
        timer.run();
      }
      now = end;
    },
  };
}

export interface ShiftedClock extends Clock {
  set(time: number | string): void;
}

/** Runs at the real rate, from whatever time it is set to. */
export function shiftedClock(start: number | string = Date.now()): ShiftedClock {
  let shift = toMs(start) - Date.now();
  return {
    now: () => Date.now() + shift,
    after: systemClock.after,
    set: (time) => void (shift = toMs(time) - Date.now()),
  };
}
