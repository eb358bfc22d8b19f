import { notFound } from '@icm/domain/problems/general';
import { unfinishedStatuses, workOrders } from '@icm/domain/work-orders/work-order';
import { sql, type RawBuilder } from 'kysely';
import type { SiteReader } from '../../db/site-reader';

/** Written with literals, so that the partial indexes apply. */
export const isUnfinishedSql = sql<boolean>`status in (${sql.join(
  unfinishedStatuses.map((status) => sql.lit(status)),
)})`;

export const unfinishedOrders = (site: SiteReader, condition: RawBuilder<unknown>) =>
  site.where(workOrders, sql`${isUnfinishedSql} and ${condition}`);

/** The order with this id, or the one into which a device's order of that id was merged. */
export async function getOrder(site: SiteReader, id: string, field?: string) {
  const order =
    (await site.find(workOrders, id)) ??
    (await site.where(workOrders, sql`alert_id is not null and ${id} = any(merged_ids)`))[0];
  if (!order) throw notFound(workOrders.noun, field);
  return order;
}

export const eventsOf = (site: SiteReader, orderId: string) =>
  site
    .selectFrom('audit_log')
    .where('collection', '=', workOrders.name)
    .where('record_id', '=', orderId);
