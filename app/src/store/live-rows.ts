import type { Clock } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import type { Storage } from '../platform/storage';
import { Listeners } from '../sync/listeners';
import { throttled } from '../sync/throttled';
import { bucketOf } from './cache';

const wholePlantEveryMs = 3 * second;

/**
 * Rows that change too often for the Redux store, where each change would run every selector.
 * A change wakes only those who watch that row, and only changed buckets go to disk.
 */
export class LiveRows<Row extends [id: string, ...unknown[]]> {
  /** Told of a change to any row, but at most every few seconds. */
  readonly onChange = new Listeners();
  readonly onWatch = new Listeners();
  /** The same as `get`, but a new function at each `onChange`, so that results can be memoised. */
  lookUp = this.get.bind(this);
  private readonly announce: () => void;
  private readonly buckets = new Map<string, Map<string, Row>>();
  private readonly unsaved = new Set<string>();
  private readonly watchers = new Map<string, Set<() => void>>();

  constructor(
    private readonly area: string,
    clock: Clock,
  ) {
    this.announce = throttled(clock, wholePlantEveryMs, () => {
      this.lookUp = this.get.bind(this);
      return this.onChange.tell();
    }).run;
  }

  get(id: string): Row | undefined {
    return this.buckets.get(bucketOf(id))?.get(id);
  }

  /** The most recently watched come last. */
  get watchedIds() {
    return [...this.watchers.keys()];
  }

  get unsavedRows() {
    return [...this.unsaved].reduce((sum, name) => sum + this.bucket(name).size, 0);
  }

  watch(id: string, watcher: () => void): () => void {
    const watchers = this.watchers.get(id) ?? new Set();
    this.watchers.delete(id);
    this.watchers.set(id, watchers.add(watcher));
    void this.onWatch.tell();
    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) this.watchers.delete(id);
    };
  }

  update(rows: readonly Row[], removedIds: readonly string[] = []) {
    for (const id of removedIds) this.bucket(bucketOf(id)).delete(id);
    for (const row of rows) this.bucket(bucketOf(row[0])).set(row[0], row);
    const changedIds = [...removedIds, ...rows.map(([id]) => id)];
    if (changedIds.length === 0) return;

    for (const id of changedIds) {
      this.unsaved.add(bucketOf(id));
      this.watchers.get(id)?.forEach((watcher) => watcher());
    }
    this.announce();
  }

  replace(rows: readonly Row[]) {
    const held = [...this.buckets.values()].flatMap((bucket) => [...bucket.keys()]);
    this.update(rows, held);
  }

  async load(storage: Storage) {
    const saved = await storage.read(this.area);
    this.replace([...saved.values()].flatMap((bucket) => JSON.parse(bucket) as Row[]));
    this.unsaved.clear();
  }

  async save(storage: Storage) {
    if (this.unsaved.size === 0) return;
    const names = [...this.unsaved];
    const contents = (name: string) => JSON.stringify([...this.bucket(name).values()]);
    this.unsaved.clear();
    try {
      await storage.write(names.map((key) => ({ area: this.area, key, value: contents(key) })));
    } catch (error) {
      names.forEach((name) => this.unsaved.add(name));
      throw error;
    }
  }

  private bucket(name: string) {
    let bucket = this.buckets.get(name);
    if (!bucket) this.buckets.set(name, (bucket = new Map<string, Row>()));
    return bucket;
  }
}
