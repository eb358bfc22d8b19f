import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { describe, expect, onTestFinished, test } from 'vitest';
import { indexedDbStorage } from '../src/platform/browser/indexeddb-storage';
import { CacheOnDisk } from '../src/store/cache-on-disk';
import { testPlatform } from './support/test-platform';

const stores = {
  SQLite: testPlatform(await initSqlJs(), {}).openStorage,
  IndexedDB: indexedDbStorage,
};

describe.each(Object.entries(stores))('the %s store', (_name, openStorage) => {
  async function open(name = randomUUID()) {
    const storage = await openStorage(name);
    onTestFinished(() => storage.close());
    return storage;
  }
  const set = (area, key, value) => ({ area, key, value });

  test('keeps what was written, though it is closed at once', async () => {
    const name = randomUUID();
    const storage = await openStorage(name);
    void storage.write([set('outbox', 'a', "Łożysko '轴承' 🔧")]);
    await storage.close();
    expect(await (await open(name)).get('outbox', 'a')).toBe("Łożysko '轴承' 🔧");
    expect(await (await open()).get('outbox', 'a')).toBeUndefined();
  });

  test('removes a key or a whole area, and leaves the rest', async () => {
    const storage = await open();
    await storage.write([set('cache', 'a', '1'), set('cache2', 'a', '2'), set('cache2', 'b', '3')]);
    await storage.write([{ area: 'cache' }, set('cache', 'z', '4'), set('cache2', 'a', null)]);
    expect([...(await storage.read('cache')), ...(await storage.read('cache2'))]).toEqual([
      ['z', '4'],
      ['b', '3'],
    ]);
  });

  test('applies writes in the order of calling', async () => {
    const storage = await open();
    await Promise.all(['1', '2', '3'].map((value) => storage.write([set('drafts', 'a', value)])));
    expect(await storage.get('drafts', 'a')).toBe('3');
  });

  test('makes all of a write or none of it', async () => {
    const storage = await open();
    const unstorable = Symbol('unstorable');
    await expect(
      storage.write([set('cache', 'rows', '1'), set('cache', 'cursor', unstorable)]),
    ).rejects.toBeDefined();
    expect((await storage.read('cache')).size).toBe(0);
  });

  test('gives back the cache as it was last saved, whoever saved before', async () => {
    const storage = await open();
    const [ours, otherTab] = [new CacheOnDisk(storage), new CacheOnDisk(storage)];
    const assets = { aa: { aa: { id: 'aa' } } };
    const latest = {
      tables: { assets, points: { cc: { cc: { id: 'cc' } } } },
      position: { cursor: '3' },
    };
    await ours.save({ tables: { assets }, position: { cursor: '1' } });
    await otherTab.save({
      tables: { assets: { bb: { bb: { id: 'bb' } } } },
      position: { cursor: '2' },
    });
    await ours.save(latest);
    expect(await new CacheOnDisk(storage).load()).toEqual(latest);
  });
});
