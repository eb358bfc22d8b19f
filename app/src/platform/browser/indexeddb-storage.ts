import { openDB, type DBSchema } from 'idb';
import type { Storage } from '../storage';

interface Schema extends DBSchema {
  entries: { key: [string, string]; value: { area: string; key: string; value: string } };
}

// An array sorts after every string, so this range holds each key of the area.
const wholeArea = (area: string) => IDBKeyRange.bound([area], [area, []]);

export async function indexedDbStorage(name: string): Promise<Storage> {
  const db = await openDB<Schema>(name, 1, {
    upgrade: (created) => void created.createObjectStore('entries', { keyPath: ['area', 'key'] }),
  });
  const otherTabs = new BroadcastChannel(name);
  let resign: () => void;
  const untilClosed = new Promise<void>((resolve) => (resign = resolve));

  return {
    read: async (area) =>
      new Map((await db.getAll('entries', wholeArea(area))).map(({ key, value }) => [key, value])),

    get: async (area, key) => (await db.get('entries', [area, key]))?.value,

    async write(changes) {
      const transaction = db.transaction('entries', 'readwrite', { durability: 'strict' });
      const { store } = transaction;
      const requests = changes.map(async (change) => {
        try {
          if (!('key' in change)) return store.delete(wholeArea(change.area));
          const { area, key, value } = change;
          return value === null ? store.delete([area, key]) : store.put({ area, key, value });
        } catch (error) {
          // A request that cannot even be made would leave the earlier ones to commit.
          transaction.abort();
          throw error;
        }
      });
      await Promise.all([...requests, transaction.done]);
      otherTabs.postMessage([...new Set(changes.map(({ area }) => area))]);
    },

    onChangedElsewhere(listener) {
      otherTabs.addEventListener('message', ({ data }: MessageEvent<string[]>) => listener(data));
    },

    whenLeader: () =>
      new Promise((elected) => {
        void navigator.locks.request(name, () => {
          elected();
          return untilClosed;
        });
      }),

    async close() {
      // Transactions finish in order, so this one outlasts every write that is under way.
      await db.transaction('entries', 'readwrite').done;
      otherTabs.close();
      db.close();
      resign();
    },
  };
}
