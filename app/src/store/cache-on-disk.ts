import type { Storage, StorageChange } from '../platform/storage';
import { emptyCache, type Bucket, type Cache } from './cache';

const area = 'cache';
const positionKey = 'position';

/** Saves records together with their cursor, so that neither is ever ahead of the other. */
export class CacheOnDisk {
  private saved = emptyCache;

  constructor(private readonly storage: Storage) {}

  async load(): Promise<Cache> {
    const entries = await this.storage.read(area);
    const position = JSON.parse(entries.get(positionKey) ?? 'null') as Cache['position'];
    entries.delete(positionKey);

    const tables: Record<string, Record<string, Bucket>> = {};
    for (const [key, value] of entries) {
      const [collection = '', bucket = ''] = key.split('/');
      // Parsed when first read: Home needs few of a large plant's points, and should not wait for all.
      let parsed: Bucket | undefined;
      const get = () => (parsed ??= JSON.parse(value) as Bucket);
      Object.defineProperty((tables[collection] ??= {}), bucket, { get, enumerable: true });
    }
    return (this.saved = { tables, position });
  }

  isBehind(cache: Cache): boolean {
    return cache.position?.cursor !== this.saved.position?.cursor;
  }

  async save(cache: Cache) {
    // If another tab has saved since, only writing everything is sure to leave a consistent copy.
    const onDisk = await this.storage.get(area, positionKey);
    const base = onDisk === JSON.stringify(this.saved.position) ? this.saved : emptyCache;

    const changes: StorageChange[] = base === emptyCache ? [{ area }] : [];
    for (const collection of Object.keys({ ...base.tables, ...cache.tables })) {
      const [before, after] = [base.tables[collection], cache.tables[collection]];
      if (before === after) continue;
      for (const name of Object.keys({ ...before, ...after })) {
        const bucket = after?.[name];
        if (bucket === before?.[name]) continue;
        changes.push({
          area,
          key: `${collection}/${name}`,
          value: bucket ? JSON.stringify(bucket) : null,
        });
      }
    }
    changes.push({ area, key: positionKey, value: JSON.stringify(cache.position) });
    await this.storage.write(changes);
    this.saved = cache;
  }
}
