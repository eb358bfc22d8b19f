import { repeat } from '@icm/domain/time/clock';
import { minute, second, toInstant } from '@icm/domain/time/durations';
import { Mutex } from 'async-mutex';
import type { SiteAccess } from '../db/database';
import { perServer } from '../per-server';
import type { Services } from '../services';

/** Each lane has its own timer and lock, so that slow work never holds up an alarm. */
export const laneIntervals = {
  watch: 15 * second,
  analysis: 10 * second,
  upkeep: minute,
};
export type Lane = keyof typeof laneIntervals;
export const lanes = Object.keys(laneIntervals) as Lane[];
/** These can compute for seconds on end. */
export const slowLanes: Lane[] = ['analysis', 'upkeep'];

/** An idempotent function of a site and the time. It reads first, and writes only if it must. */
export interface Sweep {
  name: string;
  lane: Lane;
  run(site: SiteAccess, now: number): Promise<unknown>;
}

export const sweepingSince = perServer(({ clock }) => clock.now());

export class Sweeper {
  private readonly turns = new Map(lanes.map((lane) => [lane, new Mutex()]));
  private cancelTimers: (() => void)[] = [];
  private stopped = false;

  constructor(
    private readonly sweeps: Sweep[],
    private readonly services: Services,
  ) {}

  start(timed: Lane[]) {
    sweepingSince(this.services);
    this.cancelTimers = timed.map((lane) =>
      repeat(this.services.clock, laneIntervals[lane], () => this.wake(lane)),
    );
  }

  /** Sets a lane going, unless it is under way. */
  wake(lane: Lane) {
    if (this.turns.get(lane)?.isLocked()) return;
    const { log } = this.services;
    this.run(lane).catch((error: unknown) => log.error({ err: error, lane }, 'Sweeps failed'));
  }

  /** Runs one lane, or all of them, now. */
  async run(only?: Lane) {
    const { database } = this.services;
    for (const [lane, turn] of this.turns) {
      if (only && lane !== only) continue;
      await turn.runExclusive(() =>
        database.unlessRunningElsewhere(`sweep:${lane}`, () => this.sweepLane(lane)),
      );
    }
  }

  async stop() {
    this.stopped = true;
    this.cancelTimers.forEach((cancel) => cancel());
    await Promise.all([...this.turns.values()].map((turn) => turn.waitForUnlock()));
  }

  /** A sweep with a backlog can take minutes, so stopping ends it at its next transaction. */
  private untilStopped(site: SiteAccess): SiteAccess {
    const refuse = () => Promise.reject(new Error('The server is stopping.'));
    return {
      id: site.id,
      read: (work) => (this.stopped ? refuse() : site.read(work)),
      write: (work, author) => (this.stopped ? refuse() : site.write(work, author)),
    };
  }

  private async sweepLane(lane: Lane) {
    const { database, clock } = this.services;
    const sites = (await database.allSites()).map((site) => this.untilStopped(site));
    const failures: Error[] = [];
    for (const sweep of this.sweeps.filter((candidate) => candidate.lane === lane)) {
      for (const site of sites) {
        if (this.stopped) return;
        await sweep.run(site, clock.now()).catch((cause: unknown) => {
          failures.push(new Error(`Sweep "${sweep.name}" failed for site ${site.id}`, { cause }));
        });
      }
    }
    if (this.stopped) return;
    if (failures.length > 0) throw new AggregateError(failures, 'Some sweeps failed');

    const finished_at = toInstant(clock.now());
    await database.global
      .insertInto('sweep_runs')
      .values({ lane, finished_at })
      .onConflict((conflict) => conflict.column('lane').doUpdateSet({ finished_at }))
      .execute();
  }
}
