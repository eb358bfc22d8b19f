import { hash } from 'node:crypto';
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
import { issueOrders } from '../work-orders/issue-orders';
import { isUnfinishedSql } from '../work-orders/queries';

/** So that an import of many overdue programs never holds the site's lock for long. */
const ordersPerWrite = 100;

/**
 * After a restore from a backup, an order is made again. It and its steps get the same ids as before,
 * so that the work which devices resend finds them.
 */
const idFrom = (...seeds: (string | number)[]) =>
  hash('sha256', seeds.join()).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

export function draftFor(program: Program, id: string, due_at: string): WorkOrderDraft {
  const lists = { steps: program.steps.map((text) => ({ text })), parts: program.parts };
  let items = 0;
  const { steps, parts } = storedLists(lists, [], () => idFrom(id, items++));
  return { ...orderFieldsOf(program), id, due_at, steps, parts };
}

const isOfProgram = sql`site_id = programs.site_id and program_id = programs.id`;

type Candidate = Program & {
  run_hours: number | null;
  made: number;
  put_off_due_at: string | null;
};

/** The SQL only leaves out programs that are plainly not due. `dueDateToday` decides. */
async function draftsDue(site: SiteReader, among = sql`true`) {
  const near = await site.query(sql<Candidate>`
    select programs.*, run_hours,
      (select count(*) from work_orders where ${isOfProgram}) as made,
      (select min(due_at) from work_orders
        where ${isOfProgram} and closed_at is null and cancelled_at >= last_done_at
          and programs.deferred_until is not null) as put_off_due_at
    from programs
    join assets on assets.site_id = programs.site_id and assets.id = programs.asset_id
    where programs.site_id = ${site.id} and ${among}
      and not paused and programs.deleted_at is null and assets.deleted_at is null
      and (last_done_at + make_interval(days => interval_days - coalesce(lead_days, 0) - 2) < ${site.now}
        or last_done_hours + interval_hours - 1 < run_hours)
      and not exists (select from work_orders where ${isOfProgram} and ${isUnfinishedSql})
    order by programs.created_at, programs.id`);
  if (near.length === 0) return [];

  const timezone = await site.timezone();
  const today = siteDateOf(site.now, timezone);
  return near.flatMap((program) => {
    const date = dueDateToday(program, outlookOf(program, program.run_hours, timezone), today);
    if (!date) return [];
    // Run hours do not say when they were reached, so deferred work would start afresh as not overdue.
    const [due, putOff] = [dueOn(date, timezone), program.put_off_due_at];
    // The site is a seed, because an import brings the orders that the program made on another.
    const id = idFrom(site.id, program.id, program.made);
    return draftFor(program, id, putOff && putOff < due ? putOff : due);
  });
}

export async function generateDueOrders(access: SiteAccess) {
  const waiting = (await access.read(draftsDue)).map(({ program_id }) => program_id);
  const orders: WorkOrder[] = [];
  for (const ids of chunksOf(waiting, ordersPerWrite)) {
    const batch = sql`programs.id = any(${ids}::uuid[])`;
    const made = await access.write(async (site) =>
      issueOrders(site, await draftsDue(site, batch)),
    );
    orders.push(...made);
  }
  return orders;
}
