import { prepareZXingModule } from 'barcode-detector';
import { Toaster } from 'burnt/web';
import barcodeReader from 'zxing-wasm/reader/zxing_reader.wasm';
import { commonPlatform } from '../common';
import type { Platform } from '../platform';
import type { Storage } from '../storage';
import { browserFiles } from './files';
import { indexedDbStorage } from './indexeddb-storage';
import { browserNotifications } from './notifications';

// By default the reader comes from a CDN, which neither a plant's network nor our policy allows.
prepareZXingModule({ overrides: { locateFile: () => barcodeReader } });

async function inStoreOf<Result>(userId: string, work: (storage: Storage) => Promise<Result>) {
  const storage = await indexedDbStorage(userId);
  return work(storage).finally(() => storage.close());
}

export const browserPlatform: Platform = {
  ...commonPlatform,
  ownServer: location.origin,
  files: browserFiles,
  notifications: browserNotifications,
  Toaster: () => <Toaster position="top-center" theme="system" />,

  openStorage(name) {
    // Asks the browser not to evict unsent work when the disk runs low.
    void navigator.storage.persist();
    return indexedDbStorage(name);
  },

  secrets: {
    get: (userId, name) => inStoreOf(userId, (storage) => storage.get('secrets', name)),
    set: (userId, key, value) =>
      inStoreOf(userId, (storage) => storage.write([{ area: 'secrets', key, value }])),
  },

  onWake(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline', 'visibilitychange']) {
      addEventListener(event, listener, { signal: listening.signal });
    }
    return () => listening.abort();
  },
};
