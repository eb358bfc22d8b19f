import { randomUUID } from 'node:crypto';
import { planners } from '@icm/domain/api/access';
import { assets } from '@icm/domain/assets/asset';
import { onlyPlannersAssign } from '@icm/domain/problems/work';
import { createWorkOrder } from '@icm/domain/work-orders/commands';
import { storedLists } from '@icm/domain/work-orders/lists';
import type { WorkOrderDraft } from '@icm/domain/work-orders/rules';
import { type WorkOrder } from '@icm/domain/work-orders/work-order';
import type { Member } from '../../auth/callers';
import type { SiteWriter } from '../../db/site-writer';
import { onCommand } from '../../http/handlers';
import { checkAssignee } from '../users/membership';
import { insertWorkOrders } from './insert-orders';
import { notifyAssignees } from './notify-assignees';

async function raise(site: SiteWriter, draft: WorkOrderDraft, user: Member) {
  const isPlanner = planners.includes(user.role);
  if (draft.assignee_id && !isPlanner) throw onlyPlannersAssign();
  await checkAssignee(site, draft.assignee_id);

  const is_request = !isPlanner || draft.is_request;
  const orders = await insertWorkOrders(site, [{ ...draft, is_request, created_by: user.id }]);
  await notifyAssignees(site, orders);
  return orders[0] as WorkOrder;
}

export const creationRoutes = [
  onCommand(createWorkOrder, async (site, input, user) => {
    // A problem that was reported offline is kept, though its asset was deleted meanwhile.
    await site[input.is_request ? 'get' : 'getLive'](assets, input.asset_id, 'asset_id');
    const { steps, parts } = storedLists(input, [], randomUUID);
    return raise(site, { ...input, steps, parts }, user);
  }),
];
