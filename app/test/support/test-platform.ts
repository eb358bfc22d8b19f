import { randomUUID } from 'node:crypto';
import { sqliteStorage } from '../../src/platform/native/sqlite-storage';
import { wasmDatabase } from './wasm-sqlite';

/** A phone's platform on the real SQLite store. What it keeps outlives the app that it runs. */
export function testPlatform(SQL, parts) {
  const [databases, secrets, wakeListeners] = [new Map(), new Map(), new Set<() => void>()];
  const [toasts, announced] = [[], []];
  return {
    databases,
    toasts,
    announced,
    wake: () => wakeListeners.forEach((listener) => listener()),

    randomId: randomUUID,
    ownServer: null,
    toast: (toast) => toasts.push(toast),
    notifications: {
      permission: async () => 'denied',
      announce: async (notice) => announced.push(notice),
      onOpened: () => () => undefined,
    },
    Scanner: () => null,
    // Never connects, so the app has to get by on polling.
    openSocket: () => ({ close: () => undefined }),
    onWake(listener) {
      wakeListeners.add(listener);
      return () => wakeListeners.delete(listener);
    },
    openStorage(name) {
      if (!databases.has(name)) databases.set(name, wasmDatabase(SQL));
      return sqliteStorage(databases.get(name));
    },
    secrets: {
      get: async (userId, name) => secrets.get(userId + name) ?? undefined,
      set: async (userId, name, value) => void secrets.set(userId + name, value),
    },
    ...parts,
  };
}
