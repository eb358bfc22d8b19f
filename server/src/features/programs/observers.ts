import { assets } from '@icm/domain/assets/asset';
import { programs, type Program } from '@icm/domain/programs/program';
import { users } from '@icm/domain/users/user';
import { workOrders, type WorkOrder } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import { hoursAt } from '../run-hours/log';
import { leaversAmong } from '../work-orders/letting-go';

async function lastDoneAfter(site: SiteReader, program: Program, { closed_at }: WorkOrder) {
  if (!closed_at) return {};
  const hours = await hoursAt(site, program.asset_id, closed_at);
  return {
    ...(closed_at > program.last_done_at && { last_done_at: closed_at }),
    ...(hours !== null && { last_done_hours: Math.max(hours, program.last_done_hours ?? 0) }),
  };
}

const followOrders = observe(workOrders, async (site, changes) => {
  for (const { before, after } of changes) {
    if (!before || !after.program_id) continue;
    const { closed_at, deferred_until } = after;
    if (closed_at === before.closed_at && deferred_until === before.deferred_until) continue;
    const program = await site.get(programs, after.program_id);
    const lastDone = await lastDoneAfter(site, program, after);
    await site.update(programs, { id: program.id, deferred_until, ...lastDone });
  }
});

/** A program counts from an asset's first known hours, and never from more than it now has. */
const followHours = observe(assets, async (site, changes) => {
  const restarted = changes
    .filter(
      ({ before, after }) =>
        before && (after.run_hours ?? Infinity) < (before.run_hours ?? Infinity),
    )
    .map(({ after }) => after.id);
  if (restarted.length === 0) return;
  const patches = await site.query(sql<{ id: string; last_done_hours: number }>`
    select programs.id, run_hours as last_done_hours from programs
    join assets on assets.site_id = programs.site_id and assets.id = programs.asset_id
    where programs.site_id = ${site.id} and asset_id = any(${restarted}::uuid[])
      and (last_done_hours is null or last_done_hours > run_hours)`);
  await site.updateMany(programs, patches);
});

const followLeavers = observe(users, async (site, changes) => {
  for (const leaver of leaversAmong(changes)) {
    const theirs = await site.where(programs, sql`assignee_id = ${leaver}`);
    await site.updateMany(
      programs,
      theirs.map(({ id }) => ({ id, assignee_id: null })),
    );
  }
});

export const programObservers = [followOrders, followHours, followLeavers];
