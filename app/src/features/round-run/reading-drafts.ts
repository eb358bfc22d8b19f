import { hasOwnAnswers, type DraftEntry } from '@icm/domain/round-run/entry';
import { createSelector } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import { useSession } from '../../session/context';
import { entriesOf, entryShelf, writeAlone } from '../rounds/entries';

const prefix = 'reading/';

/** The points for which a single reading has been typed but not saved. */
export const selectDraftedPoints = createSelector([entryShelf.select], (entries) =>
  Object.entries(entries).flatMap(([key, entry]) =>
    key.startsWith(prefix) && hasOwnAnswers(entry) ? key.slice(prefix.length) : [],
  ),
);

export function useReadingDraft(pointId: string) {
  const session = useSession();
  const [entries, key] = [entriesOf(session), prefix + pointId];
  return {
    entry: useSyncExternalStore(entries.subscribe, () => entries.get(key)),
    onChange: (change: (entry: DraftEntry) => DraftEntry) => entries.change(key, change),
    remove: (write = writeAlone(session)) => entries.remove([key], write),
  };
}
