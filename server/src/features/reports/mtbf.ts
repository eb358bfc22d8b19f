import { assets } from '@icm/domain/assets/asset';
import { hoursRun, type LogEntry } from '@icm/domain/reports/hours-run';
import { listFailures, mtbf, type Failure, type MtbfRow } from '@icm/domain/reports/mtbf';
import type { Span } from '@icm/domain/reports/range';
import { ratio, roundTo, sumsOf } from '@icm/domain/reports/report';
import { hour } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { onReport, spanAt } from './on-report';
import { epochMs } from './periods';

const isFailure = sql`kind = 'corrective'`;
const stoppedAt = sql`
  case when ${isFailure} then coalesce(failed_at, created_at) else closed_at end`;

/** Orders that stopped their asset within the span, for a failure or for planned work. */
function stoppages(site: SiteReader, { start, end }: Span) {
  const isWithin = (time: string) => sql`${sql.id(time)} >= ${start} and ${sql.id(time)} < ${end}`;
  // This tests `stoppedAt` column by column, since the planner has no statistics for an expression.
  return sql`
    work_orders where site_id = ${site.id} and downtime_min > 0 and status <> 'cancelled' and (
      ${isFailure} and (${isWithin('failed_at')} or failed_at is null and ${isWithin('created_at')})
      or not ${isFailure} and ${isWithin('closed_at')})`;
}

function nearestLogEntry(side: '<' | '<=' | '>=' | '>', time: string) {
  const direction = sql.raw(side.startsWith('<') ? 'desc' : 'asc');
  return sql`(
    select json_build_array(${epochMs(sql`at`)}, hours) from run_hours_log log
    where log.site_id = assets.site_id and log.asset_id = assets.id and voided_by is null
      and at ${sql.raw(side)} ${time}
    order by at ${direction}, hours ${direction} limit 1)`;
}

interface Repairs {
  failures: number;
  repair_min: number;
}

type History = Pick<MtbfRow, 'asset_id' | 'asset' | 'tag'> &
  Repairs & { stopped_min: number } & Record<
    'before_start' | 'after_start' | 'before_end' | 'after_end',
    LogEntry | null
  >;

const historyOfAssets = (site: SiteReader, span: Span) =>
  site.query(sql<History>`
    select assets.id as asset_id, name as asset, tag, coalesce(failures, 0) as failures,
      coalesce(repair_min, 0) as repair_min, coalesce(stopped_min, 0) as stopped_min,
      ${nearestLogEntry('<', span.start)} as before_start,
      ${nearestLogEntry('>=', span.start)} as after_start,
      ${nearestLogEntry('<=', span.through)} as before_end,
      ${nearestLogEntry('>', span.through)} as after_end
    from assets left join (
      select asset_id, count(*) filter (where ${isFailure}) as failures,
        sum(downtime_min) filter (where ${isFailure}) as repair_min,
        sum(downtime_min) as stopped_min
      from ${stoppages(site, span)} group by asset_id
    ) as stopped on asset_id = assets.id
    where site_id = ${site.id} and (deleted_at is null or failures > 0)
    order by tag`);

const repairFigures = ({ failures, repair_min }: Repairs) => ({
  failures,
  downtime_hours: roundTo(2, repair_min / 60),
  mttr_hours: ratio(repair_min / 60, failures, 2),
});

function rowOf(history: History, start: number, end: number): MtbfRow {
  const { asset_id, asset, tag } = history;
  const logged = hoursRun(
    { time: start, before: history.before_start, after: history.after_start },
    { time: end, before: history.before_end, after: history.after_end },
  );
  const hours = logged ?? Math.max(0, (end - start) / hour - history.stopped_min / 60);
  return {
    asset_id,
    asset,
    tag,
    mtbf_hours: ratio(hours, history.failures, 2),
    ...repairFigures(history),
    operating_hours: roundTo(2, hours),
    hours_basis: logged === null ? 'calendar' : 'run_hours',
  };
}

const worstFirst = (a: MtbfRow, b: MtbfRow) =>
  (a.mtbf_hours ?? Infinity) - (b.mtbf_hours ?? Infinity) || b.downtime_hours - a.downtime_hours;

export const mtbfRoutes = [
  onReport(mtbf, async (site, span) => {
    const [start, end] = [Date.parse(span.start), Date.parse(span.asOf)];
    const histories = await historyOfAssets(site, span);
    const failed = histories.filter(({ failures }) => failures > 0);
    return {
      rows: histories.map((history) => rowOf(history, start, end)).sort(worstFirst),
      totals: {
        ...repairFigures(sumsOf(failed, ['failures', 'repair_min'])),
        failed_assets: failed.length,
      },
    };
  }),

  onQuery(listFailures, async (site, query) => {
    await site.get(assets, query.asset_id, 'asset_id');
    const failures = sql<Failure>`
      select id, number, title, failure_mode, downtime_min, ${stoppedAt} as failed_at
      from ${stoppages(site, await spanAt(site, query))}
        and ${isFailure} and asset_id = ${query.asset_id}`;
    return newestFirst(site, failures, 'failed_at', query);
  }),
];
