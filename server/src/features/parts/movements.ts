import type { StockMovement } from '@icm/domain/parts/movement';
import { parts } from '@icm/domain/parts/part';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { newestFirst, type PageQuery } from '../../sync/newest-first';

export async function pageOfMovements(site: SiteReader, query: PageQuery & { id: string }) {
  await site.get(parts, query.id);
  const movements = sql<StockMovement>`
    select id, part_id, at, qty, reason, order_id, user_id, note from stock_movements
    where site_id = ${site.id} and part_id = ${query.id}`;
  return newestFirst(site, movements, 'at', query);
}
