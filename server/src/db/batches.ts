import { randomUUID } from 'node:crypto';
import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { notFound } from '@icm/domain/problems/general';
import { sql } from 'kysely';
import { changesBetween, definedFields, valueOf } from './field-changes';
import type { Patch } from './site-writer';

// A batch is made without the database, so a large one can be ready before its site is locked.

/** A JSON list as rows of a table. A column that a row leaves out comes from `shared`, or is null. */
export const asRows = (table: string, json: string, shared: object = {}) =>
  sql`jsonb_populate_recordset(
    jsonb_populate_record(null::${sql.table(table)}, ${JSON.stringify(shared)}::jsonb), ${json}::jsonb)`;

export function additionsOf<Row extends SiteRecord>(
  collection: Collection<Row>,
  values: Partial<Row>[],
) {
  const rows = values.map((row) => ({
    ...definedFields(collection, row),
    ...(row.created_at && { created_at: row.created_at }),
    id: row.id ?? randomUUID(),
  }));
  const blank: object = Object.fromEntries(collection.fields.map((field) => [field, null]));
  const records = rows.map((row) => ({ ...(blank as Row), ...row }));
  return { collection, records, json: JSON.stringify(rows) };
}
export type Additions<Row extends SiteRecord = SiteRecord> = ReturnType<typeof additionsOf<Row>>;

/** It holds only for as long as the `stored` records stay as they are. */
export function updatesOf<Row extends SiteRecord>(
  collection: Collection<Row>,
  stored: Row[],
  patches: Patch<Row>[],
) {
  const states = new Map(stored.map((before) => [before.id, { before, after: { ...before } }]));
  const records = patches.map((patch): Row => {
    const state = states.get(patch.id);
    if (!state) throw notFound(collection.noun);
    return Object.assign(state.after, definedFields(collection, patch));
  });

  const columns = new Set<string>();
  const changes = [...states.values()].filter(({ before, after }) => {
    const fields = Object.keys(changesBetween(before, after));
    fields.forEach((field) => columns.add(field));
    return fields.length > 0;
  });
  const rows = changes.map(({ after }) =>
    Object.fromEntries(['id', ...columns].map((field) => [field, valueOf(after, field)])),
  );
  return { collection, records, changes, columns: [...columns], json: JSON.stringify(rows) };
}
export type Updates<Row extends SiteRecord = SiteRecord> = ReturnType<typeof updatesOf<Row>>;
