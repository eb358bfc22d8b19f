import { isDeepStrictEqual } from 'node:util';
import { siteRecord, type Collection } from '@icm/domain/api/collection';
import type { FieldChanges } from './tables';

const isContent = (field: string) => !(field in siteRecord.shape);

export const valueOf = (record: object | null, field: string): unknown =>
  (record as Record<string, unknown> | null)?.[field] ?? null;

export function changesBetween(before: object | null, after: object | null): FieldChanges {
  const changes: FieldChanges = {};
  for (const field of Object.keys(after ?? before ?? {}).filter(isContent)) {
    const from = valueOf(before, field);
    const to = valueOf(after, field);
    if (!isDeepStrictEqual(from, to)) changes[field] = { from, to };
  }
  return changes;
}

/** The fields of a collection that a patch sets. Null clears a field; undefined leaves it. */
export function definedFields<Row>(collection: Collection, patch: Partial<Row>): Partial<Row> {
  const set = Object.entries(patch).filter(
    ([field, value]) =>
      value !== undefined && isContent(field) && collection.fields.includes(field),
  );
  return Object.fromEntries(set) as Partial<Row>;
}
