import { setTimeout as delay } from 'node:timers/promises';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import type { Services } from '../services';
import { Reruns } from './reruns';
import { afterTry } from './retries';
import { TaskStore, type TaskLane } from './task-store';
import { failure, tasksAdded, type Task, type TaskWorker } from './tasks';

const pollEveryMs = second;
const leaseMs = 10 * second;
const graceMs = second;

/** Works through the tasks of every site. Any number of server processes may each run one. */
export class TaskQueue {
  private readonly store: TaskStore;
  private readonly turns = new Reruns((error) => this.report(error));
  private stopPolling?: () => void;
  private stopped = false;

  constructor(
    private readonly workers: TaskWorker[],
    private readonly services: Services,
  ) {
    this.store = new TaskStore(services.database.global);
  }

  start() {
    const wake = () => this.turns.request('poll', async () => void (await this.startDueLanes()));
    this.services.bus.on(tasksAdded, wake);
    this.stopPolling = repeat(this.services.clock, pollEveryMs, wake);
    wake();
  }

  /** Does all that is due now, and whatever that leads to. */
  async drain() {
    do await this.turns.idle();
    while (await this.startDueLanes());
    await this.turns.idle();
  }

  /** A task that is still in hand after a moment is left, to be taken up when its lease ends. */
  async stop() {
    this.stopped = true;
    this.stopPolling?.();
    await Promise.race([this.turns.idle(), delay(graceMs, undefined, { ref: false })]);
  }

  private async startDueLanes(): Promise<boolean> {
    if (this.stopped) return false;
    let hasStarted = false;
    for (const lane of await this.store.dueLanes(this.services.clock.now())) {
      // During an upgrade a newer process may add kinds that this one does not know.
      const worker = this.workers.find(({ kind }) => kind === lane.kind);
      if (!worker) continue;
      this.turns.request(JSON.stringify(lane), () => this.workThrough(lane, worker));
      hasStarted = true;
    }
    return hasStarted;
  }

  private async workThrough(lane: TaskLane, worker: TaskWorker) {
    const { clock, log } = this.services;
    while (!this.stopped) {
      const now = clock.now();
      const tasks = await this.store.lease(lane, worker.batchSize, now, now + leaseMs);
      if (tasks.length === 0) return;
      const outcomes = await this.runLeased(lane, worker, tasks);
      const tried = tasks.map((task, index) =>
        afterTry(task, outcomes[index] ?? failure('No outcome was given.'), clock.now()),
      );
      await this.store.save(lane, tried);
      const errors = new Set(tried.flatMap(({ error }) => error ?? []));
      if (errors.size > 0) log.warn({ ...lane, errors: [...errors] }, 'Some tasks failed');
      if (tasks.length < worker.batchSize) return;
    }
  }

  private async runLeased(lane: TaskLane, worker: TaskWorker, tasks: Task[]) {
    const { clock, database } = this.services;
    const renewals = new Reruns((error) => this.report(error));
    const stopRenewing = repeat(clock, leaseMs / 3, () => {
      if (this.stopped) return;
      renewals.request('', () => this.store.renew(lane, tasks, clock.now() + leaseMs));
    });
    try {
      return await worker.run(database.site(lane.site_id), tasks);
    } catch (error) {
      return tasks.map(() => failure(error));
    } finally {
      stopRenewing();
      await renewals.idle();
    }
  }

  private report(error: unknown) {
    if (!this.stopped) this.services.log.warn({ err: error }, 'The task queue was interrupted');
  }
}
