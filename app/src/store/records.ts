import { isLive, type Collection, type SiteRecord } from '@icm/domain/api/collection';
import type { Effect } from '@icm/domain/api/effects';
import { groupBy } from '@icm/domain/lists/group-by';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { emptyTable, recordIn, withRecords, type Table } from './cache';
import { selectOutbox, type OutboxItem } from './outbox-items';
import type { State } from './store';

function withEffect(table: Table, { kind, id, fields }: Effect): Table {
  const record = recordIn(table, id);
  if (kind === 'create') return record ? table : withRecords(table, [[id, fields as SiteRecord]]);
  if (!record) return table;
  return withRecords(table, [kind === 'remove' ? [id] : [id, { ...record, ...fields }]]);
}

// Remembered by each effect, so that a command on one collection leaves the others' lists as they were.
const withEffects = weakMapMemoize((table: Table, ...effects: Effect[]) =>
  effects.reduce(withEffect, table),
);

const withPending = weakMapMemoize((table: Table, outbox: OutboxItem[], name: string) => {
  const effects = outbox.filter(({ state }) => state !== 'refused').flatMap((item) => item.effects);
  return withEffects(table, ...effects.filter(({ collection }) => collection === name));
});

/** The confirmed records with the pending commands laid over them. */
export const selectTable = (state: State, { name }: Collection): Table =>
  withPending(state.cache.tables[name] ?? emptyTable, selectOutbox(state), name);

const liveRecords = weakMapMemoize((table: Table) =>
  Object.values(table).flatMap((bucket) => Object.values(bucket).filter(isLive)),
);

const indexBy = weakMapMemoize((table: Table, field: string) =>
  groupBy(liveRecords(table), (record): unknown => record[field as keyof SiteRecord]),
);

const none: never[] = [];

/** A record by its id, deleted or not. */
export const selectRecord = <Row extends SiteRecord>(
  state: State,
  collection: Collection<Row>,
  id: string | null | undefined,
) => (id ? (recordIn(selectTable(state, collection), id) as Row | undefined) : undefined);

/** The records that are not deleted, in no particular order. */
export const selectRecords = <Row extends SiteRecord>(state: State, collection: Collection<Row>) =>
  liveRecords(selectTable(state, collection)) as unknown as readonly Row[];

/** The live records with this value in a field, from an index that is built once. */
export const selectRecordsWhere = <Row extends SiteRecord, Field extends keyof Row & string>(
  state: State,
  collection: Collection<Row>,
  field: Field,
  value: Row[Field] | undefined,
) =>
  (indexBy(selectTable(state, collection), field).get(value) ?? none) as unknown as readonly Row[];
