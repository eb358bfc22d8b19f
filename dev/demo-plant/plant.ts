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

type Keys = (string | number)[];

const digestOf = (keys: Keys) => hash('sha1', keys.join(), 'buffer');
const fraction = (digest: Buffer, index: number) => digest.readUInt32BE(4 * index) / 2 ** 32;

/** A number from 0 up to 1 that is the same for the same keys, so that every demo is alike. */
export const chance = (...keys: Keys) => fraction(digestOf(keys), 0);

/** As `chance`, but bell-shaped around 0, with a standard deviation of 1. */
export function scatter(...keys: Keys) {
  const digest = digestOf(keys);
  return 2 * (fraction(digest, 0) + fraction(digest, 1) + fraction(digest, 2) - 1.5);
}

const traits = new Map<string, number>();

/** A `chance` that is asked for with every reading, and so is worked out only once. */
export function trait(key: string) {
  const value = traits.get(key) ?? chance(key);
  traits.set(key, value);
  return value;
}
