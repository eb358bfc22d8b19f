import type { Span } from '@icm/domain/reports/range';
import { roundTo, sumOf, sumsOf } from '@icm/domain/reports/report';
import { backlog, type BacklogRow } from '@icm/domain/reports/waiting-work';
import { sql, type RawBuilder } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onReport } from './on-report';
import { periodOf, sumsByPeriod, type InPeriod } from './periods';
import { dayCounter, finishedAt, selectNamed, wasUnfinished } from './waiting-work';

async function unfinishedOrders(site: SiteReader, span: Span): Promise<BacklogRow[]> {
  const columns = sql`
    job.id as work_order_id, number, kind, status, job.created_at, due_at, estimated_min,
    coalesce(due_at < ${span.asOf}, false) as overdue`;
  const orders = sql`select * from work_orders where site_id = ${site.id} and ${wasUnfinished(span)}`;
  const rows = await site.query(sql<Omit<BacklogRow, 'age_days'>>`
    ${selectNamed(columns, orders)} order by job.created_at, number`);
  const daysSince = dayCounter(span);
  return rows.map((row) => ({ ...row, age_days: daysSince(row.created_at) }));
}

const flows = ['opened', 'finished'] as const;

async function flowByPeriod(site: SiteReader, span: Span) {
  const countsBy = (time: RawBuilder<unknown>) => sql`(
    select ${periodOf(time, span)} as period, count(*) from work_orders
    where site_id = ${site.id} and ${time} between ${span.start} and ${span.through} group by 1)`;
  const counts = await site.query(sql<InPeriod & { opened: number; finished: number }>`
    select period, coalesce(made.count, 0) as opened, coalesce(ended.count, 0) as finished
    from ${countsBy(sql`created_at`)} as made
    full join ${countsBy(finishedAt)} as ended using (period)`);
  return sumsByPeriod(span, counts, flows);
}

export const backlogRoute = onReport(backlog, async (site, span) => {
  const rows = await unfinishedOrders(site, span);
  const periods = await flowByPeriod(site, span);
  const flow = sumsOf(periods, flows);
  let waiting = rows.length - flow.opened + flow.finished;
  return {
    as_of: span.asOf,
    rows,
    totals: {
      ...flow,
      backlog: rows.length,
      overdue: rows.filter(({ overdue }) => overdue).length,
      estimated_hours: roundTo(1, sumOf(rows, ({ estimated_min }) => estimated_min ?? 0) / 60),
    },
    periods: periods.map((period) => {
      waiting += period.opened - period.finished;
      return { ...period, backlog: waiting };
    }),
  };
});
