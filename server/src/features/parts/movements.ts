import { stockMovementSchema } from '@icm/domain/parts/movement';
import { parts } from '@icm/domain/parts/part';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { pagePosition } from '../../sync/collection-routes';

export async function pageOfMovements(
  site: SiteReader,
  { id, limit, after }: { id: string; limit: number; after?: string },
) {
  await site.get(parts, id);
  let query = site
    .selectFrom('stock_movements')
    .select(stockMovementSchema.keyof().options)
    .where('part_id', '=', id)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (after)
    query = query.where(sql<boolean>`(at, id) < (${sql.join(pagePosition.decode(after))})`);

  const found = await query.execute();
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? pagePosition.encode([last.at, last.id]) : null };
}
