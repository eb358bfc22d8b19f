import type { Roles } from '@icm/domain/api/access';
import type { Endpoint } from '@icm/domain/api/endpoint';
import { notYourWork } from '@icm/domain/problems/work';
import { mayWorkOn } from '@icm/domain/work-orders/rules';
import {
  workOrders,
  type WorkOrder,
  type workOrderSchema,
} from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { SiteWriter } from '../../db/site-writer';
import { onCommand } from '../../http/handlers';
import { setStockUse } from '../parts/stock';
import { notifyAssignees } from './notify-assignees';
import { eventsOf, getOrder } from './queries';

export interface OrderCall {
  site: SiteWriter;
  order: WorkOrder;
  act: { now: string; userId: string };
}

/** Whether the order still had no assignee when this person worked on it offline. */
async function wasFreeWhenActed(site: SiteWriter, order: WorkOrder) {
  const next = await eventsOf(site, order.id)
    .select('changes')
    .where('acted_at', '>', site.actedAt)
    .where(sql<boolean>`changes ? 'assignee_id' and not changes ? 'number'`)
    .orderBy('acted_at')
    .executeTakeFirst();
  return next?.changes.assignee_id?.from === null;
}

/**
 * Handles a command on one order. `decide` gives the fields to store, or null to leave the order
 * as it is. The stock and the assignee's notice then follow from what changed.
 */
export function onOrder<Input extends z.ZodType<{ id: string }>>(
  command: Endpoint<Input, typeof workOrderSchema, Roles>,
  decide: (
    call: OrderCall,
    input: z.output<Input>,
  ) => Promise<Partial<WorkOrder> | null> | Partial<WorkOrder>,
) {
  return onCommand(command, async (site, input, user) => {
    const order = await getOrder(site, input.id);
    if (!mayWorkOn(order, user) && !(await wasFreeWhenActed(site, order))) throw notYourWork();
    const fields = await decide(
      { site, order, act: { now: site.actedAt, userId: user.id } },
      input,
    );
    if (!fields) return order;

    const saved = await site.update(workOrders, { ...fields, id: order.id });
    if (saved.status === 'done') await setStockUse(site, order.id, saved.parts);
    else if (order.status === 'done') await setStockUse(site, order.id, []);
    if (saved.assignee_id !== order.assignee_id || saved.reopened_at !== order.reopened_at) {
      await notifyAssignees(site, [saved]);
    }
    return saved;
  });
}

/** Whether nobody has changed a field since this person acted. If not, they are told. */
export async function isNewest(
  { site, order }: OrderCall,
  field: string,
  from: unknown,
  to: unknown,
) {
  const current = { id: order.id, [field]: from };
  return field in (await site.journal.newerWins(workOrders, current, { [field]: to }));
}

/** Puts one item of a list into the history, as a field of its own. */
export const noteItem = ({ site, order }: OrderCall, item: string, from: unknown, to: unknown) =>
  site.journal.audit(workOrders, order.id, { [item]: { from, to } });

export async function changesItem(call: OrderCall, item: string, from: unknown, to: unknown) {
  const wins = await isNewest(call, item, from, to);
  if (wins) noteItem(call, item, from, to);
  return wins;
}
