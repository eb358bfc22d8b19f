import { assets } from '@icm/domain/assets/asset';
import { formatSiteTime } from '@icm/domain/time/site-time';
import { isUnfinished } from '@icm/domain/work-orders/rules';
import { priorityNames, workOrderCode } from '@icm/domain/work-orders/wording';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import type { SiteWriter } from '../../db/site-writer';
import { queueNotices } from '../notifications/queue-notices';

/** Tells people of the work that they were given, unless they gave it to themselves. */
export async function notifyAssignees(site: SiteWriter, orders: WorkOrder[]) {
  const given = orders.filter(
    (order): order is WorkOrder & { assignee_id: string } =>
      isUnfinished(order) &&
      order.assignee_id !== null &&
      order.assignee_id !== site.journal.author?.userId,
  );
  if (given.length === 0) return;

  const timezone = await site.timezone();
  const assetIds = given.map(({ asset_id }) => asset_id);
  const names = new Map((await site.findMany(assets, assetIds)).map(({ id, name }) => [id, name]));
  await queueNotices(
    site,
    given.map((order) => ({
      category: 'work',
      title: `Assigned to you: ${order.title}`,
      body: [
        workOrderCode(order),
        names.get(order.asset_id),
        `${priorityNames[order.priority]} priority`,
        order.due_at && `due ${formatSiteTime(order.due_at, timezone, 'day')}`,
      ]
        .filter(Boolean)
        .join(' · '),
      data: { work_order_id: order.id },
      audience: { user_ids: [order.assignee_id] },
    })),
  );
}
