import { useCallback, useSyncExternalStore } from 'react';
import type { LiveRows } from './live-rows';

type AnyRow = [string, ...unknown[]];

export function useLiveRow<Row extends AnyRow>(rows: LiveRows<Row>, id: string | null | undefined) {
  const watch = useCallback(
    (watcher: () => void) => (id ? rows.watch(id, watcher) : () => undefined),
    [rows, id],
  );
  return useSyncExternalStore(watch, () => (id ? rows.get(id) : undefined));
}

/** Finds any row, for work on the whole plant. It is a new function at most every few seconds. */
export function useLiveLookup<Row extends AnyRow>(rows: LiveRows<Row>) {
  const subscribe = useCallback((listener: () => void) => rows.onChange.add(listener), [rows]);
  return useSyncExternalStore(subscribe, () => rows.lookUp);
}
