import { counted } from '@icm/domain/text/count';
import { users, type User } from '@icm/domain/users/user';
import { consequencesOf } from '@icm/domain/work-orders/rules';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import { observe, type RecordChange } from '../../db/observer';
import type { Dependent } from '../../feature';
import { unfinishedOrders } from './queries';

export const cancelledWithAsset: Dependent = {
  async describe(site, { assetId }) {
    const { length } = await unfinishedOrders(site, sql`asset_id = ${assetId}`);
    return length > 0 ? `${counted(length, 'unfinished work order')} will be cancelled.` : null;
  },
  async release(site, { assetId }) {
    const orders = await unfinishedOrders(site, sql`asset_id = ${assetId}`);
    const why = { cancelled_at: site.now, cancel_reason: 'The asset was deleted.' };
    await site.updateMany(
      workOrders,
      orders.map(({ id }) => ({ id, status: 'cancelled', ...why })),
    );
  },
};

export const leaversAmong = (changes: RecordChange<User>[]) =>
  changes
    .filter(({ before, after }) => before?.active && !after.active)
    .map(({ after }) => after.id);

/** A leaver's work would otherwise stay on a list that nobody reads. */
export const unassignLeavers = observe(users, async (site, changes) => {
  for (const leaver of leaversAmong(changes)) {
    const orders = await unfinishedOrders(site, sql`assignee_id = ${leaver}`);
    const edit = { assignee_id: null };
    await site.updateMany(
      workOrders,
      orders.map((order) => ({ id: order.id, ...edit, ...consequencesOf(order, edit, site.now) })),
    );
  }
});
