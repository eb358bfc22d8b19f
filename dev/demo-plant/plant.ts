import { hash } from 'node:crypto';
import type { Lane } from '../../server/src/jobs/sweeps';
import type { foundSite } from './crew';
import type { Machine } from './equipment';

/** What each storyline of the demo is given. The clock stands at `start` when it is called. */
export interface DemoPlant extends Awaited<ReturnType<typeof foundSite>> {
  machines: Machine[];
  machine: (tag: string) => Machine;
  /** When the plant's past begins, and the real present, at which it ends. */
  start: number;
  end: number;
  now: () => number;
  /** Has something happen at a time. Times outside the plant's past are left out. */
  at: (time: number, event: () => Promise<unknown>) => void;
  /** Runs the server's jobs, which its timers do not do while the past is being made. */
  sweep: (lane?: Lane) => Promise<void>;
}

export type Storyline = (plant: DemoPlant) => Promise<void> | void;

/** A number from 0 up to 1 that is the same for the same keys, so that every demo is alike. */
export const chance = (...keys: (string | number)[]) =>
  hash('sha1', keys.join(), 'buffer').readUInt32BE() / 2 ** 32;
