import { listOf, oneOf, type Collection } from '@icm/domain/api/collection';
import { id, instant } from '@icm/domain/api/fields';
import { invalidPage } from '@icm/domain/problems/general';
import { sql } from 'kysely';
import { z } from 'zod';
import { valueOf } from '../db/field-changes';
import { onQuery } from '../http/handlers';
import type { Route } from '../http/route';
import { opaqueText } from './opaque-text';
import type { Source } from './source';

/** The place after a record in a list that is ordered by a time and then by id. */
export const pagePosition = opaqueText(z.tuple([instant, id]), invalidPage);

type ListQuery = z.output<ReturnType<typeof listOf>['input']>;

function conditionFor(collection: Collection, query: ListQuery) {
  const conditions = Object.keys(collection.filters)
    .filter((field) => query[field] !== undefined)
    .map((field) => sql`${sql.id(field)} = ${query[field]}`);
  if (collection.keepsDeleted && !query.include_deleted) conditions.push(sql`deleted_at is null`);
  if (query.after) {
    const [time, lastId] = pagePosition.decode(query.after);
    conditions.push(sql`(${sql.id(collection.sortedBy)}, id) > (${time}, ${lastId})`);
  }
  return sql.join([sql`true`, ...conditions], sql` and `);
}

export function collectionRoutes(offered: Source): Route[] {
  const { collection, enrichedSchema = collection.schema } = offered;
  const described = { ...collection, schema: enrichedSchema };
  return [
    onQuery(listOf(described), async (site, query) => {
      const order = sql`order by ${sql.id(collection.sortedBy)}, id limit ${query.limit + 1}`;
      const found = await site.where(collection, conditionFor(collection, query), order);
      const items = found.slice(0, query.limit);
      const last = found.length > query.limit ? items.at(-1) : undefined;
      return {
        items: (await offered.enrich?.(site, items)) ?? items,
        next: last
          ? pagePosition.encode([valueOf(last, collection.sortedBy) as string, last.id])
          : null,
      };
    }),

    onQuery(oneOf(described), async (site, input) => {
      const record = await site.get(collection, input.id);
      return (await offered.enrich?.(site, [record]))?.[0] ?? record;
    }),
  ];
}
