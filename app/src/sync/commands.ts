import { requestFor, type Endpoint, type InputOf } from '@icm/domain/api/endpoint';
import { invalidInput } from '@icm/domain/problems/general';
import { fieldErrors, Problem } from '@icm/domain/problems/problem';
import { second, toInstant } from '@icm/domain/time/durations';
import type { StorageChange } from '../platform/storage';
import type { Session } from '../session/session';
import { outboxShelf, type OutboxItem } from '../store/outbox-items';
import { selectRecord } from '../store/records';

const longestWaitForVerdictMs = 3 * second;

const readable = (field: string) => field.replace(/_(id|at)$/, '').replaceAll('_', ' ');

/** Turns what a person does into outbox items, and tells them when the server disagrees. */
export class Commands {
  /** Items whose refusal a form will show at its field, in place of a toast. */
  private readonly watched = new Set<string>();
  private lastOrder = 0;

  constructor(
    private readonly session: Pick<Session, 'account' | 'platform' | 'store' | 'link' | 'sync'>,
  ) {
    const { platform, sync } = session;
    sync.sender.onRefused.add(({ item, problem }) => {
      if (this.watched.has(item.key)) return;
      platform.toast({
        title: `Not accepted: ${item.label}`,
        message: problem.message,
        isError: true,
      });
    });
    sync.sender.onOverruled.add(({ item, fields }) => {
      const title = `A newer change was kept for: ${fields.map(readable).join(', ')}`;
      platform.toast({
        title,
        message: `${item.label}. Your value stays in the history.`,
        isError: true,
      });
    });
  }

  /**
   * Resolves once the command is on disk, and so can no longer be lost. For field work.
   * `alongside` is written in the same transaction, such as the removal of a draft. It reaches only
   * the disk, so load its shelf afterwards.
   */
  async queue<E extends Endpoint>(
    command: E,
    input: InputOf<E>,
    label = command.summary,
    alongside?: StorageChange[],
  ) {
    await this.add(this.itemFor(command, input, label), alongside);
  }

  /**
   * Queues the command and, when online, waits a moment for the server. If it refuses in that
   * time, the item is withdrawn and this rejects, so that an open form can keep the input.
   */
  async submit<E extends Endpoint>(command: E, input: InputOf<E>, label = command.summary) {
    const item = this.itemFor(command, input, label);
    this.watched.add(item.key);
    try {
      await this.add(item);
      const problem = (await this.verdictOn(item.key))?.problem;
      // A role that was taken away is not something the form can mend.
      if (problem?.status === 403)
        this.session.platform.toast({ title: problem.detail, isError: true });
      if (!problem || problem.status === 403) return;
      await this.session.sync.outbox.discard(item.key);
      throw new Problem(problem);
    } finally {
      this.watched.delete(item.key);
    }
  }

  private async add(item: OutboxItem, alongside?: StorageChange[]) {
    await this.session.sync.outbox.add(item, alongside);
    void this.session.sync.send();
  }

  private itemFor<E extends Endpoint>(command: E, input: InputOf<E>, label: string): OutboxItem {
    const { account, platform, store, link, sync } = this.session;
    const parsed = command.input.safeParse(input);
    if (!parsed.success) throw invalidInput(fieldErrors(parsed.error));

    const stamp = link.stamp();
    const effects = command.effects?.(parsed.data, {
      now: toInstant(stamp),
      siteId: account.site_id ?? '',
      userId: account.id,
      find: (collection, id) => selectRecord(store.getState(), collection, id),
    });
    this.lastOrder = Math.max(stamp, this.lastOrder, sync.outbox.items.at(-1)?.order ?? 0) + 1;
    return {
      key: platform.randomId(),
      order: this.lastOrder,
      name: command.name,
      label,
      request: requestFor(command, input),
      actedAt: toInstant(stamp),
      // As it will read after a restart: a field left undefined must not blank the record's own.
      effects: JSON.parse(JSON.stringify(effects ?? [])) as OutboxItem['effects'],
      state: 'queued',
      tries: 0,
    };
  }

  /** The item once the server has judged it, or as it is when waiting has become pointless. */
  private verdictOn(key: string) {
    const { store, platform } = this.session;
    const current = () => outboxShelf.select(store.getState())[key];
    return new Promise<OutboxItem | undefined>((resolve) => {
      const finish = () => {
        cancelTimer();
        unsubscribe();
        resolve(current());
      };
      const check = () => {
        const isHopeful = ['online', 'connecting'].includes(store.getState().status.link);
        if (!isHopeful || current()?.state !== 'queued' || current()?.tries !== 0) finish();
      };
      const cancelTimer = platform.clock.after(longestWaitForVerdictMs, finish);
      const unsubscribe = store.subscribe(check);
      check();
    });
  }
}
