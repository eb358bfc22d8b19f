import type { SiteRecord } from '@icm/domain/api/collection';
import { groupBy } from '@icm/domain/lists/group-by';
import type { PullPage } from '@icm/domain/sync/pull';

export type Bucket = Readonly<Record<string, SiteRecord>>;

/**
 * A collection's records in up to 256 buckets. A change copies and saves one bucket, not 50,000
 * records, and a whole plant is a few hundred writes to disk.
 */
export type Table = Readonly<Record<string, Bucket>>;

/** The records that the server has confirmed, and how far into its change feed they reach. */
export interface Cache {
  tables: Readonly<Record<string, Table>>;
  position: Pick<PullPage, 'cursor' | 'version' | 'epoch' | 'more'> | null;
}

export const emptyCache: Cache = { tables: {}, position: null };
export const emptyTable: Table = {};

export const bucketOf = (id: string) => id.slice(-2);

export const recordIn = (table: Table, id: string) => table[bucketOf(id)]?.[id];

/** A copy of the table with these records set, or removed where there is no record. */
export function withRecords(table: Table, changes: [id: string, record?: SiteRecord][]): Table {
  const next = { ...table };
  for (const [name, group] of groupBy(changes, ([id]) => bucketOf(id))) {
    const bucket = { ...table[name] };
    for (const [id, record] of group) {
      if (record) bucket[id] = record;
      else delete bucket[id];
    }
    next[name] = bucket;
  }
  return next;
}

export function withPage(cache: Cache, { reset, changes, ...position }: PullPage): Cache {
  const tables = reset ? {} : { ...cache.tables };
  for (const { collection, records, removed } of changes) {
    tables[collection] = withRecords(tables[collection] ?? emptyTable, [
      ...records.map((record): [string, SiteRecord] => [record.id, record]),
      ...removed.map((id): [string] => [id]),
    ]);
  }
  return { tables, position };
}
