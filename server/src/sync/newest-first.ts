import { sql, type RawBuilder } from 'kysely';
import type { SiteReader } from '../db/site-reader';
import { pagePosition } from './collection-routes';

export interface PageQuery {
  limit: number;
  after?: string;
}

/** One page of a query's rows, going back in time. */
export async function newestFirst<Time extends string, Row extends Record<Time | 'id', string>>(
  site: SiteReader,
  rows: RawBuilder<Row>,
  time: Time,
  { limit, after }: PageQuery,
) {
  const isEarlier = after
    ? sql`(${sql.id(time)}, id) < (${sql.join(pagePosition.decode(after))})`
    : sql`true`;
  const found = await site.query(sql<Row>`
    select * from (${rows}) as listed where ${isEarlier}
    order by ${sql.id(time)} desc, id desc limit ${limit + 1}`);
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? pagePosition.encode([last[time], last.id]) : null };
}
