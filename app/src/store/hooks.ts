import { isLive, type Collection, type SiteRecord } from '@icm/domain/api/collection';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { recordIn } from './cache';
import { selectRecord, selectRecords, selectRecordsWhere, selectTable } from './records';
import type { State } from './store';

export const useStoreValue = useSelector.withTypes<State>();

export const useRecord = <Row extends SiteRecord>(
  collection: Collection<Row>,
  id: string | null | undefined,
) => useStoreValue((state) => selectRecord(state, collection, id));

export const useRecords = <Row extends SiteRecord>(collection: Collection<Row>) =>
  useStoreValue((state) => selectRecords(state, collection));

export const useRecordsWhere = <Row extends SiteRecord, Field extends keyof Row & string>(
  collection: Collection<Row>,
  field: Field,
  value: Row[Field] | undefined,
) => useStoreValue((state) => selectRecordsWhere(state, collection, field, value));

/** A function that finds records by id, for lists that join collections. */
export function useLookup<Row extends SiteRecord>(collection: Collection<Row>) {
  const table = useStoreValue((state) => selectTable(state, collection));
  return useCallback(
    (id: string | null | undefined) => (id ? (recordIn(table, id) as Row | undefined) : undefined),
    [table],
  );
}

export const useHasRecords = (collection: Collection) =>
  useStoreValue((state) => {
    const table = selectTable(state, collection);
    return Object.keys(table).some((bucket) => Object.values(table[bucket] ?? {}).some(isLive));
  });
