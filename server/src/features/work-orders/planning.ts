import { randomUUID } from 'node:crypto';
import { isLive } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import {
  assetOfOrderDeleted,
  deferralNeeded,
  failureAfterRepair,
  orderDone,
  orderTiedToAsset,
} from '@icm/domain/problems/work';
import { siteDateOf } from '@icm/domain/time/site-time';
import {
  cancelWorkOrder,
  reopenWorkOrder,
  updateWorkOrder,
} from '@icm/domain/work-orders/commands';
import { historyItems } from '@icm/domain/work-orders/history';
import { storedLists } from '@icm/domain/work-orders/lists';
import { isUnfinished } from '@icm/domain/work-orders/rules';
import { workNotes, workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import { checkParts } from '../parts/queries';
import { checkAssignee } from '../users/membership';
import { changesItem, isNewest, onOrder, type OrderCall } from './on-order';

async function checkAsset({ site, order }: OrderCall, assetId = order.asset_id) {
  if (assetId === order.asset_id) return;
  if (order.program_id ?? order.alert_id) throw orderTiedToAsset();
  await site.getLive(assets, assetId, 'asset_id');
}

const textsOf = (steps: { text: string }[]) => steps.map(({ text }) => text);

export const planningRoutes = [
  onOrder(updateWorkOrder, async (call, { id, steps: listed, ...edit }) => {
    const { site, order, act } = call;
    await checkAsset(call, edit.asset_id);
    await checkAssignee(site, edit.assignee_id);
    await checkParts(site, edit.parts);
    if (edit.failed_at && edit.failed_at > (order.closed_at ?? site.now))
      throw failureAfterRepair();

    const winners = await site.journal.newerWins(workOrders, order, edit);
    const { steps, parts } = storedLists({ ...winners, steps: listed }, order.steps, randomUUID);
    // The wording of the steps competes only with other wordings, never with a tick.
    const rewords =
      steps &&
      (await changesItem(call, historyItems.stepList, textsOf(order.steps), textsOf(steps)));
    return updateWorkOrder.change(order, { ...winners, id, parts, ...(rewords && { steps }) }, act);
  }),

  onOrder(cancelWorkOrder, async (call, input) => {
    const { site, order, act } = call;
    if (order.status === 'done') throw orderDone();
    if (order.status === 'cancelled') return null;
    const today = siteDateOf(act.now, await site.timezone());
    if (order.program_id && (input.defer_until ?? today) <= today) throw deferralNeeded();
    if (!(await isNewest(call, 'status', order.status, 'cancelled'))) return null;
    return cancelWorkOrder.change(order, input, act);
  }),

  onOrder(reopenWorkOrder, async (call, input) => {
    const { site, order, act } = call;
    if (isUnfinished(order) || !(await isNewest(call, 'status', order.status, 'open'))) return null;
    if (!isLive(await site.get(assets, order.asset_id))) throw assetOfOrderDeleted();
    // Devices that joined after the order was finished never got its notes.
    const notes = await site.where(workNotes, sql`work_order_id = ${order.id}`);
    site.journal.touch(
      workNotes,
      notes.map(({ id }) => id),
    );
    return reopenWorkOrder.change(order, input, act);
  }),
];
