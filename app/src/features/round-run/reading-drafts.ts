import { hasOwnAnswers } from '@icm/domain/round-run/entry';
import { createSelector } from '@reduxjs/toolkit';
import type { Session } from '../../session/session';
import { entriesOf, entryShelf, writeAlone } from '../rounds/entries';
import { useLiveEntry } from '../rounds/hooks';

const prefix = 'reading/';

/** The points for which a single reading has been typed but not saved. */
export const selectDraftedPoints = createSelector([entryShelf.select], (entries) =>
  Object.entries(entries).flatMap(([key, entry]) =>
    key.startsWith(prefix) && hasOwnAnswers(entry) ? key.slice(prefix.length) : [],
  ),
);

export const useReadingDraft = (pointId: string) => useLiveEntry(prefix + pointId);

export const removeReadingDraft = (
  session: Session,
  pointId: string,
  write = writeAlone(session),
) => entriesOf(session).remove([prefix + pointId], write);
