import { answerNotNeeded, headers } from '@icm/domain/api/protocol';
import { Problem } from '@icm/domain/problems/problem';
import type { Clock } from '@icm/domain/time/clock';
import { minute, second } from '@icm/domain/time/durations';
import type { OutboxItem } from '../store/outbox-items';
import { Unreachable, usualTimeoutMs } from './api';
import type { Link } from './link';
import { Listeners } from './listeners';
import type { Outbox } from './outbox';

export const backoffMs = (failures: number) =>
  [5 * second, 30 * second][failures - 1] ?? 5 * minute;

/** Each try gets longer, so that a large round still gets through on a very slow connection. */
export const timeoutMsAfter = (failures: number) =>
  Math.min(usualTimeoutMs * (failures + 1), 2 * minute);

/** Whether the server has judged the request itself, so that sending it again would not help. */
export const isRefusal = (error: unknown): error is Problem =>
  error instanceof Problem && error.status < 500 && ![401, 408, 426, 429].includes(error.status);

/** Sends the outbox in order, and waits between tries while that fails. */
export class Sender {
  readonly onRefused = new Listeners<{ item: OutboxItem; problem: Problem }>();
  readonly onOverruled = new Listeners<{ item: OutboxItem; fields: string[] }>();
  readonly onFailed = new Listeners<{ item: OutboxItem; error: unknown }>();
  private cancelBackoff?: () => void;

  constructor(
    private readonly outbox: Outbox,
    private readonly link: Link,
    private readonly clock: Clock,
    private readonly hooks: {
      maySend(): boolean;
      onBackoffEnd(): void;
      epochsSeen(): number;
      /** Checks whether a refusal came from a database that has lost earlier work. */
      wasRestored(): Promise<boolean>;
    },
  ) {}

  endBackoff() {
    this.cancelBackoff?.();
    this.cancelBackoff = undefined;
  }

  async sendAll() {
    while (this.hooks.maySend() && !this.cancelBackoff) {
      const item = this.outbox.items.find(({ state }) => state === 'queued');
      if (!item) return;
      await this.send(item).catch((error: unknown) => this.backOff(item, error));
    }
  }

  private async send(item: OutboxItem) {
    const blocker = this.outbox.blockerOf(item);
    if (blocker) return this.outbox.refuse(item, undefined, blocker.key);
    try {
      const epochsBefore = this.hooks.epochsSeen();
      const { version, overruled } = await this.post(item);
      // A slow receipt may be from a database that has been lost since, so the item goes again.
      if (this.hooks.epochsSeen() !== epochsBefore) return;
      await this.outbox.put({ ...item, state: 'accepted', version });
      if (overruled && !item.isResent) void this.onOverruled.tell({ item, fields: overruled });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (await this.hooks.wasRestored()) return;
      await this.outbox.refuse(item, error.document);
      void this.onRefused.tell({ item, problem: error });
    }
  }

  private post({ request, key, actedAt, tries }: OutboxItem) {
    const stamps = { [headers.idempotencyKey]: key, [headers.actionTime]: actedAt };
    return this.link.api.send(
      request,
      { headers: { ...stamps, prefer: answerNotNeeded }, timeoutMs: timeoutMsAfter(tries) },
      async (reply) => {
        await reply.text();
        return {
          version: Number(reply.headers.get(headers.siteVersion)),
          overruled: reply.headers.get(headers.overruled)?.split(',').map(decodeURIComponent),
        };
      },
    );
  }

  private async backOff(item: OutboxItem, error: unknown) {
    const tries = item.tries + 1;
    if (!this.hooks.maySend()) return;
    this.cancelBackoff = this.clock.after(backoffMs(tries), () => this.hooks.onBackoffEnd());
    // One slow or failing command says nothing about the connection, so it keeps its backoff.
    if (error instanceof Unreachable && !error.timedOut) this.link.noteFailure(error);
    void this.onFailed.tell({ item, error });
    await this.outbox.countTry(item.key);
  }
}
