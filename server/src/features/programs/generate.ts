import { randomUUID } from 'node:crypto';
import { chunksOf } from '@icm/domain/lists/chunks';
import { dueDateToday, outlookOf } from '@icm/domain/programs/next-due';
import { orderFieldsOf, type Program } from '@icm/domain/programs/program';
import { siteDateOf } from '@icm/domain/time/site-time';
import { storedLists } from '@icm/domain/work-orders/lists';
import { dueOn, type WorkOrderDraft } from '@icm/domain/work-orders/rules';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { insertWorkOrders } from '../work-orders/insert-orders';
import { notifyAssignees } from '../work-orders/notify-assignees';
import { isUnfinishedSql } from '../work-orders/queries';

/** So that an import of many overdue programs never holds the site's lock for long. */
const ordersPerWrite = 100;

export function draftFor(program: Program, due_at: string): WorkOrderDraft {
  const lists = { steps: program.steps.map((text) => ({ text })), parts: program.parts };
  return {
    ...orderFieldsOf(program),
    ...storedLists(lists, [], randomUUID),
    due_at,
  };
}

/** The SQL only leaves out programs that are plainly not due. `dueDateToday` decides. */
async function draftsDue(site: SiteReader, among = sql`true`) {
  const near = await site.query(sql<Program & { run_hours: number | null }>`
    select programs.*, run_hours from programs
    join assets on assets.site_id = programs.site_id and assets.id = programs.asset_id
    where programs.site_id = ${site.id} and ${among}
      and not paused and programs.deleted_at is null and assets.deleted_at is null
      and (last_done_at + make_interval(days => interval_days - coalesce(lead_days, 0) - 2) < ${site.now}
        or last_done_hours + interval_hours - 1 < run_hours)
      and not exists (
        select from work_orders
        where site_id = programs.site_id and program_id = programs.id and ${isUnfinishedSql})
    order by programs.created_at, programs.id`);
  if (near.length === 0) return [];

  const timezone = await site.timezone();
  const today = siteDateOf(site.now, timezone);
  return near.flatMap((program) => {
    const date = dueDateToday(program, outlookOf(program, program.run_hours, timezone), today);
    return date ? draftFor(program, dueOn(date, timezone)) : [];
  });
}

export async function issue(site: SiteWriter, drafts: WorkOrderDraft[]) {
  const orders = await insertWorkOrders(site, drafts);
  await notifyAssignees(site, orders);
  return orders;
}

export async function generateDueOrders(access: SiteAccess) {
  const waiting = (await access.read(draftsDue)).map(({ program_id }) => program_id);
  const orders: WorkOrder[] = [];
  for (const ids of chunksOf(waiting, ordersPerWrite)) {
    const batch = sql`programs.id = any(${ids}::uuid[])`;
    orders.push(...(await access.write(async (site) => issue(site, await draftsDue(site, batch)))));
  }
  return orders;
}
