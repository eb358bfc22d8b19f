/** Sets a value, removes it (null), or with no key empties the whole area. */
export type StorageChange = { area: string; key: string; value: string | null } | { area: string };

/** Text values under keys, in named areas: SQLite on a phone, IndexedDB in a browser. */
export interface Storage {
  read(area: string): Promise<Map<string, string>>;
  get(area: string, key: string): Promise<string | undefined>;
  /** Makes all the changes or none, in the order of calling, and resolves once they are on disk. */
  write(changes: StorageChange[]): Promise<void>;
  /** Reports the areas that another browser tab has written. */
  onChangedElsewhere(listener: (areas: string[]) => void): void;
  /** Resolves once this is the one tab that sends the outbox and saves the cache. */
  whenLeader(): Promise<void>;
  close(): Promise<void>;
}

/** Values that must not leave the device, kept for each user. */
export interface Secrets {
  get(userId: string, name: string): Promise<string | undefined>;
  set(userId: string, name: string, value: string | null): Promise<void>;
}
