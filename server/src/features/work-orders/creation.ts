import { randomUUID } from 'node:crypto';
import { alerts } from '@icm/domain/alerts/alert';
import { planners } from '@icm/domain/api/access';
import { assets } from '@icm/domain/assets/asset';
import { points } from '@icm/domain/points/point';
import { failureAfterRepair, onlyPlannersAssign } from '@icm/domain/problems/work';
import { createWorkOrder } from '@icm/domain/work-orders/commands';
import { createOrderFromAlert, draftFromAlert } from '@icm/domain/work-orders/from-alert';
import { storedLists } from '@icm/domain/work-orders/lists';
import type { WorkOrderDraft } from '@icm/domain/work-orders/rules';
import { workOrders, type WorkOrder } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { Member } from '../../auth/callers';
import type { SiteWriter } from '../../db/site-writer';
import { onCommand } from '../../http/handlers';
import { checkParts } from '../parts/queries';
import { checkAssignee } from '../users/membership';
import { issueOrders } from './issue-orders';
import { unfinishedOrders } from './queries';

async function raise(site: SiteWriter, draft: WorkOrderDraft, user: Member) {
  const isPlanner = planners.includes(user.role);
  if (draft.assignee_id && !isPlanner) throw onlyPlannersAssign();
  await checkAssignee(site, draft.assignee_id);
  await checkParts(site, draft.parts);

  const is_request = !isPlanner || draft.is_request;
  const orders = await issueOrders(site, [{ ...draft, is_request, created_by: user.id }]);
  return orders[0] as WorkOrder;
}

export const creationRoutes = [
  onCommand(createWorkOrder, async (site, input, user) => {
    // A problem that was reported offline is kept, though its asset was deleted meanwhile.
    await site[input.is_request ? 'get' : 'getLive'](assets, input.asset_id, 'asset_id');
    if (input.failed_at && input.failed_at > site.now) throw failureAfterRepair();
    const { steps, parts } = storedLists(input, [], randomUUID);
    return raise(site, { ...input, steps, parts }, user);
  }),

  onCommand(createOrderFromAlert, async (site, { id, work_order_id }, user) => {
    const alert = await site.get(alerts, id);
    const [existing] = await unfinishedOrders(site, sql`alert_id = ${id}`);
    if (existing) {
      if (!work_order_id || work_order_id === existing.id) return existing;
      const merged_ids = [...existing.merged_ids, work_order_id];
      return site.update(workOrders, { id: existing.id, merged_ids });
    }
    const point = await site.get(points, alert.point_id);
    await site.getLive(assets, point.asset_id);
    return raise(site, { ...draftFromAlert(alert, point), id: work_order_id }, user);
  }),
];
