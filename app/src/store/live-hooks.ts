import { second } from '@icm/domain/time/durations';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { usePlatform } from '../session/context';
import { throttled } from '../sync/throttled';
import type { LiveRows } from './live-rows';

type AnyRow = [string, ...unknown[]];

export function useLiveRow<Row extends AnyRow>(rows: LiveRows<Row>, id: string | null | undefined) {
  const watch = useCallback(
    (watcher: () => void) => (id ? rows.watch(id, watcher) : () => undefined),
    [rows, id],
  );
  return useSyncExternalStore(watch, () => (id ? rows.get(id) : undefined));
}

const wholePlantEveryMs = 3 * second;

/** Finds any row, for work on the whole plant. It is a new function at most every few seconds. */
export function useLiveLookup<Row extends AnyRow>(rows: LiveRows<Row>) {
  const { clock } = usePlatform();
  const look = useCallback(() => ({ version: rows.version, get: rows.get.bind(rows) }), [rows]);
  const [seen, setSeen] = useState(look);
  useEffect(() => {
    const catchUp = () => setSeen((last) => (last.version === rows.version ? last : look()));
    const soon = throttled(clock, wholePlantEveryMs, catchUp);
    const stop = rows.onChange.add(soon.run);
    catchUp();
    return () => {
      stop();
      soon.cancel();
    };
  }, [rows, clock, look]);
  return seen.get;
}
