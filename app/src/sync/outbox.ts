import type { ProblemDocument } from '@icm/domain/problems/problem';
import { day } from '@icm/domain/time/durations';
import type { Storage, StorageChange } from '../platform/storage';
import {
  dependsOn,
  idsMentionedBy,
  outboxShelf,
  selectAccepted,
  selectOutbox,
  selectRefused,
  type OutboxItem,
} from '../store/outbox-items';
import type { Shelves } from '../store/shelves';
import type { Store } from '../store/store';

/** Finished commands are kept here for a week, to send again if the server loses them. */
const sentArea = 'sent';
const keepSentMs = 7 * day;

type SentItem = OutboxItem & { sentAt: number };

const queued = (item: OutboxItem): OutboxItem => ({
  ...item,
  state: 'queued',
  tries: 0,
  problem: undefined,
  waitsFor: undefined,
});
const resent = (item: OutboxItem): OutboxItem => ({ ...queued(item), isResent: true });
const inOrderOfEffect = (a: OutboxItem, b: OutboxItem) =>
  (a.version ?? 0) - (b.version ?? 0) || a.order - b.order;
const byKey = (items: OutboxItem[]) => Object.fromEntries(items.map((item) => [item.key, item]));

/** Every change of an outbox item's state. Only its author's `discard` ever drops unsent work. */
export class Outbox {
  constructor(
    private readonly store: Store,
    private readonly shelves: Shelves,
    private readonly storage: Storage,
  ) {}

  get items() {
    return selectOutbox(this.store.getState());
  }

  add(item: OutboxItem, alongside?: StorageChange[]) {
    return this.shelves.save(outboxShelf, byKey([item]), alongside);
  }

  put(...items: OutboxItem[]) {
    return this.shelves.save(outboxShelf, byKey(items));
  }

  refuse(item: OutboxItem, problem?: ProblemDocument, waitsFor?: string) {
    return this.put({ ...item, state: 'refused', problem, waitsFor });
  }

  countTry(key: string) {
    return this.changeQueued(key, (item) => ({ ...item, tries: item.tries + 1 }));
  }

  /** Parks an item that keeps failing, so that the work behind it can go. */
  setAside(key: string) {
    return this.changeQueued(key, (item) => ({ ...item, state: 'refused' }));
  }

  /** Picks up what a tab wrote if it was closed before it could tell the others. */
  reload() {
    return this.shelves.load([outboxShelf.area]);
  }

  /** The refused item without which this one cannot succeed. */
  blockerOf(item: OutboxItem) {
    const refused = selectRefused(this.store.getState());
    return refused.find((other) => other.order < item.order && dependsOn(item, other));
  }

  /** Queues refused items again, with whatever was waiting for them. */
  retry(...keys: string[]) {
    const retried = new Set(keys);
    for (const { key, waitsFor } of this.items)
      if (waitsFor && retried.has(waitsFor)) retried.add(key);
    return this.put(...this.items.filter(({ key }) => retried.has(key)).map(queued));
  }

  discard(key: string) {
    return this.shelves.save(outboxShelf, { [key]: null });
  }

  /** Lets go of the accepted items whose changes the cache now holds. */
  retire(cacheVersion: number, now: number) {
    const done = selectAccepted(this.store.getState()).filter(
      ({ version = 0 }) => version <= cacheVersion,
    );
    return this.shelves.save(
      outboxShelf,
      Object.fromEntries(done.map(({ key }) => [key, null])),
      done.map((item) => ({
        area: sentArea,
        key: item.key,
        value: JSON.stringify({ ...item, sentAt: now }),
      })),
    );
  }

  /** After a server restart, a receipt that no pull has borne out may be from a lost database. */
  doubtAccepted() {
    return this.shelves.update(outboxShelf, () =>
      byKey(selectAccepted(this.store.getState()).map(resent)),
    );
  }

  /** The commands that the server has taken and this device could send again, oldest first. */
  async deliveredKeys() {
    const accepted = selectAccepted(this.store.getState());
    return [...(await this.readSent()), ...accepted].sort(inOrderOfEffect).map(({ key }) => key);
  }

  /** After a restore: puts the past week's commands first, in the order in which they took effect. */
  async resendAll() {
    const sent = (await this.readSent()).sort(inOrderOfEffect);
    const firstOrder = (this.items[0]?.order ?? 0) - sent.length;
    const again = [
      ...sent.map((item, index) => ({ ...item, order: firstOrder + index })),
      ...this.items.filter(({ state }) => state !== 'refused'),
    ].map(resent);
    await this.shelves.save(outboxShelf, byKey(again), [{ area: sentArea }]);
  }

  /** A resent item may need a record that another device had yet to send again. */
  retryResentThatNeed(arrivedIds: () => string[]) {
    const waiting = selectRefused(this.store.getState()).filter(({ isResent }) => isResent);
    const arrived = new Set(waiting.length > 0 ? arrivedIds() : []);
    const ready = waiting.filter((item) => idsMentionedBy(item).some((id) => arrived.has(id)));
    return this.retry(...ready.map(({ key }) => key));
  }

  async forgetOldSent(now: number) {
    const old = (await this.readSent()).filter(({ sentAt }) => now - sentAt > keepSentMs);
    await this.storage.write(old.map(({ key }) => ({ area: sentArea, key, value: null })));
  }

  private changeQueued(key: string, change: (item: OutboxItem) => OutboxItem) {
    return this.shelves.update(outboxShelf, ({ [key]: item }) =>
      item?.state === 'queued' ? { [key]: change(item) } : {},
    );
  }

  private async readSent() {
    return [...(await this.storage.read(sentArea)).values()].map(
      (text) => JSON.parse(text) as SentItem,
    );
  }
}
