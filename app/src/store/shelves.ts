import { Mutex } from 'async-mutex';
import type { Storage, StorageChange } from '../platform/storage';
import { shelvesChanged, statusChanged, type State, type Store } from './store';

/** Documents that exist only on this device, such as the outbox and drafts. No reset touches them. */
export interface Shelf<Value = unknown> {
  area: string;
  select: (state: State) => Readonly<Record<string, Value>>;
}

type Documents<Value> = Record<string, Value | null>;

const nothingYet = {};

export const shelf = <Value>(area: string): Shelf<Value> => ({
  area,
  select: (state) => state.shelves[area] ?? nothingYet,
});

/** Keeps shelves on disk and in the store. The store changes only after the disk has. */
export class Shelves {
  private readonly turn = new Mutex();

  constructor(
    private readonly storage: Storage,
    private readonly store: Store,
  ) {}

  load(areas: string[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      for (const area of areas) {
        const stored = [...(await this.storage.read(area))];
        const values = stored.map(([key, value]) => [key, JSON.parse(value) as unknown] as const);
        this.store.dispatch(shelvesChanged({ [area]: Object.fromEntries(values) }));
      }
    });
  }

  /**
   * Sets documents, or removes those given as null, in one transaction with any `alongside`.
   * A failure rejects, and shows as a banner on every screen.
   */
  save<Value>(target: Shelf<Value>, documents: Documents<Value>, alongside: StorageChange[] = []) {
    return this.update(target, () => documents, alongside);
  }

  /** Like `save`, for a change to what is there: `change` sees the result of every earlier call. */
  update<Value>(
    target: Shelf<Value>,
    change: (current: Readonly<Record<string, Value>>) => Documents<Value>,
    alongside: StorageChange[] = [],
  ) {
    const { area } = target;
    return this.turn.runExclusive(async () => {
      const current = target.select(this.store.getState());
      const documents = change(current);
      const changes = Object.entries(documents).map(([key, value]) => ({
        area,
        key,
        value: value === null ? null : JSON.stringify(value),
      }));
      if (changes.length + alongside.length === 0) return;

      await this.reportingFailure(this.storage.write([...changes, ...alongside]));
      const contents = { ...current, ...documents };
      for (const { key, value } of changes) if (value === null) delete contents[key];
      this.store.dispatch(shelvesChanged({ [area]: contents }));
    });
  }

  async reportingFailure(write: Promise<void>) {
    try {
      await write;
      if (this.store.getState().status.storageError)
        this.store.dispatch(statusChanged({ storageError: null }));
    } catch (error) {
      this.store.dispatch(statusChanged({ storageError: String(error) }));
      throw new Error('This could not be saved on the device. Free some space and try again.', {
        cause: error,
      });
    }
  }
}
