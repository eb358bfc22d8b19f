import { purchaseOrders, type PurchaseOrder } from '@icm/domain/purchase-orders/purchase-order';
import { sql } from 'kysely';
import { columnsOf, type SiteReader } from '../../db/site-reader';
import { newestFirst, type PageQuery } from '../../sync/newest-first';

export const isFinished = sql`status in ('received', 'cancelled')`;

const searchable = sql`
  lower(concat_ws(' ', number, supplier, jsonb_path_query_array(lines, '$[*].part')))`;

export function searchHistory(site: SiteReader, query: PageQuery & { search: string }) {
  const words = query.search.split(/\s+/).filter(Boolean);
  const conditions = words.map((word) => sql`strpos(${searchable}, lower(${word})) > 0`);
  const found = sql<PurchaseOrder>`
    select ${columnsOf(purchaseOrders)} from purchase_orders
    where site_id = ${site.id} and ${sql.join([isFinished, ...conditions], sql` and `)}`;
  return newestFirst(site, found, 'created_at', query);
}
