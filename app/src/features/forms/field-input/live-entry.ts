import { emptyEntry, type DraftEntry } from '@icm/domain/round-run/entry';
import { useSyncExternalStore } from 'react';
import { Listeners } from '../../../sync/listeners';

/**
 * A form that is being filled in. Each part of the screen follows only what it shows of it, so
 * that a key press draws its digit and nothing around it.
 */
export interface LiveEntry {
  get: () => DraftEntry;
  change: (change: (entry: DraftEntry) => DraftEntry) => void;
  subscribe: (listener: () => void) => () => void;
}

/** For the same entry, `select` must give the very same value. */
export const useEntryValue = <Value>(entry: LiveEntry, select: (entry: DraftEntry) => Value) =>
  useSyncExternalStore(entry.subscribe, () => select(entry.get()));

/** An entry that is saved nowhere. */
export function scratchEntry(): LiveEntry {
  const onChanged = new Listeners();
  let entry = emptyEntry;
  return {
    get: () => entry,
    subscribe: (listener) => onChanged.add(listener),
    change(change) {
      entry = change(entry);
      void onChanged.tell();
    },
  };
}
