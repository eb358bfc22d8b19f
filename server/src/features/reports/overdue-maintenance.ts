import { outlookOf } from '@icm/domain/programs/next-due';
import { programs } from '@icm/domain/programs/program';
import type { Span } from '@icm/domain/reports/range';
import { overdueMaintenance, type OverdueRow } from '@icm/domain/reports/waiting-work';
import { dueOn } from '@icm/domain/work-orders/rules';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onReport } from './on-report';
import { dayCounter, selectNamed, wasUnfinished } from './waiting-work';

const unfinishedOrders = (site: SiteReader, span: Span) => sql`
  select * from work_orders where site_id = ${site.id} and ${wasUnfinished(span)}`;

/** Cancelling a program's order puts the work off. It is owed until the program is next done. */
const deferredOrders = (site: SiteReader, { through }: Span) => sql`
  select put_off.* from work_orders put_off
  join programs on programs.site_id = put_off.site_id and programs.id = put_off.program_id
  where put_off.site_id = ${site.id} and status = 'cancelled' and cancelled_at <= ${through}
    and put_off.deferred_until is not null and coalesce(programs.deleted_at > ${through}, true)
    and not (last_done_at > cancelled_at and last_done_at <= ${through})
    and not exists (
      select from work_orders done
      where done.site_id = put_off.site_id and done.program_id = put_off.program_id
        and done.number > put_off.number and done.closed_at <= ${through})`;

/** The orders that programs were owed but did not have, because generation had not run. */
async function unmadeOrders(site: SiteReader, span: Span) {
  const lapsed = await site.where(
    programs,
    sql`deleted_at is null and not paused and created_at <= ${span.through}
      and last_done_at + make_interval(days => interval_days - 1) < ${span.through}
      and id not in (
        select program_id from (${unfinishedOrders(site, span)}) as made
        where program_id is not null)`,
  );
  const orders = lapsed.map((program) => {
    const { id, site_id, asset_id, title, priority, assignee_id } = program;
    const { date } = outlookOf(program, null, span.timezone);
    const due_at = date && dueOn(date, span.timezone);
    return { program_id: id, site_id, asset_id, title, priority, assignee_id, due_at };
  });
  return sql`
    select * from jsonb_populate_recordset(null::work_orders, ${JSON.stringify(orders)}::jsonb)`;
}

export const overdueRoute = onReport(overdueMaintenance, async (site, span) => {
  // A program shows once, as its latest order.
  const owed = sql`
    select distinct on (coalesce(program_id, id)) * from (
      ${unfinishedOrders(site, span)} and kind = 'preventive'
      union all ${deferredOrders(site, span)}
      union all ${await unmadeOrders(site, span)}
    ) as owed
    order by coalesce(program_id, id), number desc nulls last`;
  const columns = sql`program_id, job.id as work_order_id, number, status, deferred_until, due_at`;
  const late = await site.query(sql<Omit<OverdueRow, 'days_overdue'>>`
    ${selectNamed(columns, owed)}
    where assets.site_id = ${site.id} and coalesce(assets.deleted_at > ${span.through}, true)
      and due_at < ${span.asOf}
    order by due_at, number`);
  const daysSince = dayCounter(span);
  const rows = late.map((row) => ({ ...row, days_overdue: daysSince(row.due_at) }));
  const deferred = rows.filter(({ deferred_until }) => deferred_until).length;
  return { as_of: span.asOf, rows, totals: { overdue: rows.length, deferred } };
});
